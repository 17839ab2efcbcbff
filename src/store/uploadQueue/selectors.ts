import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '..';
import { isReadingEntry, type QueueEntry, type ReadingEntry } from './types';

// A repeated creation does not undo an edit, and nothing undoes a deletion.
const PRECEDENCE = { createReading: 0, updateReading: 1, deleteReading: 2 };

function canSupersede(entry: ReadingEntry, earlierEntry: ReadingEntry): boolean {
  return (
    earlierEntry.rejection !== undefined ||
    PRECEDENCE[entry.operation.type] >= PRECEDENCE[earlierEntry.operation.type]
  );
}

export function selectEntries(state: RootState): QueueEntry[] {
  return state.uploadQueue.entries;
}

/** Maps the id of each queued reading to the entry that holds its current state. */
export const selectCurrentEntries = createSelector(selectEntries, (entries) => {
  const currentEntries = new Map<string, ReadingEntry>();
  for (const entry of entries.filter(isReadingEntry)) {
    const earlierEntry = currentEntries.get(entry.operation.reading.id);
    if (earlierEntry === undefined || canSupersede(entry, earlierEntry)) {
      currentEntries.set(entry.operation.reading.id, entry);
    }
  }
  return currentEntries;
});

/**
 * The entries to send, oldest first. Superseded entries are left out, so that a mistyped value that
 * was corrected or deleted offline alerts nobody. A device's entries are never superseded, because
 * its pairing must precede its readings and its `last_record_index` must follow them.
 */
export const selectPendingEntries = createSelector(
  selectEntries,
  selectCurrentEntries,
  (entries, currentEntries) =>
    entries
      .filter((entry) => entry.rejection === undefined)
      .filter(
        (entry) =>
          !isReadingEntry(entry) || currentEntries.get(entry.operation.reading.id) === entry,
      ),
);

export const selectRejectedEntries = createSelector(selectCurrentEntries, (currentEntries) =>
  [...currentEntries.values()].filter((entry) => entry.rejection !== undefined),
);

/** The number of readings that wait for upload, without those deleted before their first upload. */
export const selectWaitingCount = createSelector(
  selectEntries,
  selectPendingEntries,
  (entries, pendingEntries) => {
    const createdIds = new Set(
      entries.flatMap(({ operation }) =>
        operation.type === 'createReading' ? operation.reading.id : [],
      ),
    );
    return pendingEntries
      .filter(isReadingEntry)
      .filter(
        ({ operation }) =>
          operation.type !== 'deleteReading' || !createdIds.has(operation.reading.id),
      ).length;
  },
);
