import { subHours } from 'date-fns';
import { and, count, eq, gte, isNotNull } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { Transaction } from '../../db/client.js';
import type { Context } from '../../dependencies.js';
import { appointments } from '../appointments/tables.js';
import { findAndLockDoctor } from '../doctors/service.js';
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

/** The caller must hold `lockDoctor`, or a concurrent rating can be left out. */
export async function recalculateScore(tx: Transaction, doctorId: string, now: Date) {
  const groups = await tx
    .select({ stars: ratings.stars, count: count() })
    .from(ratings)
    .where(eq(ratings.doctor_id, doctorId))
    .groupBy(ratings.stars);
  const completedCount = await tx.$count(
    appointments,
    and(
      eq(appointments.doctor_id, doctorId),
      gte(appointments.completed_at, subHours(now, ACTIVITY_WINDOW_DAYS * 24)),
    ),
  );
  const ratingCount = sumBy(groups, (group) => group.count);
  const starSum = sumBy(groups, (group) => group.stars * group.count);

  await tx
    .update(doctorProfiles)
    .set({
      rating_count: ratingCount,
      rating_avg: ratingCount === 0 ? null : starSum / ratingCount,
      rating_histogram: STAR_VALUES.map(
        (stars) => groups.find((group) => group.stars === stars)?.count ?? 0,
      ),
      rank_score: calculateRankScore({ starSum, ratingCount, completedCount }),
    })
    .where(eq(doctorProfiles.user_id, doctorId));
}

/** Completed appointments leave the activity window without any write that would update the score. */
export async function refreshScores({ db, now }: Context): Promise<void> {
  const doctors = await db
    .selectDistinct({ id: doctorProfiles.user_id })
    .from(doctorProfiles)
    .innerJoin(appointments, eq(appointments.doctor_id, doctorProfiles.user_id))
    .where(isNotNull(appointments.completed_at));
  for (const { id } of doctors) {
    await db.transaction(async (tx) => {
      // The account can have been deleted since the list was read.
      if ((await findAndLockDoctor(tx, id)) !== undefined) {
        await recalculateScore(tx, id, now);
      }
    });
  }
}
