import {
  BluetoothError,
  type BluetoothConnection,
  type BluetoothTransport,
  type Peripheral,
} from '../adapters/bluetooth';
import type { DeviceDriver, DeviceSession } from './DeviceDriver';
import type { DiscoveredMeter, MeterAddress } from './types';

interface DriverDefinition {
  recognizeMeter: (peripheral: Peripheral) => DiscoveredMeter | null;
  /** Returns null if the peripheral offers no protocol that the driver implements. */
  createSession: (connection: BluetoothConnection, meter: MeterAddress) => DeviceSession | null;
}

export function createDriver(
  transport: BluetoothTransport,
  { recognizeMeter, createSession }: DriverDefinition,
): DeviceDriver {
  return {
    scan(onMeter, onError) {
      return transport.scan((peripheral) => {
        const meter = recognizeMeter(peripheral);
        if (meter !== null) {
          onMeter(meter);
        }
      }, onError);
    },

    async connect(meter, signal) {
      const connection = await transport.connect(meter.ble_id, signal);
      const session = createSession(connection, meter);
      if (session === null) {
        await connection.disconnect();
        throw new BluetoothError('unsupported_model', `Model ${meter.model} has no known service`);
      }
      return session;
    },
  };
}
