import { count, max, min, sql, type Column, type SQL } from 'drizzle-orm';
import { isNotNil, sumBy } from 'es-toolkit';
import type { Executor } from '../../../db/client.js';
import { getFlag } from '../../../reading-rules/flags.js';
import { readings } from '../tables.js';
import { buildFilterCondition, type ReadingFilter } from './filter.js';
import type { Summary } from './schemas.js';

/** The wall-clock time of a reading, given that database sessions use UTC. */
export const localTime = sql`(${readings.measured_at} + make_interval(mins => ${readings.utc_offset_minutes}))`;

function aggregateColumn(column: Column) {
  return {
    count: count(column),
    sum: sql`coalesce(sum(${column}), 0)`.mapWith(Number),
    min: sql<number | null>`min(${column})`,
    max: sql<number | null>`max(${column})`,
  };
}

/** Returns one row per owner, value of `groupKey` and flag. `mergeAggregates` combines them. */
export function aggregateReadings<Key>(db: Executor, filter: ReadingFilter, groupKey: SQL<Key>) {
  return db
    .select({
      ownerId: readings.owner_id,
      groupKey: groupKey.as('group_key'),
      flag: readings.flag,
      readingCount: count(),
      isFasting: sql<boolean>`every(${readings.meal_context} is not distinct from 'fasting')`,
      firstMeasuredAt: min(readings.measured_at).mapWith(readings.measured_at),
      lastMeasuredAt: max(readings.measured_at).mapWith(readings.measured_at),
      glucose: aggregateColumn(readings.glucose_mgdl),
      systolic: aggregateColumn(readings.systolic),
      diastolic: aggregateColumn(readings.diastolic),
      pulse: aggregateColumn(readings.pulse),
    })
    .from(readings)
    .where(buildFilterCondition(filter))
    .groupBy((row) => [row.ownerId, row.groupKey, row.flag])
    .orderBy((row) => [row.groupKey, row.flag]);
}

export type Aggregate<Key = unknown> = Awaited<ReturnType<typeof aggregateReadings<Key>>>[number];
type ColumnAggregate = Aggregate['glucose'];

/** `aggregates` must not be empty. */
export function mergeAggregates(aggregates: Aggregate[]): Summary {
  const minValues = mergeColumns(aggregates, getMinimum);
  const meanValues = mergeColumns(aggregates, getMean);
  const maxValues = mergeColumns(aggregates, getMaximum);
  const isFasting = aggregates.every((aggregate) => aggregate.isFasting);
  // A glucose flag depends on the meal context, so an extreme takes the flag of its own reading.
  const glucoseAggregates = aggregates.filter(({ glucose }) => glucose.count > 0);
  const lowest = glucoseAggregates.find(({ glucose }) => glucose.min === minValues.glucose_mgdl);
  const highest = glucoseAggregates.findLast(
    ({ glucose }) => glucose.max === maxValues.glucose_mgdl,
  );
  return {
    reading_count: sumBy(aggregates, (aggregate) => aggregate.readingCount),
    min: { ...minValues, flag: lowest?.flag ?? getFlag(minValues) },
    mean: {
      ...meanValues,
      flag: getFlag({ ...meanValues, meal_context: isFasting ? 'fasting' : null }),
    },
    max: { ...maxValues, flag: highest?.flag ?? getFlag(maxValues) },
  };
}

function mergeColumns(aggregates: Aggregate[], merge: (columns: ColumnAggregate[]) => number) {
  const mergeColumn = (name: 'glucose' | 'systolic' | 'diastolic' | 'pulse') => {
    const columns = aggregates.map((aggregate) => aggregate[name]);
    return columns.some((column) => column.count > 0) ? merge(columns) : null;
  };
  return {
    glucose_mgdl: mergeColumn('glucose'),
    systolic: mergeColumn('systolic'),
    diastolic: mergeColumn('diastolic'),
    pulse: mergeColumn('pulse'),
  };
}

function getMinimum(columns: ColumnAggregate[]): number {
  return Math.min(...columns.map((column) => column.min).filter(isNotNil));
}

function getMean(columns: ColumnAggregate[]): number {
  return sumBy(columns, (column) => column.sum) / sumBy(columns, (column) => column.count);
}

function getMaximum(columns: ColumnAggregate[]): number {
  return Math.max(...columns.map((column) => column.max).filter(isNotNil));
}
