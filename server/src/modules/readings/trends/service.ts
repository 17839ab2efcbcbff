import { differenceInMilliseconds, max, min, subHours } from 'date-fns';
import { count, sql } from 'drizzle-orm';
import { isNotNil } from 'es-toolkit';
import type { Executor } from '../../../db/client.js';
import { getSingleRow } from '../../../db/rows.js';
import type { Context } from '../../../dependencies.js';
import type { UserContext } from '../../../http/route.js';
import { FLAG_THRESHOLDS } from '../../../reading-rules/flags.js';
import { authorizeReadingKinds } from '../access.js';
import { readings, type ReadingKind } from '../tables.js';
import { listBuckets } from './buckets.js';
import { buildFilterCondition, getRangeStart, type ReadingFilter } from './filter.js';
import type { Summary, TrendQuery } from './schemas.js';
import { getStatistics } from './statistics.js';

const MAX_POINT_COUNT = 150;
const MIN_AXIS_HOURS = 7 * 24;
const AXIS_STEP = 10;

/** The chart draws these thresholds, so the value axis always includes them. */
export const REFERENCE_VALUES = {
  glucose: [FLAG_THRESHOLDS.glucose.low, FLAG_THRESHOLDS.glucose.high],
  bp: [FLAG_THRESHOLDS.diastolic.high, FLAG_THRESHOLDS.systolic.high],
};

export async function getTrend(context: UserContext, patientId: string, query: TrendQuery) {
  await authorizeReadingKinds(context, patientId, query.kind);
  const startsAt = getRangeStart(query.range, context.now);
  const filter = { ownerIds: [patientId], kind: query.kind, startsAt };
  const [{ points, buckets, firstMeasuredAt }, statistics] = await Promise.all([
    getSeries(context, filter),
    getStatistics(context.db, filter),
  ]);
  const axis = {
    starts_at: startsAt ?? min([firstMeasuredAt, subHours(context.now, MIN_AXIS_HOURS)]),
    ends_at: max([context.now, ...[...points, ...buckets].map((item) => item.measured_at)]),
    ...getValueRange(query.kind, statistics),
  };
  return { points, buckets, axis, statistics };
}

export type Trend = Awaited<ReturnType<typeof getTrend>>;

function selectPoints(db: Executor, filter: ReadingFilter) {
  return db
    .select()
    .from(readings)
    .where(buildFilterCondition(filter))
    .orderBy(readings.measured_at, readings.id)
    .limit(MAX_POINT_COUNT + 1);
}

async function getSeries({ db, now }: Context, filter: ReadingFilter) {
  const points = selectPoints(db, filter).as('points');
  const { pointCount, firstMeasuredAt } = await db
    .select({
      pointCount: count(),
      firstMeasuredAt: sql`coalesce(min(${points.measured_at}), ${now})`.mapWith(
        readings.measured_at,
      ),
    })
    .from(points)
    .then(getSingleRow);
  if (pointCount <= MAX_POINT_COUNT) {
    return { points: await selectPoints(db, filter), buckets: [], firstMeasuredAt };
  }
  const buckets = await listBuckets(db, filter, differenceInMilliseconds(now, firstMeasuredAt));
  return { points: [], buckets, firstMeasuredAt };
}

/** Leaves a margin of half a step or more, so that no point lies on the edge of the chart. */
function getValueRange(kind: ReadingKind, summary: Summary | null) {
  const extremes = summary === null ? [] : [summary.min, summary.max];
  const values = extremes
    .flatMap(({ glucose_mgdl, systolic, diastolic }) => [glucose_mgdl, systolic, diastolic])
    .filter(isNotNil)
    .concat(REFERENCE_VALUES[kind]);
  return {
    min_value: Math.floor(Math.min(...values) / AXIS_STEP - 0.5) * AXIS_STEP,
    max_value: Math.ceil(Math.max(...values) / AXIS_STEP + 0.5) * AXIS_STEP,
  };
}
