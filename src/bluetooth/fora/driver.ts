import type { BluetoothConnection, BluetoothTransport, Peripheral } from '../../adapters/bluetooth';
import { createDriver } from '../createDriver';
import type { DeviceDriver, DeviceSession } from '../DeviceDriver';
import { createBloodPressureSession } from '../gatt/bloodPressureSession';
import { createGlucoseSession } from '../gatt/glucoseSession';
import type { DiscoveredMeter, MeterAddress } from '../types';
import { FORA_CHARACTERISTIC, ForaSession } from './ForaSession';
import { findForaModel } from './models';
import type { RecordFormat } from './records';

export function createForaDriver(transport: BluetoothTransport): DeviceDriver {
  return createDriver(transport, { recognizeMeter, createSession });
}

function recognizeMeter({ id, name }: Peripheral): DiscoveredMeter | null {
  const model = findForaModel(name);
  if (model === undefined) {
    return null;
  }
  const kind = model.format === 'glucose' ? 'glucometer' : 'bp_monitor';
  return { maker: 'fora', kind, model: name, ble_id: id, canSync: true };
}

function createSession(connection: BluetoothConnection, meter: MeterAddress): DeviceSession | null {
  const model = findForaModel(meter.model);
  if (model === undefined) {
    return null;
  }
  const { format, isMultiParameter, ignoresTimeOffset } = model;
  if (format === 'bp') {
    return createBloodPressureSession(connection) ?? createFrameSession(connection, format);
  }
  if (format === 'combined') {
    return createFrameSession(connection, format) ?? createBloodPressureSession(connection);
  }
  if (isMultiParameter) {
    return createFrameSession(connection, format);
  }
  return (
    createFrameSession(connection, format) ??
    // These meters number their records in reverse or mishandle the sequence number filter.
    createGlucoseSession(connection, { ignoresSequenceNumbers: true, ignoresTimeOffset })
  );
}

function createFrameSession(connection: BluetoothConnection, format: RecordFormat) {
  return connection.hasCharacteristic(FORA_CHARACTERISTIC)
    ? new ForaSession(connection, format)
    : null;
}
