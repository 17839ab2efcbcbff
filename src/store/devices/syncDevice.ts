import type { AppThunk } from '..';
import type { ConnectOptions } from '../../bluetooth/connectToDevice';
import { syncMeter } from '../../bluetooth/syncMeter';
import type { PairedDevice, SyncProgress, SyncResult } from '../../bluetooth/types';
import type { Reading, ReadingInput } from '../../services/schema.generated';
import { getFlag, isCurrentReading } from '../../utils/readingRules';
import { enqueueOperations, uploadQueue } from '../uploadQueue/thunks';
import { refreshDeviceCache } from './cache';
import { ReadingBuffer } from './ReadingBuffer';
import { selectKnownReadingIds } from './selectors';

const REFRESH_TIMEOUT_MS = 2000;

interface SyncDeviceOptions extends ConnectOptions {
  onProgress: (progress: SyncProgress) => void;
}

/** Transfers a meter's records into the upload queue. Rejects if they cannot be stored. */
export function syncDevice(
  userId: string,
  options: SyncDeviceOptions,
): AppThunk<Promise<SyncResult>> {
  return async (dispatch) => {
    await dispatch(tryRefreshReadingIds());
    const result = await dispatch(transferReadings(userId, options));
    // Queued last, so that `last_record_index` never precedes the readings that it covers.
    if (result.errorCode === null) {
      await dispatch(enqueueOperations(userId, [{ type: 'saveDevice', device: result.device }]));
    }
    return result;
  };
}

/** Fetches the ids that other phones synced or deleted. Resolves on a failure or a timeout too. */
function tryRefreshReadingIds(): AppThunk {
  return (dispatch) =>
    new Promise((resolve) => {
      const timeoutId = setTimeout(resolve, REFRESH_TIMEOUT_MS);
      // The server lists a device only after its pairing is uploaded.
      void dispatch(uploadQueue())
        .then(() => dispatch(refreshDeviceCache()))
        .then(resolve, () => resolve())
        .finally(() => clearTimeout(timeoutId));
    });
}

function transferReadings(
  userId: string,
  options: SyncDeviceOptions,
): AppThunk<Promise<SyncResult>> {
  return (dispatch, getState, { adapters, uploadMutex }) => {
    let uploadLock: Promise<() => void> | undefined;
    const buffer = new ReadingBuffer((readings) => {
      // Each upload of older readings sends relatives a summary, so these wait for the last record.
      if (!readings.some((reading) => isCurrentReading(reading.measured_at, new Date()))) {
        uploadLock ??= uploadMutex.acquire();
      }
      return dispatch(enqueueReadings(userId, readings));
    });

    return syncMeter(adapters.bluetooth, {
      ...options,
      knownReadingIds: new Set(selectKnownReadingIds(getState(), options.device.id)),
      onReading: (input) => buffer.addReading(createReading(input, options.device)),
    })
      .finally(() => buffer.flush())
      .finally(() => void uploadLock?.then((releaseLock) => releaseLock()));
  };
}

function enqueueReadings(userId: string, readings: Reading[]): AppThunk {
  return enqueueOperations(
    userId,
    readings.map((reading) => ({ type: 'createReading', reading })),
  );
}

function createReading(input: ReadingInput, device: PairedDevice): Reading {
  return {
    glucose_mgdl: null,
    meal_context: null,
    systolic: null,
    diastolic: null,
    pulse: null,
    note: null,
    ...input,
    flag: getFlag(input),
    device_id: device.id,
    device_name: device.model,
    import_id: null,
  };
}
