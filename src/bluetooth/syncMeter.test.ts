import { createDemoMeters } from '../../dev/bluetooth/demoMeters';
import { createForaGlucoseRecord, createForaMeter } from '../../dev/bluetooth/foraMeter';
import { createGattGlucometer } from '../../dev/bluetooth/gattMeters';
import { pairSimulatedMeter } from '../../test/bluetooth';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-10T20:00:00') }));
afterEach(() => jest.useRealTimers());

function getDemoMeter(name, recordLimit) {
  return createDemoMeters(recordLimit).find((meter) => meter.peripheral.name === name);
}

const changeBleId = (meter) => ({ ...meter, peripheral: { ...meter.peripheral, id: 'BB:02' } });
const listValues = (readings) =>
  readings.map((reading) => reading.glucose_mgdl ?? reading.systolic);

describe('import', () => {
  it('adds 4 device readings when one of 5 is already imported', async () => {
    const { transport, runSync } = await pairSimulatedMeter(getDemoMeter('FORA GD40', 1));
    await runSync();
    transport.setMeters([getDemoMeter('FORA GD40')]);

    const { readings, summary, errorCode } = await runSync();

    expect(errorCode).toBeNull();
    expect(summary).toMatchObject({ addedCount: 4, alreadyImportedCount: 1 });
    expect(readings).toMatchObject([
      { glucose_mgdl: 151, source: 'device' },
      { glucose_mgdl: 97, source: 'device' },
      { glucose_mgdl: 109, source: 'device' },
      { glucose_mgdl: 132, source: 'device' },
    ]);
    expect(transport.countOpenHandles()).toBe(0);
  });

  it('converts a record to a reading with the UTC offset of its date', async () => {
    const records = [createForaGlucoseRecord(new Date('2026-07-01T08:00:00'), 104, 'before_meal')];
    const { runSync } = await pairSimulatedMeter(
      createForaMeter({ name: 'FORA GD40', serialNumber: '0123456789ABCDEF', records }),
    );

    const { readings, device } = await runSync();

    expect(device.last_sync_at).toBe('2027-02-11T01:00:00.000Z');
    expect(readings).toEqual([
      {
        id: '9d449b89-2cc6-5f53-a5b3-1f3032939549',
        kind: 'glucose',
        glucose_mgdl: 104,
        meal_context: 'before_meal',
        measured_at: '2026-07-01T12:00:00.000Z',
        utc_offset_minutes: -240,
        source: 'device',
        device_id: device.id,
      },
    ]);
  });

  it.each([
    ['FORA GD40', 5, 0, { control_solution: 1, hi: 1 }],
    ['iHealth Glucometer', 3, 1, { control_solution: 1, lo: 1 }],
    ['iHealth KD-926', 5, 0, { out_of_range: 1 }],
  ])('counts the records of %s', async (name, addedCount, alreadyImportedCount, skipCounts) => {
    const { runSync } = await pairSimulatedMeter(getDemoMeter(name));

    const { summary } = await runSync();

    expect(summary).toMatchObject({ addedCount, alreadyImportedCount });
    expect(summary.skipCounts).toEqual(skipCounts);
  });

  it('names a HI result with its time', async () => {
    const { runSync } = await pairSimulatedMeter(getDemoMeter('FORA GD40'));

    const { summary } = await runSync();

    expect(summary.offScaleRecords).toEqual([
      { result: 'hi', measuredAt: '2027-02-09T01:12:00.000Z' },
    ]);
  });

  it("skips the records of a monitor's other user", async () => {
    const { device, runSync } = await pairSimulatedMeter(getDemoMeter('iHealth KD-926'));
    device.user_number = 2;

    const { readings, summary } = await runSync();

    expect(listValues(readings)).toEqual([142, 138]);
    expect(summary).toMatchObject({ skippedCount: 4, skipCounts: { other_user: 4 } });
  });

  it.each(['FORA GD40', 'iHealth Glucometer', 'iHealth KD-926'])(
    'completes for an empty %s',
    async (name) => {
      const { runSync } = await pairSimulatedMeter(getDemoMeter(name, 0));

      expect(await runSync()).toMatchObject({ readings: [], errorCode: null });
    },
  );

  it('transfers 1,000 records with progress', async () => {
    const { runSync } = await pairSimulatedMeter(getDemoMeter('FORA 6 CONNECT'));
    const onProgress = jest.fn();

    const { readings } = await runSync({ onProgress });

    expect(readings).toHaveLength(1000);
    expect(onProgress).toHaveBeenCalledWith({ receivedCount: 1, totalCount: 1000 });
    expect(onProgress).toHaveBeenLastCalledWith({ receivedCount: 1000, totalCount: 1000 });
  });
});

