import { createFakeBluetoothTransport } from '../../../dev/bluetooth/fakeTransport';
import { createForaGlucoseRecord, createForaMeter } from '../../../dev/bluetooth/foraMeter';
import { createGattGlucometer, createGattPressureMonitor } from '../../../dev/bluetooth/gattMeters';
import { parseHex } from '../../../dev/bluetooth/hex';
import { createForaDriver } from './driver';
import { FORA_CHARACTERISTIC } from './ForaSession';

const TIME = new Date('2027-02-10T08:00:00');
const RECORDS = [
  createForaGlucoseRecord(TIME, 104),
  createForaGlucoseRecord(new Date('2027-02-10T13:00:00'), 151),
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectToMeter(meter) {
  const driver = createForaDriver(createFakeBluetoothTransport({ meters: [meter] }));
  return driver.connect({ model: meter.peripheral.name, ble_id: meter.peripheral.id });
}

async function fetchRecords(meter, sinceIndex = null) {
  const records = [];
  const session = await connectToMeter(meter);
  const options = { onStoredCount: jest.fn(), onRecord: (record) => records.push(record) };
  await Promise.all([session.fetchRecords(sinceIndex, options), jest.runAllTimersAsync()]);
  return records;
}

const listResults = (records) => records.map(({ result }) => result.glucose_mgdl ?? result);
const createEvent = (hex) => ({ characteristic: FORA_CHARACTERISTIC, value: parseHex(hex) });

/** `transformEvents` receives the regular response events and the request. */
function createFaultyMeter(transformEvents) {
  const meter = createForaMeter({ name: 'FORA GD40', records: RECORDS });
  return {
    ...meter,
    handleWrite: jest.fn((request) => transformEvents(meter.handleWrite(request), request)),
  };
}

describe('frame protocol', () => {
  it('repeats a request after a bad checksum', async () => {
    const meter = createForaMeter({ name: 'FORA GD40', records: RECORDS, badChecksumPosition: 0 });

    expect(listResults(await fetchRecords(meter))).toEqual([151, 104]);
  });

  it('repeats a request when the meter enters communication mode', async () => {
    const meter = createFaultyMeter((events) => events);
    meter.handleWrite.mockReturnValueOnce([createEvent('515400000000a54a')]);
    const startTimeMs = Date.now();

    expect(listResults(await fetchRecords(meter))).toEqual([151, 104]);
    expect(Date.now() - startTimeMs).toBe(0);
  });

  it('discards duplicate responses', async () => {
    const meter = createFaultyMeter((events) => [...events, ...events]);

    expect(listResults(await fetchRecords(meter))).toEqual([151, 104]);
  });

  it('continues after a record whose checksum stays invalid', async () => {
    const meter = createFaultyMeter((events, [, command, position]) =>
      command === 0x26 && position === 0 ? [createEvent('51266e000000a500')] : events,
    );

    expect(listResults(await fetchRecords(meter))).toEqual(['unreadable', 104]);
  });

  it('times out after three unanswered attempts', async () => {
    const meter = createFaultyMeter(() => []);

    await expect(fetchRecords(meter)).rejects.toMatchObject({ code: 'timeout' });
    expect(meter.handleWrite).toHaveBeenCalledTimes(3);
  });

  it('returns no serial number for a model that ignores the command', async () => {
    const meter = createFaultyMeter((events, [, command]) => (command === 0x27 ? [] : events));
    const session = await connectToMeter(meter);

    const serialNumber = session.readSerialNumber();
    await jest.runAllTimersAsync();

    expect(await serialNumber).toBeNull();
  });

  it('stops after the records at sinceIndex', async () => {
    const records = [...RECORDS];
    const meter = createForaMeter({ name: 'FORA GD40', records });
    const [newestRecord] = await fetchRecords(meter);
    records.push(
      createForaGlucoseRecord(new Date('2027-02-10T13:00:40'), 149),
      createForaGlucoseRecord(new Date('2020-01-01T00:05:00'), 88),
    );

    expect(listResults(await fetchRecords(meter, newestRecord.index))).toEqual([88, 149, 151]);
  });
});

describe('standard profiles', () => {
  const records = [
    { time: TIME, mgdl: 104, timeOffsetMinutes: 334 },
    { time: TIME, mgdl: 151 },
  ];

  it('reads all glucose records whatever sinceIndex is', async () => {
    const meter = createGattGlucometer({ name: 'DIAMOND MINI', records });

    expect(listResults(await fetchRecords(meter, 1))).toEqual([104, 151]);
  });

  it.each([
    ['TNG VOICE', '2027-02-10T08:00:00'],
    ['DIAMOND MINI', '2027-02-10T13:34:00'],
  ])('dates a %s record with a time offset at %s', async (name, localTime) => {
    const [record] = await fetchRecords(createGattGlucometer({ name, records }));

    expect(record.localTime).toBe(localTime);
  });

  it('rejects the Glucose profile of a meter that also measures ketones', async () => {
    const meter = createGattGlucometer({ name: 'FORA 6 CONNECT', records });

    await expect(connectToMeter(meter)).rejects.toMatchObject({ code: 'unsupported_model' });
  });

  it('prefers the Blood Pressure profile to the frame protocol', async () => {
    const meter = createGattPressureMonitor({
      name: 'TEST-N-GO BP',
      records: [{ time: TIME, systolic: 124, diastolic: 79, pulse: 69 }],
    });
    meter.characteristics.push(FORA_CHARACTERISTIC);

    expect(listResults(await fetchRecords(meter))).toEqual([
      { kind: 'bp', systolic: 124, diastolic: 79, pulse: 69 },
    ]);
  });
});
