import {
  getUserKey,
  listStoredKeys,
  readVersionedValues,
  removeStoredValues,
  writeVersionedValues,
} from '../../utils/storage';
import type { Operation, QueueEntry, StoredQueue } from './types';

// Each entry has its own key. No write touches another entry, so an unreadable one is never
// overwritten, and no value approaches Android's limit of 2 MB.

const FORMAT_VERSION = 1;

function getKeyPrefix(userId: string): string {
  return getUserKey(userId, 'upload-queue/');
}

function getEntryKey(userId: string, entry: QueueEntry): string {
  return `${getKeyPrefix(userId)}${entry.sequence}`;
}

export async function readQueue(userId: string): Promise<StoredQueue> {
  const keys = await listStoredKeys(getKeyPrefix(userId));
  const entries = await readVersionedValues<QueueEntry>(keys, FORMAT_VERSION);
  return {
    entries: entries.sort((first, second) => first.sequence - second.sequence),
    hasUnreadableEntries: entries.length < keys.length,
  };
}

/** Calls must not overlap, because the sequence numbers continue from the stored keys. */
export async function appendOperations(
  userId: string,
  operations: Operation[],
): Promise<QueueEntry[]> {
  const prefix = getKeyPrefix(userId);
  const keys = await listStoredKeys(prefix);
  const lastSequence = keys.reduce(
    (max, key) => Math.max(max, Number(key.slice(prefix.length))),
    0,
  );
  const entries = operations.map((operation, index) => ({
    sequence: lastSequence + index + 1,
    operation,
  }));
  await writeEntries(userId, entries);
  return entries;
}

export function writeEntries(userId: string, entries: QueueEntry[]): Promise<void> {
  return writeVersionedValues(
    entries.map((entry) => [getEntryKey(userId, entry), entry]),
    FORMAT_VERSION,
  );
}

export function removeEntries(userId: string, entries: QueueEntry[]): Promise<void> {
  return removeStoredValues(entries.map((entry) => getEntryKey(userId, entry)));
}
