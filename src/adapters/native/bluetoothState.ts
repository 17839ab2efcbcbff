import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { State, type BleManager } from 'react-native-ble-plx';
import type { BluetoothState } from '../bluetooth';

const ANDROID_12_API_LEVEL = 31;

const STATES_BY_LIBRARY_STATE = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
} as const;

function listAndroidPermissions(): Permission[] {
  // The manifest declares BLUETOOTH_SCAN with neverForLocation, so Android 12 needs no location.
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** iOS has no request call: it shows its prompt when the `BleManager` is created. */
export async function requestPermission(manager: BleManager): Promise<BluetoothState> {
  if (Platform.OS === 'android') {
    await PermissionsAndroid.requestMultiple(listAndroidPermissions());
  }
  return getState(manager);
}

export async function getState(manager: BleManager): Promise<BluetoothState> {
  // Android's adapter state does not reflect permissions.
  if (Platform.OS === 'android' && !(await hasAndroidPermissions())) {
    return 'denied';
  }
  return new Promise((resolve) => {
    // There is no timeout, because iOS reports Unknown until the user answers the prompt.
    const subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown) {
        subscription.remove();
        resolve(STATES_BY_LIBRARY_STATE[state]);
      }
    }, true);
  });
}

async function hasAndroidPermissions(): Promise<boolean> {
  const results = await Promise.all(
    listAndroidPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}
