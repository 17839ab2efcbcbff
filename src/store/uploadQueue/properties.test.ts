import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { buildReading } from '../../../test/factories/readings';
import { REJECTED_NOTE } from '../../../test/fakeApi/readingHandlers';
import { failNextStorageCall } from '../../../test/storage';
import {
  dropRequest,
  dropResponse,
  respondWithStatus,
  runBeforeResponse,
  TestPhone,
} from '../../../test/TestPhone';
import { applyEntries } from './applyEntries';
import { selectCurrentEntries } from './selectors';

const SEED = 20270201;
const USER_IDS = ['maria', 'george'];

const changeArbitrary = fc.record({
  name: fc.constant('changeReading'),
  type: fc.constantFrom('createReading', 'createReading', 'updateReading', 'deleteReading'),
  targetIndex: fc.nat(10),
  glucose: fc.integer({ min: 20, max: 600 }),
  note: fc.constantFrom(null, null, null, REJECTED_NOTE),
  isDiskFull: fc.constantFrom(false, false, false, false, true),
});
const signInArbitrary = fc.record({
  name: fc.constant('signIn'),
  userId: fc.constantFrom(...USER_IDS),
});
const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: changeArbitrary },
  signInArbitrary,
  fc.record({
    name: fc.constant('runDuringUpload'),
    step: fc.oneof(changeArbitrary, signInArbitrary),
  }),
  {
    weight: 3,
    arbitrary: fc.record({
      name: fc.constantFrom(
        'upload',
        'restart',
        'loseRequest',
        'loseResponse',
        'expireSession',
        'crashDuringUpload',
        'failToDequeue',
      ),
    }),
  },
);

/** `expected` maps each user's id to a Map of the readings whose save the phone confirmed. */
const STEPS = {
  async changeReading({ phone, expected }, { type, targetIndex, glucose, note, isDiskFull }) {
    const readings = expected[phone.userId];
    const target =
      type === 'createReading' ? {} : [...readings.values()][targetIndex % readings.size];
    if (target === undefined) {
      return;
    }
    const reading = buildReading({ ...target, glucose_mgdl: glucose, note });
    if (isDiskFull) {
      failNextStorageCall('multiSet');
      return expect(phone.enqueue(type, reading)).rejects.toThrow('disk is full');
    }
    await phone.enqueue(type, reading);
    return type === 'deleteReading'
      ? readings.delete(reading.id)
      : readings.set(reading.id, reading);
  },
  signIn: ({ phone }, { userId }) => phone.signIn(userId),
  restart: ({ phone }) => phone.restart(),
  upload: ({ phone }) => phone.upload(),
  loseRequest: ({ phone }) => phone.upload(dropRequest),
  loseResponse: ({ phone }) => phone.upload(dropResponse),
  runDuringUpload: (model, { step }) =>
    model.phone.upload(runBeforeResponse(() => STEPS[step.name](model, step))),
  async expireSession({ phone }) {
    const { userId } = phone;
    await phone.upload(respondWithStatus(401));
    await phone.signIn(userId);
  },
  async crashDuringUpload({ phone }) {
    await new Promise((resolve) => {
      const withholdResponse = () => new Promise(() => resolve());
      phone.upload(runBeforeResponse(withholdResponse)).then(resolve);
    });
    await phone.restart();
  },
  async failToDequeue({ phone }) {
    const rejectRemoval = () => Promise.reject(new Error('disk I/O error'));
    await AsyncStorage.multiRemove.withImplementation(rejectRemoval, () => phone.upload());
  },
};

function indexById(readings) {
  return new Map(readings.map((reading) => [reading.id, reading]));
}

function listCurrentEntries(phone) {
  return [...selectCurrentEntries(phone.store.getState()).values()];
}

function expectVisibleReadings({ phone, expected }) {
  const readings = applyEntries(phone.serverReadings[phone.userId], listCurrentEntries(phone));
  expect(indexById(readings)).toEqual(expected[phone.userId]);
}

it('loses, duplicates and restores nothing under any sequence of changes and failures', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    async (steps) => {
      await AsyncStorage.clear();
      const phone = await TestPhone.start();
      const model = { phone, expected: { maria: new Map(), george: new Map() } };

      for (const step of steps) {
        await STEPS[step.name](model, step);
        expectVisibleReadings(model);
      }

      for (const userId of USER_IDS) {
        await phone.signIn(userId);
        expect(await phone.upload()).toBe(true);
        expectVisibleReadings(model);
        const acceptableEntries = listCurrentEntries(phone).filter(
          ({ operation }) => operation.reading.note !== REJECTED_NOTE,
        );
        expect(acceptableEntries).toEqual([]);
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 300 });
});
