import { createGattGlucometer } from '../../dev/bluetooth/gattMeters';
import { createGlucometer, pairSimulatedMeter } from '../../test/bluetooth';
import { setTimeZone } from '../../test/timeZone';

const SYNC_TIME = '2027-02-11T01:00:00.000Z';

// The sync time is 20:00 on 10 February in the phone's zone.
beforeEach(() => jest.useFakeTimers({ now: new Date(SYNC_TIME) }));
afterEach(() => jest.useRealTimers());

async function syncOnce(meter) {
  const { runSync } = await pairSimulatedMeter(meter);
  return runSync();
}

it.each([
  [10, null],
  [-10, null],
  [11, { offsetMinutes: 11 }],
  [-11, { offsetMinutes: -11 }],
])('reports a clock offset of %i minutes as %j', async (clockOffsetMinutes, wrongClock) => {
  const { summary } = await syncOnce(createGlucometer({}, { clockOffsetMinutes }));

  expect(summary.wrongClock).toEqual(wrongClock);
});

it.each([
  ['an hour fast', 60, '2027-02-10T20:58'],
  ['an hour slow', -60, '2027-02-10T18:58'],
  ['a year fast', 525_600, '2028-02-10T19:58'],
])('stores a new low as current when the clock is %s', async (_description, offset, time) => {
  const { readings } = await syncOnce(
    createGlucometer({ [time]: 55 }, { clockOffsetMinutes: offset }),
  );

  expect(readings).toMatchObject([{ glucose_mgdl: 55, measured_at: '2027-02-11T00:58:00.000Z' }]);
});

it('corrects only the records of the last hour by the meter clock', async () => {
  const meter = createGlucometer(
    { '2027-02-10T15:59': 101, '2027-02-10T16:00': 102 },
    { clockOffsetMinutes: -180 },
  );

  const { readings } = await syncOnce(meter);

  expect(readings).toMatchObject([
    { glucose_mgdl: 101, measured_at: '2027-02-10T20:59:00.000Z' },
    { glucose_mgdl: 102, measured_at: '2027-02-11T00:00:00.000Z' },
  ]);
});

it('corrects the time of a recent LO result', async () => {
  const { summary } = await syncOnce(
    createGlucometer({ '2027-02-10T17:00': 12 }, { clockOffsetMinutes: -180 }),
  );

  expect(summary.offScaleRecords).toEqual([{ result: 'lo', measuredAt: SYNC_TIME }]);
});

it('gives records less than a day ahead the sync time and keeps their order', async () => {
  const meter = createGlucometer({ '2027-02-10T21:00': 180, '2027-02-11T19:59': 55 });

  const { readings } = await syncOnce(meter);

  expect(readings).toMatchObject([
    { glucose_mgdl: 180, measured_at: '2027-02-11T01:00:00.060Z' },
    { glucose_mgdl: 55, measured_at: '2027-02-11T01:00:01.439Z' },
  ]);
});

it.each([
  ['2027-02-11T20:00', '2027-02-12T01:00:00.000Z'],
  ['2028-02-10T08:00', '2028-02-10T13:00:00.000Z'],
])('skips a record dated %s and names its value', async (time, measuredAt) => {
  const { readings, summary, device } = await syncOnce(createGlucometer({ [time]: 131 }));

  expect(readings).toEqual([]);
  expect(summary.futureRecords).toMatchObject([{ result: { glucose_mgdl: 131 }, measuredAt }]);
  expect(device.last_record_index).toBeNull();
});

it('does not report a future-dated HI as an off-scale result', async () => {
  const { summary } = await syncOnce(createGlucometer({ '2037-01-01T00:00': 601 }));

  expect(summary).toMatchObject({ offScaleRecords: [], skipCounts: { future_time: 1 } });
});

it('infers a wrong clock from the records when the clock is not readable', async () => {
  const records = [{ time: new Date('2028-02-10T20:00'), mgdl: 131 }];

  const { summary } = await syncOnce(createGattGlucometer({ name: 'iHealth Glucometer', records }));

  expect(summary).toMatchObject({ addedCount: 0, wrongClock: { offsetMinutes: null } });
});

it("adds no duplicate after the phone's zone changes and the meter is paired again", async () => {
  const meter = createGlucometer({
    '2027-02-10T08:00': 104,
    '2027-02-10T13:00': 151,
    '2027-02-10T19:00': 104,
  });
  const firstPairing = await pairSimulatedMeter(meter);
  const firstResult = await firstPairing.runSync();

  setTimeZone('America/Chicago');
  const secondPairing = await pairSimulatedMeter(meter, firstPairing.knownReadingIds);
  const secondResult = await secondPairing.runSync();

  expect(new Date().getTimezoneOffset()).toBe(360);
  expect(firstResult.readings).toMatchObject([
    { glucose_mgdl: 104, measured_at: '2027-02-10T13:00:00.000Z' },
    { glucose_mgdl: 151, measured_at: '2027-02-10T18:00:00.000Z' },
    { glucose_mgdl: 104, measured_at: '2027-02-11T00:00:00.000Z' },
  ]);
  expect(secondResult.summary).toMatchObject({ addedCount: 0, alreadyImportedCount: 3 });
});
