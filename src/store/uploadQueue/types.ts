import type { PairedDevice } from '../../bluetooth/types';
import type { Reading } from '../../services/schema.generated';

/** Each operation holds the whole reading, so it does not depend on the operations before it. */
interface ReadingOperation {
  type: 'createReading' | 'updateReading' | 'deleteReading';
  reading: Reading;
}

interface DeviceOperation {
  type: 'saveDevice' | 'unpairDevice';
  device: PairedDevice;
}

export type Operation = ReadingOperation | DeviceOperation;

export interface QueueEntry {
  /** The position in the queue, and the last segment of the storage key. */
  sequence: number;
  operation: Operation;
  /** The server's reason, in the user's words. A rejected entry is kept but not sent again. */
  rejection?: string;
}

export interface ReadingEntry extends QueueEntry {
  operation: ReadingOperation;
}

export interface StoredQueue {
  /** Oldest first. */
  entries: QueueEntry[];
  hasUnreadableEntries: boolean;
}

export function isReadingEntry(entry: QueueEntry): entry is ReadingEntry {
  return 'reading' in entry.operation;
}
