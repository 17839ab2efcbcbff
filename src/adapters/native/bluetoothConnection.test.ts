import { Platform } from 'react-native';
import { BleATTErrorCode, BleError, BleErrorCode } from 'react-native-ble-plx';
import { openConnection } from './bluetoothConnection';

const CHARACTERISTIC = { serviceUuid: 'service-a', uuid: 'value-a' };
const GATT_133_ERROR = new BleError(
  { errorCode: BleErrorCode.DeviceDisconnected, androidErrorCode: 133 },
  {},
);
const AUTHENTICATION_ERROR = new BleError(
  {
    errorCode: BleErrorCode.CharacteristicReadFailed,
    attErrorCode: BleATTErrorCode.InsufficientAuthentication,
  },
  {},
);

const createPendingPromise = () => new Promise(() => undefined);

let manager;
let removeSubscription;

beforeEach(() => {
  jest.useFakeTimers();
  removeSubscription = jest.fn();
  manager = {
    connectToDevice: jest.fn().mockResolvedValue({}),
    cancelDeviceConnection: jest.fn().mockResolvedValue({}),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue({}),
    servicesForDevice: jest.fn().mockResolvedValue([{ uuid: 'SERVICE-A' }]),
    characteristicsForDevice: jest
      .fn()
      .mockResolvedValue([{ serviceUUID: 'SERVICE-A', uuid: 'VALUE-A' }]),
    readCharacteristicForDevice: jest.fn(createPendingPromise),
    writeCharacteristicWithResponseForDevice: jest.fn(createPendingPromise),
    monitorCharacteristicForDevice: jest.fn(() => ({ remove: removeSubscription })),
    onDeviceDisconnected: jest.fn(() => ({ remove: removeSubscription })),
  };
});
afterEach(() => jest.useRealTimers());

async function getErrorCode(promise) {
  const [result] = await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return result.reason?.code;
}

function emitNotification(error, characteristic) {
  manager.monitorCharacteristicForDevice.mock.lastCall[3](error, characteristic);
}

