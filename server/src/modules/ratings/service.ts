import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import type { Context } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { findAndLockAppointment, lockOwnAppointment } from '../appointments/lock.js';
import { updateAppointment } from '../appointments/queries.js';
import { appointments, type Appointment } from '../appointments/tables.js';
import { addEditDeadline, getRatingDeadline } from './deadlines.js';
import type { RatingChanges, RatingInput } from './schemas.js';
import { recalculateScores } from './score.js';
import { ratings, type Rating } from './tables.js';

function assertRatable(appointment: Appointment, now: Date): void {
  const { id, status } = appointment;
  if (status !== 'completed') {
    throw new ApiError(
      'appointment_not_completed',
      `Expected status completed for appointment ${id}, found ${status}`,
    );
  }
  if (appointment.rated) {
    throw new ApiError('appointment_already_rated', `Appointment ${id} has already been rated`);
  }
  if (getRatingDeadline(appointment, now) === null) {
    throw new ApiError('rating_expired', `Appointment ${id} can no longer be rated`);
  }
}

/** The locks of a rating's appointment also protect the rating and the doctor's score. */
async function lockRating(tx: Transaction, ratingId: string): Promise<Rating> {
  const hasId = eq(ratings.id, ratingId);
  const appointmentIds = tx.select({ id: ratings.appointment_id }).from(ratings).where(hasId);
  await findAndLockAppointment(tx, inArray(appointments.id, appointmentIds));
  const [rating] = await tx.select().from(ratings).where(hasId);
  if (rating === undefined) {
    throw createNotFoundError('rating', ratingId);
  }
  return rating;
}

async function lockOwnRating(tx: Transaction, authorId: string, ratingId: string) {
  const rating = await lockRating(tx, ratingId);
  if (rating.patient_id !== authorId) {
    throw createNotFoundError('rating', ratingId);
  }
  return rating;
}

async function updateDoctorScore(tx: Transaction, rating: Rating, now: Date): Promise<void> {
  if (rating.doctor_id !== null) {
    await recalculateScores(tx, [rating.doctor_id], now);
  }
}

async function deleteRating(tx: Transaction, rating: Rating, now: Date): Promise<void> {
  await tx.delete(ratings).where(eq(ratings.id, rating.id));
  await updateDoctorScore(tx, rating, now);
}

export function createRating({ db, now, user }: UserContext, input: RatingInput) {
  return db.transaction(async (tx) => {
    const appointment = await lockOwnAppointment(tx, user, input.appointment_id);
    assertRatable(appointment, now);
    const { patient_id, doctor_id } = await updateAppointment(tx, appointment.id, { rated: true });
    const rating = await tx
      .insert(ratings)
      .values({ ...input, patient_id, doctor_id, created_at: now, updated_at: now })
      .returning()
      .then(getSingleRow);
    await updateDoctorScore(tx, rating, now);
    return addEditDeadline(rating);
  });
}

export function updateRating(
  { db, now, user }: UserContext,
  ratingId: string,
  changes: RatingChanges,
) {
  return db.transaction(async (tx) => {
    const { editable_until } = addEditDeadline(await lockOwnRating(tx, user.id, ratingId));
    if (now > editable_until) {
      throw new ApiError(
        'rating_edit_expired',
        `editable_until ${editable_until.toISOString()} has passed`,
      );
    }
    const rating = await tx
      .update(ratings)
      .set({ ...changes, updated_at: now })
      .where(eq(ratings.id, ratingId))
      .returning()
      .then(getSingleRow);
    await updateDoctorScore(tx, rating, now);
    return addEditDeadline(rating);
  });
}

export function removeOwnRating({ db, now, user }: UserContext, ratingId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await deleteRating(tx, await lockOwnRating(tx, user.id, ratingId), now);
  });
}

export function removeRatingAsOperator({ db, now }: Pick<Context, 'db' | 'now'>, ratingId: string) {
  return db.transaction(async (tx) => {
    await deleteRating(tx, await lockRating(tx, ratingId), now);
  });
}
