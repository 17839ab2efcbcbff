import type { BluetoothTransport } from '../adapters/bluetooth';
import type { DeviceDriver } from './DeviceDriver';
import { createForaDriver } from './fora/driver';
import { createIHealthDriver } from './ihealth/driver';
import type { MeterAddress } from './types';

export function createDrivers(
  transport: BluetoothTransport,
): Record<MeterAddress['maker'], DeviceDriver> {
  return { fora: createForaDriver(transport), ihealth: createIHealthDriver(transport) };
}
