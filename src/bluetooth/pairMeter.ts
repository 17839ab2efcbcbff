import { BluetoothError, type BluetoothTransport } from '../adapters/bluetooth';
import { createDrivers } from './drivers';
import { createDeviceId } from './ids';
import type { DiscoveredMeter, PairedDevice } from './types';

interface PairOptions {
  meter: DiscoveredMeter;
  ownerId: string;
  signal?: AbortSignal;
}

interface PairResult {
  device: PairedDevice;
  /** If true, the caller asks for `device.user_number`. Null imports every user's records. */
  supportsUserNumber: boolean;
}

/** Identifies a meter without transferring its records. Rejects with a `BluetoothError`. */
export async function pairMeter(
  transport: BluetoothTransport,
  { meter, ownerId, signal }: PairOptions,
): Promise<PairResult> {
  const { canSync, ...address } = meter;
  if (!canSync) {
    throw new BluetoothError('unsupported_model', `Model ${meter.model} needs its maker's SDK`);
  }
  const session = await createDrivers(transport)[meter.maker].connect(address, signal);
  try {
    const serialNumber = await session.readSerialNumber();
    const device = {
      ...address,
      id: createDeviceId(ownerId, address, serialNumber),
      serial_number: serialNumber,
      user_number: null,
      last_sync_at: null,
      last_record_index: null,
    };
    return { device, supportsUserNumber: session.supportsUserNumber };
  } finally {
    await session.disconnect();
  }
}

/**
 * Finds the device that another phone paired for the same meter. Its id differs from `device.id`
 * if the meter has no serial number, and a second id would import the history again.
 */
export function findSameDevice(pairedDevices: PairedDevice[], device: PairedDevice) {
  return pairedDevices.find(
    ({ model, serial_number }) => model === device.model && serial_number === device.serial_number,
  );
}
