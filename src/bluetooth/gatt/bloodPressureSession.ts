import { lightFormat } from 'date-fns';
import { hasErrorCode, type BluetoothConnection } from '../../adapters/bluetooth';
import {
  UNREADABLE_RECORD,
  type DeviceSession,
  type FetchOptions,
  type MeterRecord,
} from '../DeviceDriver';
import { tryParse } from '../FrameError';
import { NotificationQueue } from '../NotificationQueue';
import { createBaseSession, waitForBonding } from './baseSession';
import { parseBloodPressureMeasurement } from './bloodPressure';
import { BLOOD_PRESSURE_FEATURE, BLOOD_PRESSURE_MEASUREMENT } from './characteristics';

const IDLE_TIMEOUT_MS = 5_000;
const MEASUREMENT_TIMEOUT_MS = 2 * 60_000;

/** Returns a session on the Blood Pressure profile (0x1810), or null if the peripheral lacks it. */
export function createBloodPressureSession(connection: BluetoothConnection): DeviceSession | null {
  if (!connection.hasCharacteristic(BLOOD_PRESSURE_MEASUREMENT)) {
    return null;
  }
  return {
    ...createBaseSession(connection),
    supportsUserNumber: true,
    // The profile has no filter: a monitor sends its stored records on subscription.
    fetchRecords: (_sinceIndex, options) => receiveRecords(connection, options),
  };
}

async function receiveRecords(
  connection: BluetoothConnection,
  { onRecord, waitForMeasurement }: FetchOptions,
): Promise<void> {
  await waitForBonding(connection, BLOOD_PRESSURE_FEATURE);
  const indications = new NotificationQueue(connection, [BLOOD_PRESSURE_MEASUREMENT]);
  const undatedRecords: MeterRecord[] = [];
  try {
    const firstTimeoutMs = waitForMeasurement ? MEASUREMENT_TIMEOUT_MS : IDLE_TIMEOUT_MS;
    let indication = await indications.takeNext(firstTimeoutMs);
    while (indication !== null) {
      const measurement = tryParse(parseBloodPressureMeasurement, indication.value);
      if (measurement?.hasTimestampField === false) {
        undatedRecords.push(measurement.record);
      } else {
        onRecord(measurement?.record ?? UNREADABLE_RECORD);
      }
      indication = await indications.takeNext(IDLE_TIMEOUT_MS);
    }
  } catch (error) {
    // The profile has no completion marker: a monitor goes idle or disconnects when it is done.
    if (!hasErrorCode(error, 'disconnected')) {
      throw error;
    }
  } finally {
    assignLiveTime(undatedRecords).forEach((record) => onRecord(record));
  }
}

/** A single undated record is a live measurement; several are stored ones of unknown age. */
function assignLiveTime(undatedRecords: MeterRecord[]): MeterRecord[] {
  if (undatedRecords.length > 1) {
    return undatedRecords;
  }
  const time = lightFormat(new Date(), "yyyy-MM-dd'T'HH:mm:ss");
  return undatedRecords.map((record) => ({ ...record, rawTime: time, localTime: time }));
}
