import { count, max, min, sql, type SQL } from 'drizzle-orm';
import { groupBy, isNotNil, mapValues, sortBy, sumBy } from 'es-toolkit';
import type { Executor } from '../../../db/client.js';
import { FLAGS, getFlag } from '../../../reading-rules/flags.js';
import { readings, type ReadingKind } from '../tables.js';
import { buildFilterCondition, type ReadingFilter } from './filter.js';
import type { Summary } from './schemas.js';

/** The wall-clock time of a reading, given that database sessions use UTC. */
export const localTime = sql`(${readings.measured_at} + make_interval(mins => ${readings.utc_offset_minutes}))`;

const VALUE_NAMES_BY_KIND = {
  glucose: ['glucose_mgdl'],
  bp: ['systolic', 'diastolic', 'pulse'],
} as const;

type ValueName = (typeof VALUE_NAMES_BY_KIND)[ReadingKind][number];

interface ColumnAggregate {
  count: number;
  sum: number;
  min: number | null;
  max: number | null;
}

/** Aggregates the columns of `kind` only, since each aggregate adds time for every reading. */
function aggregateValues(kind: ReadingKind): SQL<Partial<Record<ValueName, ColumnAggregate>>> {
  const entries = VALUE_NAMES_BY_KIND[kind].map((name) => {
    const column = readings[name];
    return sql`${name}::text, json_build_object(
      'count', count(${column}), 'sum', coalesce(sum(${column}), 0),
      'min', min(${column}), 'max', max(${column})
    )`;
  });
  return sql`json_build_object(${sql.join(entries, sql`, `)})`;
}

/** Returns one row per owner, value of `groupKey` and flag. `mergeAggregates` combines them. */
export async function aggregateReadings<Key>(
  db: Executor,
  filter: ReadingFilter,
  groupKey: SQL<Key>,
) {
  const rows = await db
    .select({
      ownerId: readings.owner_id,
      groupKey: groupKey.as('group_key'),
      flag: readings.flag,
      readingCount: count(),
      isFasting: sql<boolean>`every(${readings.meal_context} is not distinct from 'fasting')`,
      firstMeasuredAt: min(readings.measured_at).mapWith(readings.measured_at),
      lastMeasuredAt: max(readings.measured_at).mapWith(readings.measured_at),
      values: aggregateValues(filter.kind),
    })
    .from(readings)
    .where(buildFilterCondition(filter))
    .groupBy((row) => [row.ownerId, row.groupKey, row.flag]);
  // With ORDER BY, PostgreSQL would sort all the readings instead of hashing them into groups.
  return sortBy(rows, [(row) => FLAGS.indexOf(row.flag)]);
}

export type Aggregate<Key = unknown> = Awaited<ReturnType<typeof aggregateReadings<Key>>>[number];

/** Omits owners without a matching reading. The caller checks access. */
export async function getSummariesByOwner(db: Executor, filter: ReadingFilter) {
  const aggregates = await aggregateReadings(db, filter, sql`null`);
  const aggregatesByOwner = groupBy(aggregates, (aggregate) => aggregate.ownerId);
  return mapValues(aggregatesByOwner, mergeAggregates);
}

/** `aggregates` must not be empty. */
export function mergeAggregates(aggregates: Aggregate[]): Summary {
  const minValues = mergeColumns(aggregates, getMinimum);
  const meanValues = mergeColumns(aggregates, getMean);
  const maxValues = mergeColumns(aggregates, getMaximum);
  const isFasting = aggregates.every((aggregate) => aggregate.isFasting);
  // A glucose flag depends on the meal context, so an extreme takes the flag of its own reading.
  const lowest = aggregates.find(
    ({ values }) => values.glucose_mgdl?.min === minValues.glucose_mgdl,
  );
  const highest = aggregates.findLast(
    ({ values }) => values.glucose_mgdl?.max === maxValues.glucose_mgdl,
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
  const mergeColumn = (name: ValueName) => {
    const columns = aggregates.map((aggregate) => aggregate.values[name]).filter(isNotNil);
    return columns.some((column) => column.count > 0) ? merge(columns) : null;
  };
  return {
    glucose_mgdl: mergeColumn('glucose_mgdl'),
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
