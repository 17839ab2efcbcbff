import { subHours } from 'date-fns';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import { sum, zipWith } from 'es-toolkit';
import type { Transaction } from '../../db/client.js';
import { countWhere } from '../../db/expressions.js';
import type { Context } from '../../dependencies.js';
import { appointments } from '../appointments/tables.js';
import { processDoctorBatches } from '../doctors/batches.js';
import { doctorProfiles, PRIOR_RATING } from '../doctors/tables.js';
import { ratings } from './tables.js';

const STAR_VALUES = [1, 2, 3, 4, 5];
const PRIOR_WEIGHT = 5;
const ACTIVITY_WINDOW_DAYS = 90;
const MAX_ACTIVITY_COUNT = 20;
const MAX_ACTIVITY_BONUS = 0.1;

interface RankInput {
  starSum: number;
  ratingCount: number;
  /** Appointments completed within ACTIVITY_WINDOW_DAYS. */
  completedCount: number;
}

/** A Bayesian average of the stars, plus a small bonus for recent activity. */
export function calculateRankScore({ starSum, ratingCount, completedCount }: RankInput): number {
  const average = (PRIOR_WEIGHT * PRIOR_RATING + starSum) / (PRIOR_WEIGHT + ratingCount);
  const activity = Math.min(completedCount, MAX_ACTIVITY_COUNT) / MAX_ACTIVITY_COUNT;
  return average + MAX_ACTIVITY_BONUS * activity;
}

/** `histogram` holds the number of ratings for each of STAR_VALUES. */
function buildScore(histogram: number[], completedCount: number) {
  const ratingCount = sum(histogram);
  const starSum = sum(zipWith(STAR_VALUES, histogram, (stars, total) => stars * total));
  return {
    rating_count: ratingCount,
    rating_avg: ratingCount === 0 ? null : starSum / ratingCount,
    rating_histogram: histogram,
    rank_score: calculateRankScore({ starSum, ratingCount, completedCount }),
  };
}

function selectScoreInputs(tx: Transaction, doctorIds: string[], now: Date) {
  const starCounts = STAR_VALUES.map((stars) => countWhere(eq(ratings.stars, stars)));
  const isRecentlyCompleted = and(
    eq(appointments.doctor_id, doctorProfiles.user_id),
    gte(appointments.completed_at, subHours(now, ACTIVITY_WINDOW_DAYS * 24)),
  );
  return tx
    .select({
      doctorId: doctorProfiles.user_id,
      histogram: sql<number[]>`array[${sql.join(starCounts, sql`, `)}]::integer[]`,
      completedCount: tx.$count(appointments, isRecentlyCompleted),
    })
    .from(doctorProfiles)
    .leftJoin(ratings, eq(ratings.doctor_id, doctorProfiles.user_id))
    .where(inArray(doctorProfiles.user_id, doctorIds))
    .groupBy(doctorProfiles.user_id);
}

/** The caller must hold `lockDoctor` on each doctor, or a concurrent rating can be left out. */
export async function recalculateScores(tx: Transaction, doctorIds: string[], now: Date) {
  const inputs = await selectScoreInputs(tx, doctorIds, now);
  const scores = inputs.map(({ doctorId, histogram, completedCount }) => ({
    user_id: doctorId,
    ...buildScore(histogram, completedCount),
  }));
  // Skips unchanged rows, so that the daily job does not rewrite the table and its search indexes.
  await tx.execute(sql`
    update ${doctorProfiles} as profile
    set rating_count = score.rating_count, rating_avg = score.rating_avg,
      rating_histogram = score.rating_histogram, rank_score = score.rank_score
    from json_populate_recordset(null::${doctorProfiles}, ${JSON.stringify(scores)}) as score
    where profile.user_id = score.user_id
      and (profile.rating_histogram, profile.rank_score) <> (score.rating_histogram, score.rank_score)`);
}

/** Completed appointments leave the activity window without any write that would update the score. */
export function refreshScores({ db, now }: Context): Promise<void> {
  return processDoctorBatches(db, (tx, doctorIds) => recalculateScores(tx, doctorIds, now));
}
