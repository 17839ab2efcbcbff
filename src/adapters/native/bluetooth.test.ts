import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleErrorCode, BleManager } from 'react-native-ble-plx';
import { createNativeBluetoothTransport } from './bluetooth';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

function createTransport(initialState = 'PoweredOn') {
  let state = initialState;
  const stateListeners = new Set();
  const manager = {
    onStateChange(listener, emitCurrentState) {
      stateListeners.add(listener);
      if (emitCurrentState) {
        void Promise.resolve().then(() => listener(state));
      }
      return { remove: () => stateListeners.delete(listener) };
    },
    startDeviceScan: jest.fn().mockResolvedValue(),
    stopDeviceScan: jest.fn().mockResolvedValue(),
  };
  BleManager.mockReset().mockImplementation(() => manager);
  return {
    transport: createNativeBluetoothTransport(),
    manager,
    stateListeners,
    emitScanResult: (error, device) => manager.startDeviceScan.mock.lastCall[2](error, device),
    async emitState(nextState) {
      state = nextState;
      [...stateListeners].forEach((listener) => listener(state));
      await jest.runAllTimersAsync();
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('permission and state', () => {
  it('creates the manager once, on first use', async () => {
    const { transport } = createTransport();
    expect(BleManager).not.toHaveBeenCalled();

    await transport.requestPermission();
    await transport.requestPermission();

    expect(BleManager).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Resetting', 'off'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
  ])('maps the library state %s to %s', async (libraryState, state) => {
    const { transport, stateListeners } = createTransport(libraryState);

    expect(await transport.requestPermission()).toBe(state);
    expect(stateListeners.size).toBe(0);
  });

  it('waits until the state is known', async () => {
    const { transport, emitState } = createTransport('Unknown');

    const state = transport.requestPermission();
    await jest.advanceTimersByTimeAsync(60_000);
    await emitState('Unauthorized');

    expect(await state).toBe('denied');
  });

  it('reports state changes until unsubscribed', async () => {
    const { transport, emitState } = createTransport();
    const onState = jest.fn();
    const unsubscribe = transport.subscribeToState(onState);

    await emitState('PoweredOff');
    unsubscribe();
    await emitState('PoweredOn');

    expect(onState.mock.calls).toEqual([['off']]);
  });

  it('rejects a connection while Bluetooth is off', async () => {
    const { transport } = createTransport('PoweredOff');

    await expect(transport.connect('AA:01')).rejects.toMatchObject({ code: 'bluetooth_off' });
  });

  if (Platform.OS === 'android') {
    it.each([
      [30, ['android.permission.ACCESS_FINE_LOCATION']],
      [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    ])('requests the permissions of API level %i', async (apiLevel, permissions) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

      await createTransport().transport.requestPermission();

      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(permissions);
    });

    it('returns denied when a permission is missing', async () => {
      PermissionsAndroid.check.mockResolvedValueOnce(false);

      expect(await createTransport().transport.requestPermission()).toBe('denied');
    });

    it('reports the state without a prompt on return from the system settings', async () => {
      const onState = jest.fn();
      createTransport().transport.subscribeToState(onState);

      AppState.addEventListener.mock.lastCall[1]('active');
      await jest.runAllTimersAsync();

      expect(onState).toHaveBeenCalledWith('on');
      expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    });
  } else {
    it('requests no Android permission', async () => {
      await createTransport().transport.requestPermission();

      expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    });
  }
});

describe('scan', () => {
  it('reports named peripherals with lowercase service UUIDs', () => {
    const { transport, emitScanResult } = createTransport();
    const onPeripheral = jest.fn();
    transport.scan(onPeripheral, jest.fn());

    emitScanResult(null, { id: 'AA:01', localName: null, name: null, serviceUUIDs: null });
    emitScanResult(null, { id: 'AA:02', localName: 'KD-926', name: null, serviceUUIDs: ['AB'] });

    expect(onPeripheral.mock.calls).toEqual([
      [{ id: 'AA:02', name: 'KD-926', serviceUuids: ['ab'] }],
    ]);
  });

  it('shares one scan until the last caller unsubscribes', () => {
    const { transport, manager } = createTransport();
    const unsubscribeFirst = transport.scan(jest.fn(), jest.fn());
    const unsubscribeSecond = transport.scan(jest.fn(), jest.fn());

    unsubscribeFirst();
    expect(manager.stopDeviceScan).not.toHaveBeenCalled();
    unsubscribeSecond();

    expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
    expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['BluetoothUnauthorized', 'permission_denied'],
    ['BluetoothPoweredOff', 'bluetooth_off'],
    ['LocationServicesDisabled', 'location_off'],
    ['ScanStartFailed', 'operation_failed'],
  ])('stops on %s and reports %s', (libraryCode, code) => {
    const { transport, manager, emitScanResult } = createTransport();
    const onError = jest.fn();
    transport.scan(jest.fn(), onError);

    emitScanResult(new BleError({ errorCode: BleErrorCode[libraryCode] }, {}), null);

    expect(onError.mock.lastCall[0].code).toBe(code);
    expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});
