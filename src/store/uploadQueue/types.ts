import type { Reading } from '../../services/schema.generated';

/** Each operation holds the whole reading, so it does not depend on the operations before it. */
export interface Operation {
  type: 'createReading' | 'updateReading' | 'deleteReading';
  reading: Reading;
}

export interface QueueEntry {
  /** The position in the queue, and the last segment of the storage key. */
  sequence: number;
  operation: Operation;
  /** The server's reason, in the user's words. A rejected entry is kept but not sent again. */
  rejection?: string;
}

export interface StoredQueue {
  /** Oldest first. */
  entries: QueueEntry[];
  hasUnreadableEntries: boolean;
}
