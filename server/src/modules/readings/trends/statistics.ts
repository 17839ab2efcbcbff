import { sql } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';
import type { Executor } from '../../../db/client.js';
import { readings } from '../tables.js';
import { aggregateReadings, localTime, mergeAggregates, type Aggregate } from './aggregates.js';
import type { ReadingFilter } from './filter.js';
import { GROUP_NAMES, type GroupName, type Statistics } from './schemas.js';

const GROUP_KEY_BY_KIND = {
  glucose: sql<GroupName | null>`coalesce(${readings.meal_context}, 'random')`,
  bp: sql<GroupName | null>`case
    when ${localTime}::time < '12:00' then 'morning'
    when ${localTime}::time >= '17:00' then 'evening'
  end`,
};

/**
 * Returns statistics by owner id from one query, omitting owners without a matching reading. The
 * caller checks access.
 */
export async function getStatistics(
  db: Executor,
  filter: ReadingFilter,
): Promise<Record<string, Statistics>> {
  const aggregates = await aggregateReadings(db, filter, GROUP_KEY_BY_KIND[filter.kind]);
  const aggregatesByOwner = groupBy(aggregates, (aggregate) => aggregate.ownerId);
  return mapValues(aggregatesByOwner, buildStatistics);
}

function buildStatistics(aggregates: Aggregate<GroupName | null>[]): Statistics {
  const flagCounts = { low: 0, normal: 0, high: 0, very_high: 0 };
  for (const { flag, readingCount } of aggregates) {
    flagCounts[flag] += readingCount;
  }
  const groups = GROUP_NAMES.flatMap((name) => {
    const members = aggregates.filter((aggregate) => aggregate.groupKey === name);
    return members.length > 0 ? [{ name, ...mergeAggregates(members) }] : [];
  });
  return { ...mergeAggregates(aggregates), flag_counts: flagCounts, groups };
}
