import fc from 'fast-check';
import { createForaGlucoseRecord, createForaMeter } from '../../dev/bluetooth/foraMeter';
import { createGattGlucometer, createGattPressureMonitor } from '../../dev/bluetooth/gattMeters';
import { pairSimulatedMeter } from '../../test/bluetooth';
import { validateMeasurementTime, validateValues } from '../utils/readingRules';
import { parseResponse } from './fora/frames';
import { tryParse } from './FrameError';
import { parseBloodPressureMeasurement } from './gatt/bloodPressure';
import { parseGlucoseContext, parseGlucoseMeasurement } from './gatt/glucose';
import { parseRecordAccessResponse } from './gatt/recordAccess';

const SEED = 20270210;
const TIME = new Date('2027-02-10T08:00:00');

const byteArbitrary = fc.integer({ min: 0, max: 255 });
const frameArbitrary = fc.uint8Array({ maxLength: 24, size: 'max' });

/** Functions that map one event of a meter to the events that the phone receives. */
const faultArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant((event) => [event]) },
  {
    weight: 6,
    arbitrary: fc
      .tuple(fc.nat(18), byteArbitrary)
      .map(([offset, byte]) => (event) => [
        { ...event, value: event.value.map((old, index) => (index === offset ? byte : old)) },
      ]),
  },
  { weight: 2, arbitrary: frameArbitrary.map((value) => (event) => [{ ...event, value }]) },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      () => [],
      () => ['disconnect'],
      (event) => [event, event],
    ),
  },
);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-10T20:00:00') }));
afterEach(() => jest.useRealTimers());

function injectFaults(meter, faults) {
  const remainingFaults = [...faults];
  const applyFaults = (events = []) =>
    events.flatMap((event) =>
      event === 'disconnect' ? event : (remainingFaults.shift()?.(event) ?? event),
    );
  return {
    ...meter,
    handleWrite: (value) => applyFaults(meter.handleWrite?.(value)),
    handleSubscribe: () => applyFaults(meter.handleSubscribe?.()),
  };
}

function expectValidReadings(readings) {
  for (const reading of readings) {
    expect(validateValues(reading)).toEqual({});
    expect(validateMeasurementTime(new Date(reading.measured_at), new Date())).toEqual({});
  }
}

it.each(
  Object.entries({
    parseResponse,
    parseGlucoseMeasurement,
    parseGlucoseContext,
    parseBloodPressureMeasurement,
    parseRecordAccessResponse,
  }),
)('%s throws only FrameError for arbitrary bytes', (_name, parseFrame) => {
  const property = fc.property(frameArbitrary, (frame) => {
    expect(() => tryParse(parseFrame, frame)).not.toThrow();
  });

  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

it.each([
  ['FORA GD40', createForaMeter, createForaGlucoseRecord(TIME, 104)],
  ['iHealth Glucometer', createGattGlucometer, { time: TIME, mgdl: 104, meal: 'fasting' }],
  ['KD-926', createGattPressureMonitor, { time: TIME, systolic: 124, diastolic: 79, pulse: 69 }],
])(
  'ends with valid readings when the frames of %s are corrupted',
  async (name, createMeter, record) => {
    const faultsArbitrary = fc.array(faultArbitrary, { maxLength: 20, size: 'max' });
    const property = fc.asyncProperty(faultsArbitrary, async (faults) => {
      const meter = createMeter({ name, records: Array(6).fill(record) });
      const { transport, runSync } = await pairSimulatedMeter(meter);
      transport.setMeters([injectFaults(meter, faults)]);

      const { readings } = await runSync();

      expectValidReadings(readings);
      expect(transport.countOpenHandles()).toBe(0);
    });

    await fc.assert(property, { seed: SEED, numRuns: 200 });
  },
);

it.each(['FORA GD40', 'FORA P80', 'FORA D40'])(
  'accounts for every arbitrary record of %s that has a valid checksum',
  async (name) => {
    const dataArbitrary = fc.array(byteArbitrary, { minLength: 4, maxLength: 4 });
    const recordArbitrary = fc.record({
      time: fc.oneof(dataArbitrary, fc.constant(createForaGlucoseRecord(TIME, 0).time)),
      value: fc.oneof(
        dataArbitrary,
        fc.nat(700).map((mgdl) => createForaGlucoseRecord(TIME, mgdl).value),
      ),
    });
    const property = fc.asyncProperty(fc.array(recordArbitrary), async (records) => {
      const { runSync } = await pairSimulatedMeter(createForaMeter({ name, records }));

      const { readings, summary } = await runSync();

      expectValidReadings(readings);
      const { addedCount, alreadyImportedCount, skippedCount } = summary;
      expect(addedCount + alreadyImportedCount + skippedCount).toBe(records.length);
    });

    await fc.assert(property, { seed: SEED });
  },
);

it('imports each record once, wherever a disconnect interrupts the transfer', async () => {
  const records = Array.from({ length: 12 }, (_, hour) =>
    createForaGlucoseRecord(new Date(2027, 1, 9, hour), 100 + hour),
  );
  const property = fc.asyncProperty(fc.nat(12), fc.nat(11), async (syncedCount, position) => {
    const { transport, runSync } = await pairSimulatedMeter(
      createForaMeter({ name: 'FORA GD40', records: records.slice(0, syncedCount) }),
    );
    const firstResult = await runSync();
    transport.setMeters([
      createForaMeter({ name: 'FORA GD40', records, disconnectPosition: position }),
    ]);

    const results = [firstResult, await runSync(), await runSync()];

    const values = results.flatMap(({ readings }) =>
      readings.map((reading) => reading.glucose_mgdl),
    );
    expect(values.sort()).toEqual([100, 101, 102, 103, 104, 105, 106, 107, 108, 109, 110, 111]);
  });

  await fc.assert(property, { seed: SEED });
});
