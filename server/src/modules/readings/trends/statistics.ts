import { between, countDistinct, eq, gt, lt, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Executor } from '../../../db/client.js';
import { countWhere } from '../../../db/expressions.js';
import { getSingleRow } from '../../../db/rows.js';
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

/** Returns null if no reading matches. The caller checks access. */
export async function getStatistics(
  db: Executor,
  filter: ReadingFilter,
): Promise<Statistics | null> {
  const [aggregates, counts] = await Promise.all([
    aggregateReadings(db, filter, GROUP_KEY_BY_KIND[filter.kind]),
    countReadings(db, filter),
  ]);
  return aggregates.length === 0 ? null : { ...summarizeAggregates(aggregates), ...counts };
}

function countReadings(db: Executor, filter: ReadingFilter) {
  // Rounds half up like the displayed value; PostgreSQL's round() rounds a double half to even.
  const glucose = sql`floor(${readings.glucose_mgdl} + 0.5)`;
  return db
    .select({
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
    .then(getSingleRow);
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
  // The order decides the flag of an extreme that occurs in several meal contexts.
  const sortedAggregates = sortBy(aggregates, [
    ({ groupKey }) => GROUP_NAMES.findIndex((name) => name === groupKey),
  ]);
  return { ...mergeAggregates(sortedAggregates), flag_counts: flagCounts, groups };
}
