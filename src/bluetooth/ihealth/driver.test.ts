import { createFakeBluetoothTransport } from '../../../dev/bluetooth/fakeTransport';
import { createGattGlucometer, createGattPressureMonitor } from '../../../dev/bluetooth/gattMeters';
import { parseHex } from '../../../dev/bluetooth/hex';
import { GLUCOSE_CONTEXT, RECORD_ACCESS_CONTROL_POINT } from '../gatt/characteristics';
import { createIHealthDriver } from './driver';

const TIME = new Date('2027-02-10T08:00:00');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-10T20:00:00') }));
afterEach(() => jest.useRealTimers());

async function fetchRecords(meter, kind, sinceIndex = null) {
  const records = [];
  const driver = createIHealthDriver(createFakeBluetoothTransport({ meters: [meter] }));
  const session = await driver.connect({ kind, ble_id: meter.peripheral.id });
  const options = { onStoredCount: jest.fn(), onRecord: (record) => records.push(record) };
  await Promise.all([session.fetchRecords(sinceIndex, options), jest.runAllTimersAsync()]);
  return records;
}

describe('glucometer', () => {
  const createResponse = (hex) => ({
    characteristic: RECORD_ACCESS_CONTROL_POINT,
    value: parseHex(hex),
  });

  /** `transformEvents` receives the regular response events and the request. */
  async function fetchResults(transformEvents, sinceIndex = null) {
    const meter = createGattGlucometer({
      name: 'iHealth Glucometer',
      records: [
        { time: TIME, mgdl: 94, meal: 'fasting' },
        { time: TIME, mgdl: 146 },
      ],
    });
    const handleWrite = (request) => transformEvents(meter.handleWrite(request), request);
    const records = await fetchRecords({ ...meter, handleWrite }, 'glucometer', sinceIndex);
    return records.map(({ result }) => result);
  }

  it('joins a measurement with its context', async () => {
    expect(await fetchResults((events) => events)).toEqual([
      { kind: 'glucose', glucose_mgdl: 94, meal_context: 'fasting' },
      { kind: 'glucose', glucose_mgdl: 146, meal_context: null },
    ]);
  });

  it('joins a context that arrives before its measurement', async () => {
    const [result] = await fetchResults((events) => [
      ...events.slice(0, 2).reverse(),
      ...events.slice(2),
    ]);

    expect(result).toMatchObject({ glucose_mgdl: 94, meal_context: 'fasting' });
  });

  it('keeps a measurement whose announced context never arrives', async () => {
    const results = await fetchResults((events) =>
      events.filter((event) => event.characteristic !== GLUCOSE_CONTEXT),
    );

    expect(results).toContainEqual({ kind: 'glucose', glucose_mgdl: 94, meal_context: null });
  });

  it('recognizes a ketone result by its context', async () => {
    const [result] = await fetchResults((events) =>
      events.map((event) =>
        event.characteristic === GLUCOSE_CONTEXT
          ? { ...event, value: parseHex('02000006') }
          : event,
      ),
    );

    expect(result).toBe('other_analyte');
  });

  it('requests the records from sinceIndex on', async () => {
    expect(await fetchResults((events) => events, 1)).toMatchObject([{ glucose_mgdl: 146 }]);
  });

  it('requests all records when the meter rejects the filter', async () => {
    const rejectFilter = (events, [, operator]) =>
      operator === 3 ? [createResponse('06000104')] : events;

    expect(await fetchResults(rejectFilter, 1)).toHaveLength(2);
  });

  it('transfers the records of a meter that cannot count them', async () => {
    const rejectCount = (events, [opCode]) =>
      opCode === 4 ? [createResponse('06000402')] : events;

    expect(await fetchResults(rejectCount)).toHaveLength(2);
  });

  it.each([
    ['operation_failed', [createResponse('06000108')]],
    ['invalid_frame', [createResponse('06')]],
    ['disconnected', ['disconnect']],
    ['timeout', []],
  ])('fails with %s', async (code, events) => {
    await expect(fetchResults(() => events)).rejects.toMatchObject({ code });
  });
});

describe('blood pressure monitor', () => {
  function createMonitor(times) {
    const records = times.map((time) => ({ time, systolic: 124, diastolic: 79, pulse: 69 }));
    return createGattPressureMonitor({ name: 'KD-926', records });
  }

  it('completes when the monitor goes idle without disconnecting', async () => {
    const meter = createMonitor([TIME, TIME]);
    const handleSubscribe = () => meter.handleSubscribe().slice(0, -1);

    expect(await fetchRecords({ ...meter, handleSubscribe }, 'bp_monitor')).toHaveLength(2);
  });

  it('gives a single undated measurement the time of receipt', async () => {
    const records = await fetchRecords(createMonitor([null]), 'bp_monitor');

    expect(records).toMatchObject([{ localTime: '2027-02-10T20:00:00' }]);
  });

  it('leaves several undated measurements without a time', async () => {
    const records = await fetchRecords(createMonitor([null, null]), 'bp_monitor');

    expect(records).toMatchObject([{ localTime: null }, { localTime: null }]);
  });
});
