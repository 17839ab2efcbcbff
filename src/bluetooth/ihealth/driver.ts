import type { BluetoothTransport } from '../../adapters/bluetooth';
import { createDriver } from '../createDriver';
import type { DeviceDriver } from '../DeviceDriver';
import { createBloodPressureSession } from '../gatt/bloodPressureSession';
import { createGlucoseSession } from '../gatt/glucoseSession';
import { recognizeIHealthMeter } from './models';

export function createIHealthDriver(transport: BluetoothTransport): DeviceDriver {
  return createDriver(transport, {
    recognizeMeter: recognizeIHealthMeter,
    createSession: (connection, meter) =>
      meter.kind === 'glucometer'
        ? createGlucoseSession(connection)
        : createBloodPressureSession(connection),
  });
}
