import { BluetoothError, hasErrorCode, type BluetoothTransport } from '../adapters/bluetooth';
import type { DeviceSession } from './DeviceDriver';
import { createDrivers } from './drivers';
import { scanForMeters } from './scanForMeters';
import type { PairedDevice } from './types';

const RESCAN_DURATION_MS = 3_000;
const MEASUREMENT_TIMEOUT_MS = 3 * 60_000;

export interface ConnectOptions {
  device: PairedDevice;
  /** Retries while the user measures, because most meters advertise only after a measurement. */
  waitForMeasurement?: boolean;
  signal?: AbortSignal;
}

interface DeviceConnection {
  session: DeviceSession;
  bleId: string;
}

/** Connects to a paired device, also when its stored `ble_id` is that of another phone. */
export async function connectToDevice(
  transport: BluetoothTransport,
  { device, waitForMeasurement, signal }: ConnectOptions,
): Promise<DeviceConnection> {
  const deadlineMs = Date.now() + (waitForMeasurement ? MEASUREMENT_TIMEOUT_MS : 0);
  do {
    const connection =
      (await tryConnect(transport, device, signal)) ??
      (await findBySerialNumber(transport, device, signal));
    if (connection !== null) {
      return connection;
    }
    if (signal?.aborted) {
      throw new BluetoothError('cancelled', `Connection to device ${device.id} aborted by signal`);
    }
  } while (Date.now() < deadlineMs);
  throw new BluetoothError('connection_failed', `Device ${device.id} is not reachable`);
}

async function findBySerialNumber(
  transport: BluetoothTransport,
  device: PairedDevice,
  signal?: AbortSignal,
): Promise<DeviceConnection | null> {
  const meters = await scanForMeters(transport, { durationMs: RESCAN_DURATION_MS, signal });
  const candidates = meters.filter((meter) =>
    device.serial_number === null ? meter.ble_id === device.ble_id : meter.model === device.model,
  );
  for (const { ble_id } of candidates) {
    const connection = await tryConnect(transport, { ...device, ble_id }, signal);
    if (connection !== null) {
      return connection;
    }
  }
  return null;
}

/** Resolves to null if the peripheral is unreachable or has another serial number. */
async function tryConnect(
  transport: BluetoothTransport,
  device: PairedDevice,
  signal?: AbortSignal,
): Promise<DeviceConnection | null> {
  let session: DeviceSession | undefined;
  try {
    session = await createDrivers(transport)[device.maker].connect(device, signal);
    const { serial_number } = device;
    if (serial_number === null || serial_number === (await session.readSerialNumber())) {
      return { session, bleId: device.ble_id };
    }
    await session.disconnect();
  } catch (error) {
    await session?.disconnect();
    if (!hasErrorCode(error, 'connection_failed')) {
      throw error;
    }
  }
  return null;
}
