import { BleAndroidErrorCode, BleATTErrorCode, BleError, BleErrorCode } from 'react-native-ble-plx';
import { BluetoothError, type BluetoothErrorCode } from '../bluetooth';

const CODES_BY_LIBRARY_CODE: Partial<Record<BleErrorCode, BluetoothErrorCode>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'permission_denied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.BluetoothUnsupported]: 'bluetooth_unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
  [BleErrorCode.DeviceConnectionFailed]: 'connection_failed',
  [BleErrorCode.DeviceNotFound]: 'connection_failed',
  [BleErrorCode.DeviceDisconnected]: 'disconnected',
  [BleErrorCode.DeviceNotConnected]: 'disconnected',
  // The library cancels a device's operations when its link drops.
  [BleErrorCode.OperationCancelled]: 'disconnected',
  [BleErrorCode.OperationTimedOut]: 'timeout',
};

/** CBError's peerRemovedPairingInformation and encryptionTimedOut, absent from BleIOSErrorCode. */
const IOS_BONDING_ERROR_CODES: (number | null)[] = [14, 15];

export function convertError(error: unknown): BluetoothError {
  if (error instanceof BluetoothError) {
    return error;
  }
  const code = error instanceof BleError ? getErrorCode(error) : 'operation_failed';
  return new BluetoothError(code, String(error), { cause: error });
}

function getErrorCode(error: BleError): BluetoothErrorCode {
  const isBondingError =
    error.attErrorCode === BleATTErrorCode.InsufficientAuthentication ||
    error.attErrorCode === BleATTErrorCode.InsufficientEncryption ||
    error.androidErrorCode === BleAndroidErrorCode.AuthFail ||
    IOS_BONDING_ERROR_CODES.includes(error.iosErrorCode);
  if (isBondingError) {
    return 'bonding_failed';
  }
  return CODES_BY_LIBRARY_CODE[error.errorCode] ?? 'operation_failed';
}

/** Runs a library call that rejects with a `BluetoothError` on failure, timeout or abort. */
export function runOperation<Result>(
  operation: () => Promise<Result>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Result> {
  const createAbortError = () => new BluetoothError('cancelled', 'Operation aborted by signal');
  if (signal?.aborted) {
    return Promise.reject(createAbortError());
  }
  return new Promise((resolve, reject) => {
    const releaseResources = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    };
    const handleError = (error: unknown) => {
      releaseResources();
      reject(convertError(error));
    };
    const handleAbort = () => handleError(createAbortError());
    const timer = setTimeout(
      () => handleError(new BluetoothError('timeout', `Operation exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );
    signal?.addEventListener('abort', handleAbort);
    operation().finally(releaseResources).then(resolve, handleError);
  });
}
