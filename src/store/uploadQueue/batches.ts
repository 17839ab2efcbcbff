import type { PairedDevice } from '../../bluetooth/types';
import { ApiError, getFailureCode } from '../../services/ApiError';
import { saveDevice, unpairDevice } from '../../services/devices';
import { deleteReading, updateReading, uploadReadings } from '../../services/readings';
import type { Reading } from '../../services/schema.generated';
import { getErrorMessage } from '../../utils/errorMessage';
import { MAX_BATCH_SIZE } from '../../utils/readingRules';
import { isReadingEntry, type QueueEntry } from './types';

export type Batch = [QueueEntry, ...QueueEntry[]];
/** The reason for each rejected entry of a batch, at the index of that entry. */
type Rejections = (string | undefined)[];

/** Returns the leading creations, which share one request, or else the first entry alone. */
export function getNextBatch(pendingEntries: QueueEntry[]): Batch | undefined {
  const [firstEntry, ...laterEntries] = pendingEntries.slice(0, MAX_BATCH_SIZE);
  if (firstEntry?.operation.type !== 'createReading') {
    return firstEntry && [firstEntry];
  }
  const endIndex = laterEntries.findIndex(({ operation }) => operation.type !== 'createReading');
  return [firstEntry, ...(endIndex === -1 ? laterEntries : laterEntries.slice(0, endIndex))];
}

/**
 * Resolves to the entries of `batch`, with `rejection` set on those that the server refused. Any
 * other failure rejects. Every request is idempotent, so the batch can then be sent again.
 */
export async function sendBatch(batch: Batch, token: string): Promise<QueueEntry[]> {
  try {
    const rejections = await sendOperations(batch, token);
    return batch.map((entry, index) => ({ ...entry, rejection: rejections[index] }));
  } catch (error) {
    if (error instanceof ApiError && error.status === 422) {
      return batch.map((entry) => ({ ...entry, rejection: getErrorMessage(error) }));
    }
    throw error;
  }
}

/** Returns the entries of `queuedEntries` that are accepted, or obsolete after the accepted ones. */
export function listCompletedEntries(
  queuedEntries: QueueEntry[],
  acceptedEntries: QueueEntry[],
): QueueEntry[] {
  const sequencesById = new Map(
    acceptedEntries.map((entry) => [getTargetId(entry), entry.sequence]),
  );
  return queuedEntries.filter((entry) => {
    const acceptedSequence = sequencesById.get(getTargetId(entry));
    // A reading was sent in its current state, whereas a device's later entries are still pending.
    return (
      acceptedSequence !== undefined &&
      (isReadingEntry(entry) || entry.sequence <= acceptedSequence)
    );
  });
}

function getTargetId({ operation }: QueueEntry): string {
  return 'reading' in operation ? operation.reading.id : operation.device.id;
}

async function sendOperations(batch: Batch, token: string): Promise<Rejections> {
  const [{ operation }] = batch;
  switch (operation.type) {
    case 'createReading':
      return sendCreations(
        batch.filter(isReadingEntry).map((entry) => entry.operation.reading),
        token,
      );
    case 'updateReading':
      return sendUpdate(operation.reading, token);
    case 'deleteReading':
      await deleteReading(operation.reading, token);
      return [];
    case 'saveDevice':
      return sendDevice(operation.device, token);
    case 'unpairDevice':
      await unpairDevice(operation.device.id, token);
      return [];
  }
}

async function sendCreations(readings: Reading[], token: string): Promise<Rejections> {
  const { results } = await uploadReadings(readings, token);
  if (results.length !== readings.length) {
    throw new Error(`Expected ${readings.length} upload results, received ${results.length}`);
  }
  return results.map(({ status, field_errors: fieldErrors }) =>
    status === 'rejected'
      ? getErrorMessage(new ApiError('invalid_input', status, { fieldErrors }))
      : undefined,
  );
}

async function sendDevice(device: PairedDevice, token: string): Promise<Rejections> {
  const { id } = await saveDevice(device, token);
  // A captive portal also responds with 200, and the server rejects readings of an unknown device.
  if (id !== device.id) {
    throw new Error(`Expected device ${device.id} in the response, received ${id}`);
  }
  return [];
}

async function sendUpdate(reading: Reading, token: string): Promise<Rejections> {
  try {
    await updateReading(reading, token);
    return [];
  } catch (error) {
    if (getFailureCode(error) !== 'not_found') {
      throw error;
    }
    // The reading was either never uploaded or deleted on another phone. An upload stores the
    // former, and the server ignores the latter. An imported reading can only have been deleted.
    return reading.import_id === null ? sendCreations([reading], token) : [];
  }
}
