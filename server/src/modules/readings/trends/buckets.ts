import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import { groupBy, sortBy } from 'es-toolkit';
import type { Executor } from '../../../db/client.js';
import { addLocalDays } from '../../../utils/local-time.js';
import { aggregateReadings, localTime, mergeAggregates, type Aggregate } from './aggregates.js';
import type { ReadingFilter } from './filter.js';

// Gives daily buckets up to 90 days and keeps every response under 50 kB.
const TARGET_BUCKET_COUNT = 90;

/** Summarizes readings that span `durationMs` in buckets of whole local days, oldest first. */
export async function listBuckets(db: Executor, filter: ReadingFilter, durationMs: number) {
  const dayCount = Math.max(1, Math.ceil(durationMs / millisecondsInDay / TARGET_BUCKET_COUNT));
  const startDateKey = sql<string>`date_bin(make_interval(days => ${dayCount}), ${localTime}, '1800-01-01')::date`;
  const aggregates = await aggregateReadings(db, filter, startDateKey);
  const aggregatesByStartDate = groupBy(
    sortBy(aggregates, ['groupKey']),
    (aggregate) => aggregate.groupKey,
  );

  return Object.entries(aggregatesByStartDate).map(([startDate, members]) => ({
    start_date: startDate,
    end_date: addLocalDays(startDate, dayCount - 1),
    measured_at: getMidpoint(members),
    ...mergeAggregates(members),
  }));
}

function getMidpoint(aggregates: Aggregate[]): Date {
  const firstTime = Math.min(...aggregates.map((row) => row.firstMeasuredAt.getTime()));
  const lastTime = Math.max(...aggregates.map((row) => row.lastMeasuredAt.getTime()));
  return new Date((firstTime + lastTime) / 2);
}
