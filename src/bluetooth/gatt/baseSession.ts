import {
  hasErrorCode,
  type BluetoothConnection,
  type Characteristic,
} from '../../adapters/bluetooth';
import type { DeviceSession } from '../DeviceDriver';
import type { MeterTime } from '../meterTime';
import { CURRENT_TIME, SERIAL_NUMBER } from './characteristics';
import { FrameReader } from './FrameReader';

/** The session methods that both profiles share. */
export function createBaseSession(
  connection: BluetoothConnection,
): Pick<DeviceSession, 'readSerialNumber' | 'readClock' | 'disconnect'> {
  return {
    readSerialNumber: () => readSerialNumber(connection),
    readClock: () => readClock(connection),
    disconnect: () => connection.disconnect(),
  };
}

/**
 * Reads a profile's encrypted `feature` characteristic. Unlike a subscription, a read has a
 * completion, so no idle timeout runs while the user answers the system's pairing prompt.
 */
export async function waitForBonding(
  connection: BluetoothConnection,
  feature: Characteristic,
): Promise<void> {
  if (connection.hasCharacteristic(feature)) {
    await connection.read(feature);
  }
}

async function readSerialNumber(connection: BluetoothConnection): Promise<string | null> {
  if (!connection.hasCharacteristic(SERIAL_NUMBER)) {
    return null;
  }
  const text = String.fromCharCode(...(await connection.read(SERIAL_NUMBER)));
  const serialNumber = text.replace(/[^\w-]/g, '');
  // Firmware defaults, such as "Serial Number" or zeros, would give different meters the same id.
  return /[1-9]/.test(serialNumber) ? serialNumber : null;
}

async function readClock(connection: BluetoothConnection): Promise<MeterTime | null> {
  if (!connection.hasCharacteristic(CURRENT_TIME)) {
    return null;
  }
  try {
    return new FrameReader(await connection.read(CURRENT_TIME)).readDateTime();
  } catch (error) {
    if (hasErrorCode(error, 'invalid_frame', 'operation_failed')) {
      return null;
    }
    throw error;
  }
}
