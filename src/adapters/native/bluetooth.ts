import { AppState } from 'react-native';
import { BleManager, ScanMode, type BleError, type Device } from 'react-native-ble-plx';
import {
  createStateError,
  type BluetoothError,
  type BluetoothTransport,
  type Peripheral,
} from '../bluetooth';
import { openConnection } from './bluetoothConnection';
import { convertError } from './bluetoothErrors';
import { getState, requestPermission } from './bluetoothState';

interface ScanListener {
  onPeripheral: (peripheral: Peripheral) => void;
  onError: (error: BluetoothError) => void;
}

export function createNativeBluetoothTransport(): BluetoothTransport {
  let manager: BleManager | undefined;
  // Created on first use, because creating it shows the iOS permission prompt.
  const getManager = () => (manager ??= new BleManager());

  return {
    requestPermission: () => requestPermission(getManager()),

    subscribeToState(onState) {
      let isSubscribed = true;
      const reportState = async () => {
        const state = await getState(getManager());
        if (isSubscribed) {
          onState(state);
        }
      };
      const subscriptions = [
        getManager().onStateChange(() => void reportState()),
        // Android emits no event when a permission is granted in the system settings.
        AppState.addEventListener('change', () => void reportState()),
      ];
      return () => {
        isSubscribed = false;
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },

    scan: createSharedScan(getManager),

    async connect(peripheralId, signal) {
      const state = await getState(getManager());
      if (state !== 'on') {
        throw createStateError(state);
      }
      return openConnection(getManager(), peripheralId, signal);
    },
  };
}

/** The library runs one scan at a time, so concurrent callers share it. */
function createSharedScan(getManager: () => BleManager): BluetoothTransport['scan'] {
  const listeners = new Set<ScanListener>();

  function stopScan() {
    // A rejection means that no scan is running.
    getManager()
      .stopDeviceScan()
      .catch(() => undefined);
  }

  function handleError(error: unknown) {
    const failedListeners = [...listeners];
    listeners.clear();
    stopScan();
    failedListeners.forEach(({ onError }) => onError(convertError(error)));
  }

  function handleResult(error: BleError | null, device: Device | null) {
    if (device === null) {
      handleError(error);
      return;
    }
    const name = device.localName ?? device.name;
    if (name !== null) {
      const serviceUuids = (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase());
      listeners.forEach(({ onPeripheral }) => onPeripheral({ id: device.id, name, serviceUuids }));
    }
  }

  return (onPeripheral, onError) => {
    const listener = { onPeripheral, onError };
    listeners.add(listener);
    if (listeners.size === 1) {
      // No service filter: some models are recognized only by name.
      getManager()
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, handleResult)
        .catch(handleError);
    }
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) {
        stopScan();
      }
    };
  };
}
