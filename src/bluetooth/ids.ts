import { v5 as createNameBasedUuid } from 'uuid';
import type { MeterTime } from './meterTime';
import type { Measurement, MeterAddress } from './types';

// Changing the namespace or a name's format makes every meter import its history again.
const NAMESPACE = '6f1d3c5e-8a47-4b0c-9d26-73e5b1a4c8f9';

export function createDeviceId(
  ownerId: string,
  meter: MeterAddress,
  serialNumber: string | null,
): string {
  // `ble_id` differs between phones, so it serves only without a serial number.
  const name = [ownerId, meter.maker, serialNumber ?? meter.ble_id].join('|');
  return createNameBasedUuid(name, NAMESPACE);
}

/** The meal context is left out, because users can change it on the meter afterwards. */
export function createReadingId(deviceId: string, rawTime: MeterTime, values: Measurement): string {
  const { glucose_mgdl, systolic, diastolic, pulse } = values;
  const name = [deviceId, rawTime, glucose_mgdl, systolic, diastolic, pulse].join('|');
  return createNameBasedUuid(name, NAMESPACE);
}
