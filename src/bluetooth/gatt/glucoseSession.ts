import { BluetoothError, type BluetoothConnection } from '../../adapters/bluetooth';
import type { DeviceSession, MeterRecord } from '../DeviceDriver';
import { NotificationQueue } from '../NotificationQueue';
import { createBaseSession, waitForBonding } from './baseSession';
import {
  GLUCOSE_CONTEXT,
  GLUCOSE_FEATURE,
  GLUCOSE_MEASUREMENT,
  RECORD_ACCESS_CONTROL_POINT,
} from './characteristics';
import { GlucoseTransfer } from './GlucoseTransfer';
import { encodeCountRequest, encodeRecordsRequest } from './recordAccess';

const NOTIFYING_CHARACTERISTICS = [
  GLUCOSE_MEASUREMENT,
  GLUCOSE_CONTEXT,
  RECORD_ACCESS_CONTROL_POINT,
];

/** Workarounds for models that deviate from the profile. */
interface Workarounds {
  ignoresSequenceNumbers?: boolean;
  ignoresTimeOffset?: boolean;
}

/** Returns a session on the Glucose profile (0x1808), or null if the peripheral lacks it. */
export function createGlucoseSession(
  connection: BluetoothConnection,
  workarounds: Workarounds = {},
): DeviceSession | null {
  const characteristics = NOTIFYING_CHARACTERISTICS.filter((characteristic) =>
    connection.hasCharacteristic(characteristic),
  );
  if (!characteristics.includes(RECORD_ACCESS_CONTROL_POINT)) {
    return null;
  }
  let notifications: NotificationQueue | undefined;

  return {
    ...createBaseSession(connection),
    supportsUserNumber: false,

    async fetchRecords(sinceIndex, { onStoredCount, onRecord }) {
      await waitForBonding(connection, GLUCOSE_FEATURE);
      notifications ??= new NotificationQueue(connection, characteristics);
      const transfer = new GlucoseTransfer(connection, notifications, (record) =>
        onRecord(applyWorkarounds(record, workarounds)),
      );
      const response = await transfer.runProcedure(encodeCountRequest());
      if (response.type === 'count') {
        onStoredCount(response.storedCount);
      }
      await requestRecords(transfer, workarounds.ignoresSequenceNumbers ? null : sinceIndex);
    },
  };
}

async function requestRecords(transfer: GlucoseTransfer, sinceIndex: number | null): Promise<void> {
  const response = await transfer.runProcedure(encodeRecordsRequest(sinceIndex));
  if (response.type === 'completion' && response.isSuccess) {
    return;
  }
  if (sinceIndex === null) {
    const message = `Record request failed with response ${JSON.stringify(response)}`;
    throw new BluetoothError('operation_failed', message);
  }
  // The meter may not support the sequence number filter.
  await requestRecords(transfer, null);
}

function applyWorkarounds(record: MeterRecord, workarounds: Workarounds): MeterRecord {
  return {
    ...record,
    index: workarounds.ignoresSequenceNumbers ? null : record.index,
    localTime: workarounds.ignoresTimeOffset ? record.rawTime : record.localTime,
  };
}
