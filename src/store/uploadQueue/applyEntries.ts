import type { Reading, ReadingKind } from '../../services/schema.generated';
import type { ReadingEntry } from './types';

export function isDeletion({ operation, rejection }: ReadingEntry): boolean {
  return operation.type === 'deleteReading' && rejection === undefined;
}

/** Returns `readings` as they are after `entries`, newest first and limited to `kind` if given. */
export function applyEntries(
  readings: Reading[],
  entries: Iterable<ReadingEntry>,
  kind?: ReadingKind,
): Reading[] {
  const readingsById = new Map(readings.map((reading) => [reading.id, reading]));
  for (const entry of entries) {
    const { reading } = entry.operation;
    if (isDeletion(entry)) {
      readingsById.delete(reading.id);
    } else if (kind === undefined || reading.kind === kind) {
      readingsById.set(reading.id, reading);
    }
  }
  return [...readingsById.values()].sort(compareNewestFirst);
}

/** The server's order. Instants are ISO 8601 in UTC, so they compare as strings. */
function compareNewestFirst(first: Reading, second: Reading): number {
  const field = first.measured_at === second.measured_at ? 'id' : 'measured_at';
  return first[field] < second[field] ? 1 : -1;
}
