import { BluetoothError, type BluetoothTransport } from '../adapters/bluetooth';
import { connectToDevice, type ConnectOptions } from './connectToDevice';
import type { DeviceSession, MeterRecord } from './DeviceDriver';
import { RecordImporter, type ImportOptions } from './RecordImporter';
import type { SyncProgress, SyncResult } from './types';

interface SyncOptions extends ConnectOptions, ImportOptions {
  /** First called once the meter is connected. */
  onProgress?: (progress: SyncProgress) => void;
}

/**
 * Transfers a paired meter's records. A Bluetooth failure or an abort does not reject: the result
 * holds its code and the readings that arrived, and the next sync transfers the rest.
 */
export async function syncMeter(
  transport: BluetoothTransport,
  options: SyncOptions,
): Promise<SyncResult> {
  const importer = new RecordImporter(options);
  let session: DeviceSession | undefined;
  try {
    const connection = await connectToDevice(transport, options);
    session = connection.session;
    options.onProgress?.({ receivedCount: 0, totalCount: null });
    importer.setClock(await session.readClock());
    const omittedCount = await transferRecords(session, importer, options);
    return {
      device: {
        ...options.device,
        ble_id: connection.bleId,
        last_sync_at: new Date().toISOString(),
        last_record_index: importer.getLastRecordIndex(),
      },
      readings: importer.listReadings(),
      summary: importer.getSummary(omittedCount),
      errorCode: null,
    };
  } catch (error) {
    if (!(error instanceof BluetoothError)) {
      throw error;
    }
    return {
      device: options.device,
      readings: importer.listReadings(),
      summary: importer.getSummary(0),
      errorCode: error.code,
    };
  } finally {
    await session?.disconnect();
  }
}

/** Resolves to the number of stored records that `last_record_index` left out. */
async function transferRecords(
  session: DeviceSession,
  importer: RecordImporter,
  { device, waitForMeasurement, onProgress }: SyncOptions,
): Promise<number> {
  const records: MeterRecord[] = [];
  let storedCount: number | null = null;

  function fetchRecords(sinceIndex: number | null) {
    const earlierRecords = new Set(records.map((record) => JSON.stringify(record)));
    return session.fetchRecords(sinceIndex, {
      waitForMeasurement,
      onStoredCount(count) {
        storedCount = count;
      },
      onRecord(record) {
        if (earlierRecords.has(JSON.stringify(record))) {
          return;
        }
        records.push(record);
        importer.addRecord(record);
        const totalCount = sinceIndex === null ? storedCount : null;
        onProgress?.({ receivedCount: records.length, totalCount });
      },
    });
  }

  const sinceIndex = device.last_record_index;
  await fetchRecords(sinceIndex);
  // After a reset of the meter, `sinceIndex` refers to another record or to none.
  const isIndexStale = sinceIndex !== null && !importer.hasKnownRecordAt(sinceIndex);
  if (isIndexStale && records.length !== storedCount) {
    await fetchRecords(null);
  }
  return Math.max((storedCount ?? 0) - records.length, 0);
}
