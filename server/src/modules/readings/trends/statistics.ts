import { between, countDistinct, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Executor } from '../../../db/client.js';
import { readings } from '../tables.js';
import { aggregateReadings, localTime, mergeAggregates, type Aggregate } from './aggregates.js';
import { buildFilterCondition, type ReadingFilter } from './filter.js';
import { GROUP_NAMES, type GroupName, type Statistics } from './schemas.js';

const GROUP_KEY_BY_KIND = {
  glucose: sql<GroupName | null>`coalesce(${readings.meal_context}, 'random')`,
  bp: sql<GroupName | null>`case
    when ${localTime}::time < '12:00' then 'morning'
    when ${localTime}::time >= '17:00' then 'evening'
  end`,
};

/**
 * Returns statistics by owner id, omitting owners without a matching reading. The caller checks
 * access.
 */
export async function getStatistics(
  db: Executor,
  filter: ReadingFilter,
): Promise<Record<string, Statistics>> {
  const aggregates = await aggregateReadings(db, filter, GROUP_KEY_BY_KIND[filter.kind]);
  const aggregatesByOwner = groupBy(aggregates, (aggregate) => aggregate.ownerId);
  const statisticsByOwner: Record<string, Statistics> = {};
  for (const { ownerId, ...counts } of await countReadings(db, filter)) {
    const ownerAggregates = aggregatesByOwner[ownerId];
    if (ownerAggregates !== undefined) {
      statisticsByOwner[ownerId] = { ...summarizeAggregates(ownerAggregates), ...counts };
    }
  }
  return statisticsByOwner;
}

function countWhere(condition: SQL) {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

function countReadings(db: Executor, filter: ReadingFilter) {
  // Rounds half up like the displayed value; PostgreSQL's round() rounds a double half to even.
  const glucose = sql`floor(${readings.glucose_mgdl} + 0.5)`;
  return db
    .select({
      ownerId: readings.owner_id,
      day_count: countDistinct(sql`${localTime}::date`),
      device_reading_count: countWhere(eq(readings.source, 'device')),
      glucose_band_counts: {
        below_54: countWhere(lt(glucose, 54)),
        from_54_to_69: countWhere(between(glucose, 54, 69)),
        from_70_to_180: countWhere(between(glucose, 70, 180)),
        from_181_to_250: countWhere(between(glucose, 181, 250)),
        above_250: countWhere(gt(glucose, 250)),
      },
    })
    .from(readings)
    .where(buildFilterCondition(filter))
    .groupBy(readings.owner_id);
}

function summarizeAggregates(aggregates: Aggregate<GroupName | null>[]) {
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
