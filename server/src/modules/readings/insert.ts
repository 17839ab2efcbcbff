import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { getFlag, type Flag } from '../../reading-rules/flags.js';
import { readings, readingTombstones } from './tables.js';

export type NewReading = Omit<typeof readings.$inferInsert, 'owner_id' | 'flag' | 'created_at'>;

/**
 * Inserts validated readings with distinct ids and returns the created ones with their flags. Skips
 * stored ids, deleted ids and repeated device records. The caller must hold `lockUser(ownerId)`,
 * which prevents deadlocks between batches and races with a deletion.
 */
export async function insertReadings(
  tx: Transaction,
  ownerId: string,
  newReadings: NewReading[],
  now: Date,
): Promise<(NewReading & { flag: Flag })[]> {
  const rows = newReadings.map((reading) => ({ flag: getFlag(reading), ...reading }));
  const sharedValues = JSON.stringify({ owner_id: ownerId, created_at: now });
  const baseRow = sql`json_populate_record(null::${readings}, ${sharedValues})`;
  // One JSON parameter is faster than a VALUES list and has no limit on the row count.
  const result = await tx.execute<{ id: string }>(sql`
    insert into ${readings}
    select * from json_populate_recordset(${baseRow}, ${JSON.stringify(rows)}) as candidate
    where not exists (
      select from ${readingTombstones}
      where ${readingTombstones.owner_id} = ${ownerId} and ${readingTombstones.id} = candidate.id
    )
    on conflict do nothing
    returning id`);
  const createdIds = new Set(result.rows.map((row) => row.id));
  return rows.filter((row) => createdIds.has(row.id));
}
