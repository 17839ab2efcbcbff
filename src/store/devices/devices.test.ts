import AsyncStorage from '@react-native-async-storage/async-storage';
import { subDays } from 'date-fns';
import { createFakeBluetoothTransport } from '../../../dev/bluetooth/fakeTransport';
import { createForaGlucoseRecord, createForaMeter } from '../../../dev/bluetooth/foraMeter';
import { failNextStorageCall } from '../../../test/storage';
import { respondWithStatus, TestPhone } from '../../../test/TestPhone';
import { enqueueOperations } from '../uploadQueue/thunks';
import { loadDeviceCache, refreshDeviceCache } from './cache';
import { selectKnownReadingIds, selectPairedDevices } from './selectors';
import { syncDevice } from './syncDevice';

const device = {
  id: 'device-1',
  maker: 'fora',
  kind: 'glucometer',
  model: 'FORA GD40',
  ble_id: 'simulated-4272000000000001',
  serial_number: '4272000000000001',
  user_number: null,
  last_sync_at: null,
  last_record_index: null,
};

let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-02-01T15:10:00Z') });
  phone = await TestPhone.start();
  await phone.store.dispatch(loadDeviceCache('maria'));
  await enqueueDeviceOperation('saveDevice');
});

function enqueueDeviceOperation(type) {
  return phone.store.dispatch(enqueueOperations('maria', [{ type, device }]));
}

function listDevices() {
  return selectPairedDevices(phone.store.getState());
}

function listKnownIds() {
  return selectKnownReadingIds(phone.store.getState(), device.id);
}

function createHistory(length) {
  return Array.from({ length }, (_, index) =>
    createForaGlucoseRecord(subDays(new Date(), length - index), 110),
  );
}

function syncRecords(records, pacing?) {
  const meters = [createForaMeter({ name: device.model, records })];
  const { adapters } = phone.store.dispatch((_dispatch, _getState, dependencies) => dependencies);
  adapters.bluetooth = createFakeBluetoothTransport({ meters, pacing });
  return phone.store.dispatch(syncDevice('maria', { device, onProgress: jest.fn() }));
}

describe('upload order', () => {
  it('is pairing, readings, last_record_index, unpairing', async () => {
    await syncRecords(createHistory(2));
    await enqueueDeviceOperation('unpairDevice');

    await phone.upload();

    expect(phone.apis.maria.requests.slice(1)).toMatchObject([
      { route: 'PUT /devices/:id', body: { last_record_index: null } },
      { route: 'GET /devices' },
      { route: 'POST /readings/batch' },
      { route: 'PUT /devices/:id', body: { last_record_index: expect.any(Number) } },
      { route: 'DELETE /devices/:id' },
    ]);
    expect(phone.queue.entries).toEqual([]);
  });

  it('keeps the pairing queued after the page of a captive portal', async () => {
    await phone.upload(async () => ({ status: 200, data: '<html>' }));

    expect(phone.queue.entries).toHaveLength(1);
  });

  it('drops a rejected pairing once the device is unpaired', async () => {
    await phone.upload(respondWithStatus(422));
    await enqueueDeviceOperation('unpairDevice');

    await phone.upload();

    expect(listDevices()).toEqual([]);
  });

  it('sends only the id and device_id of a reading deleted before its upload', async () => {
    await syncRecords(createHistory(1));
    await phone.enqueue('deleteReading', phone.queue.entries[0].operation.reading);

    await phone.upload();

    expect(phone.apis.maria.getRequests('POST /readings/batch')).toEqual([]);
    expect(phone.apis.maria.getRequests('DELETE /readings/:id')).toMatchObject([
      { query: { device_id: 'device-1' } },
    ]);
  });
});

describe('transfer', () => {
  it('stores no reading id or last_record_index if the readings cannot be stored', async () => {
    await phone.upload();
    const writeValues = AsyncStorage.multiSet.getMockImplementation();
    const rejectReadings = (pairs) =>
      pairs.join().includes('createReading')
        ? Promise.reject(new Error('disk is full'))
        : writeValues(pairs);

    await AsyncStorage.multiSet.withImplementation(rejectReadings, () =>
      expect(syncRecords(createHistory(3))).rejects.toThrow('disk is full'),
    );

    expect(listDevices()).toEqual([device]);
    expect(listKnownIds()).toEqual([]);
  });

  it('repeats a write that fails once', async () => {
    void syncRecords(createHistory(50), 'realistic');
    await jest.advanceTimersByTimeAsync(1500);

    failNextStorageCall('multiSet');
    await jest.advanceTimersByTimeAsync(5000);

    expect(listKnownIds()).toHaveLength(50);
  });

  it('stores older readings as they arrive, and uploads them in one request', async () => {
    void syncRecords(createHistory(100), 'realistic');
    await jest.advanceTimersByTimeAsync(3000);
    expect(phone.queue.entries.length).toBeGreaterThan(10);

    await Promise.all([phone.upload(), jest.advanceTimersByTimeAsync(5000)]);

    expect(phone.apis.maria.getRequests('POST /readings/batch')).toHaveLength(1);
    expect(phone.serverReadings.maria).toHaveLength(100);
  });

  it('lets a current reading upload before it ends', async () => {
    void syncRecords([...createHistory(100), createForaGlucoseRecord(new Date(), 55)], 'realistic');
    await jest.advanceTimersByTimeAsync(2500);

    await phone.upload();

    expect(phone.serverReadings.maria[0].glucose_mgdl).toBe(55);
  });
});

describe('cache', () => {
  it('keeps the device and its reading ids after an upload and a restart', async () => {
    await syncRecords(createHistory(3));
    await phone.upload();

    await phone.restart();
    await phone.store.dispatch(loadDeviceCache('maria'));

    expect(listDevices()).toMatchObject([{ id: 'device-1' }]);
    expect(listKnownIds()).toHaveLength(3);
  });

  it("hides one user's devices from another", async () => {
    await phone.upload();

    await phone.signIn('george');
    await phone.store.dispatch(loadDeviceCache('george'));

    expect(listDevices()).toEqual([]);
  });

  it("takes the server's reading ids and keeps this phone's ble_id", async () => {
    await phone.upload();
    const items = [{ ...device, ble_id: 'second-phone-id', recent_reading_ids: ['reading-1'] }];
    phone.apis.maria.setHandler('GET /devices', () => ({ items }));

    await phone.store.dispatch(refreshDeviceCache());

    expect(listDevices()).toEqual([device]);
    expect(listKnownIds()).toEqual(['reading-1']);
  });

  it('keeps a device whose pairing is still queued', async () => {
    await phone.store.dispatch(refreshDeviceCache());

    expect(listDevices()).toEqual([device]);
  });

  it('drops a device that another phone unpaired', async () => {
    await phone.upload();
    phone.apis.maria.setHandler('GET /devices', () => ({ items: [] }));

    await phone.store.dispatch(refreshDeviceCache());

    expect(listDevices()).toEqual([]);
  });
});