describe('connecting', () => {
  it('discovers the characteristics', async () => {
    const connection = await openConnection(manager, 'AA:01');

    expect(connection.hasCharacteristic(CHARACTERISTIC)).toBe(true);
    expect(connection.hasCharacteristic({ serviceUuid: 'service-b', uuid: 'value-a' })).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('retries after a transient failure', async () => {
    manager.connectToDevice.mockRejectedValueOnce(GATT_133_ERROR);

    await openConnection(manager, 'AA:01');

    expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
  });

  it('fails after three attempts', async () => {
    manager.connectToDevice.mockRejectedValue(GATT_133_ERROR);

    expect(await getErrorCode(openConnection(manager, 'AA:01'))).toBe('connection_failed');
    expect(manager.connectToDevice).toHaveBeenCalledTimes(3);
  });

  it.each(['connectToDevice', 'discoverAllServicesAndCharacteristicsForDevice'])(
    'closes the link when %s times out',
    async (method) => {
      manager[method].mockImplementation(createPendingPromise);

      expect(await getErrorCode(openConnection(manager, 'AA:01'))).toBe('connection_failed');
      expect(manager.cancelDeviceConnection.mock.calls).toEqual([['AA:01']]);
    },
  );

  it('cancels the attempt when the signal aborts', async () => {
    manager.connectToDevice.mockImplementation(createPendingPromise);
    const controller = new AbortController();

    const connection = openConnection(manager, 'AA:01', controller.signal);
    controller.abort();

    expect(await getErrorCode(connection)).toBe('cancelled');
    expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  it('reports a bond that the peripheral has removed', async () => {
    manager.connectToDevice.mockRejectedValue(
      new BleError({ errorCode: BleErrorCode.DeviceConnectionFailed, iosErrorCode: 14 }, {}),
    );

    expect(await getErrorCode(openConnection(manager, 'AA:01'))).toBe('bonding_failed');
  });
});

describe('operations', () => {
  const BYTES = Uint8Array.of(0x00, 0x80, 0xa3, 0xff);

  it('decodes a read value from base64', async () => {
    manager.readCharacteristicForDevice.mockResolvedValue({ value: 'AICj/w==' });
    const connection = await openConnection(manager, 'AA:01');

    expect(await connection.read(CHARACTERISTIC)).toEqual(BYTES);
  });

  it('encodes a written value as base64', async () => {
    manager.writeCharacteristicWithResponseForDevice.mockResolvedValue({});
    const connection = await openConnection(manager, 'AA:01');

    await connection.write(CHARACTERISTIC, BYTES);

    expect(manager.writeCharacteristicWithResponseForDevice.mock.calls).toEqual([
      ['AA:01', 'service-a', 'value-a', 'AICj/w=='],
    ]);
  });

  it('decodes a notification from base64', async () => {
    const connection = await openConnection(manager, 'AA:01');
    const onValue = jest.fn();
    connection.subscribe(CHARACTERISTIC, onValue, jest.fn());

    emitNotification(null, { value: 'AICj/w==' });

    expect(onValue).toHaveBeenCalledWith(BYTES);
  });

  it.each(['read', 'write'])('times out an unanswered %s', async (method) => {
    const connection = await openConnection(manager, 'AA:01');

    expect(await getErrorCode(connection[method](CHARACTERISTIC, BYTES))).toBe('timeout');
  });

  it('repeats a read that started bonding once, only on Android', async () => {
    manager.readCharacteristicForDevice.mockRejectedValue(AUTHENTICATION_ERROR);
    const connection = await openConnection(manager, 'AA:01');

    expect(await getErrorCode(connection.read(CHARACTERISTIC))).toBe('bonding_failed');
    expect(manager.readCharacteristicForDevice).toHaveBeenCalledTimes(
      Platform.select({ android: 2, ios: 1 }),
    );
  });

  it('repeats a subscription that started bonding once, only on Android', async () => {
    const connection = await openConnection(manager, 'AA:01');
    const onError = jest.fn();
    connection.subscribe(CHARACTERISTIC, jest.fn(), onError);

    emitNotification(AUTHENTICATION_ERROR, null);
    emitNotification(AUTHENTICATION_ERROR, null);

    expect(onError.mock.lastCall[0].code).toBe('bonding_failed');
    expect(manager.monitorCharacteristicForDevice).toHaveBeenCalledTimes(
      Platform.select({ android: 2, ios: 1 }),
    );
  });
});

describe('closing', () => {
  it('releases the subscriptions and the link once, without an error', async () => {
    manager.cancelDeviceConnection.mockRejectedValue(GATT_133_ERROR);
    const connection = await openConnection(manager, 'AA:01');
    const onError = jest.fn();
    connection.subscribe(CHARACTERISTIC, jest.fn(), onError);

    await connection.disconnect();
    await connection.disconnect();
    emitNotification(new BleError({ errorCode: BleErrorCode.OperationCancelled }, {}), null);

    expect(removeSubscription).toHaveBeenCalledTimes(2);
    expect(manager.cancelDeviceConnection).toHaveBeenCalledTimes(1);
    expect(onError).not.toHaveBeenCalled();
  });

  it.each([
    ['disconnected', () => manager.onDeviceDisconnected.mock.lastCall[1]()],
    ['cancelled', (controller) => controller.abort()],
  ])('fails pending operations and subscriptions when %s', async (code, closeConnection) => {
    const controller = new AbortController();
    const connection = await openConnection(manager, 'AA:01', controller.signal);
    const onError = jest.fn();
    connection.subscribe(CHARACTERISTIC, jest.fn(), onError);
    const pendingRead = connection.read(CHARACTERISTIC);

    closeConnection(controller);

    expect(await getErrorCode(pendingRead)).toBe(code);
    expect(onError.mock.lastCall[0].code).toBe(code);
    expect(removeSubscription).toHaveBeenCalledTimes(2);
  });
});