describe('repeated sync', () => {
  it('does not transfer the history again', async () => {
    const { runSync } = await pairSimulatedMeter(getDemoMeter('FORA 6 CONNECT'));
    await runSync();
    const onProgress = jest.fn();

    const { summary } = await runSync({ onProgress });

    expect(summary).toMatchObject({ addedCount: 0, alreadyImportedCount: 1000 });
    expect(onProgress).toHaveBeenLastCalledWith({ receivedCount: 1, totalCount: null });
  });

  it('finds the new records of a full meter, whose record count is constant', async () => {
    const { transport, runSync } = await pairSimulatedMeter(getDemoMeter('FORA 6 CONNECT'));
    await runSync();
    jest.setSystemTime(new Date('2027-02-11T20:00:00'));
    transport.setMeters([getDemoMeter('FORA 6 CONNECT')]);

    const { summary } = await runSync();

    expect(summary).toMatchObject({ addedCount: 4, alreadyImportedCount: 996 });
  });

  it.each([[[81]], [[81, 82, 83]]])(
    'imports %j after a reset of the sequence numbers',
    async (values) => {
      const createRecords = (day, mgdlValues) =>
        mgdlValues.map((mgdl, hour) => ({ time: new Date(2027, 1, day, hour), mgdl }));
      const records = createRecords(8, [104, 151]);
      const meter = createGattGlucometer({ name: 'iHealth Glucometer', records });
      const { runSync } = await pairSimulatedMeter(meter);
      await runSync();
      records.splice(0, 2, ...createRecords(9, values));

      const { readings, summary } = await runSync();

      expect(listValues(readings)).toEqual(values);
      expect(summary.alreadyImportedCount).toBe(0);
    },
  );

  it.each([
    ['this phone', (meter) => meter],
    ['a second phone', changeBleId],
  ])('restores no deleted reading in a full sync on %s', async (_description, adaptMeter) => {
    const meter = getDemoMeter('FORA GD40');
    const { runSync } = await pairSimulatedMeter(meter);
    const [deletedId, ...remainingIds] = (await runSync()).readings.map((reading) => reading.id);
    const phone = await pairSimulatedMeter(
      adaptMeter(meter),
      new Set([...remainingIds, deletedId]),
    );

    const { readings, summary } = await phone.runSync();

    expect(readings).toEqual([]);
    expect(summary.alreadyImportedCount).toBe(5);
  });
});

describe('interruption', () => {
  it('keeps the readings that arrived before a disconnect', async () => {
    const { runSync } = await pairSimulatedMeter(getDemoMeter('FORA P30 PLUS'));

    const { readings, device, errorCode } = await runSync();

    expect(errorCode).toBe('disconnected');
    expect(listValues(readings)).toEqual([134, 126, 119]);
    expect(device).toMatchObject({ last_sync_at: null, last_record_index: null });
  });

  it('completes an interrupted sync in the next one', async () => {
    const { runSync } = await pairSimulatedMeter(getDemoMeter('FORA P30 PLUS'));
    await runSync();

    const { readings, summary, errorCode } = await runSync();

    expect(errorCode).toBeNull();
    expect(listValues(readings)).toEqual([128, 122]);
    expect(summary).toMatchObject({ alreadyImportedCount: 3, skipCounts: { out_of_range: 1 } });
  });

  it('stops and disconnects when the signal aborts', async () => {
    const { transport, runSync } = await pairSimulatedMeter(getDemoMeter('FORA GD40'));
    const controller = new AbortController();

    const { readings, errorCode } = await runSync({
      signal: controller.signal,
      onReading: () => controller.abort(),
    });

    expect(errorCode).toBe('cancelled');
    expect(listValues(readings)).toEqual([132]);
    expect(transport.countOpenHandles()).toBe(0);
  });

  it('disconnects and rethrows when onReading throws', async () => {
    const { transport, runSync } = await pairSimulatedMeter(getDemoMeter('FORA GD40'));
    const onReading = () => {
      throw new Error('Storage is full');
    };

    await expect(runSync({ onReading })).rejects.toThrow('Storage is full');
    expect(transport.countOpenHandles()).toBe(0);
  });
});

describe('connection', () => {
  it.each([
    ['off', 'bluetooth_off'],
    ['denied', 'permission_denied'],
  ])('reports the %s state', async (state, errorCode) => {
    const { transport, runSync } = await pairSimulatedMeter(getDemoMeter('FORA GD40'));
    transport.setState(state);

    expect(await runSync()).toMatchObject({ readings: [], errorCode });
  });

  it('finds a meter by serial number when ble_id is that of another phone', async () => {
    const { transport, runSync } = await pairSimulatedMeter(getDemoMeter('FORA GD40'));
    transport.setMeters([changeBleId(getDemoMeter('FORA GD40'))]);

    expect(await runSync()).toMatchObject({ device: { ble_id: 'BB:02' }, errorCode: null });
  });

  it('imports nothing from another meter of the same model', async () => {
    const { transport, runSync } = await pairSimulatedMeter(getDemoMeter('FORA GD40'));
    const records = [createForaGlucoseRecord(new Date(), 104)];
    transport.setMeters([createForaMeter({ name: 'FORA GD40', records })]);

    expect(await runSync()).toMatchObject({ readings: [], errorCode: 'connection_failed' });
    expect(transport.countOpenHandles()).toBe(0);
  });

  it.each([
    { delaySeconds: 60, waitForMeasurement: false, errorCode: 'connection_failed' },
    { delaySeconds: 60, waitForMeasurement: true, errorCode: null },
    { delaySeconds: 200, waitForMeasurement: true, errorCode: 'connection_failed' },
  ])(
    'returns $errorCode for a meter that appears after $delaySeconds s with waitForMeasurement $waitForMeasurement',
    async ({ delaySeconds, waitForMeasurement, errorCode }) => {
      const meter = getDemoMeter('FORA GD40');
      const { transport, runSync } = await pairSimulatedMeter(meter);
      transport.setMeters([]);
      setTimeout(() => transport.setMeters([meter]), delaySeconds * 1000);

      expect(await runSync({ waitForMeasurement })).toMatchObject({ errorCode });
    },
  );

  it('stops waiting for a measurement when the signal aborts', async () => {
    const { transport, runSync } = await pairSimulatedMeter(getDemoMeter('FORA GD40'));
    transport.setMeters([]);
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 10_000);

    const { errorCode } = await runSync({ waitForMeasurement: true, signal: controller.signal });

    expect(errorCode).toBe('cancelled');
  });
});
