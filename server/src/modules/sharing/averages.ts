import type { Context } from '../../dependencies.js';
import { readingKindEnum } from '../readings/tables.js';
import { getSummariesByOwner } from '../readings/trends/aggregates.js';
import { getRangeStart } from '../readings/trends/filter.js';
import type { TrendRange } from '../readings/trends/schemas.js';
import { getScopeKinds } from './access.js';
import type { Averages } from './schemas.js';
import type { Grant } from './tables.js';

/** Adds to each row the averages within the scope of its grant. All rows share the same queries. */
export async function addAverages<Row extends { grant: Grant | null }>(
  { db, now }: Context,
  rows: Row[],
  range: TrendRange,
) {
  const results = rows.map((row): Row & { averages: Averages } => ({
    ...row,
    averages: { glucose: null, bp: null },
  }));
  for (const kind of readingKindEnum.enumValues) {
    const targets = results.flatMap(({ grant, averages }) =>
      grant && getScopeKinds(grant.scope).includes(kind)
        ? { ownerId: grant.owner_id, averages }
        : [],
    );
    if (targets.length === 0) {
      continue;
    }
    const summariesByOwner = await getSummariesByOwner(db, {
      ownerIds: targets.map((target) => target.ownerId),
      kind,
      startsAt: getRangeStart(range, now),
    });
    for (const { ownerId, averages } of targets) {
      const summary = summariesByOwner[ownerId];
      if (summary !== undefined) {
        averages[kind] = { ...summary.mean, reading_count: summary.reading_count };
      }
    }
  }
  return results;
}
