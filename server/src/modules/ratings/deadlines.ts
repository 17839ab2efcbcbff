import { addMilliseconds, milliseconds, subMilliseconds } from 'date-fns';
import { and, eq, gte, isNotNull } from 'drizzle-orm';
import { appointments, type Appointment } from '../appointments/tables.js';
import type { Rating } from './tables.js';

const RATING_WINDOW_MS = milliseconds({ days: 30 });
const EDIT_WINDOW_MS = milliseconds({ days: 7 });

/** Returns null when the appointment cannot be rated at `now`. */
export function getRatingDeadline(appointment: Appointment, now: Date): Date | null {
  if (appointment.completed_at === null || appointment.rated || appointment.doctor_id === null) {
    return null;
  }
  const deadline = addMilliseconds(appointment.completed_at, RATING_WINDOW_MS);
  return now <= deadline ? deadline : null;
}

/** Matches the appointments for which `getRatingDeadline` returns a deadline. */
export function buildRatableCondition(now: Date) {
  return and(
    gte(appointments.completed_at, subMilliseconds(now, RATING_WINDOW_MS)),
    eq(appointments.rated, false),
    isNotNull(appointments.doctor_id),
  );
}

export function addEditDeadline(rating: Rating) {
  return { ...rating, editable_until: addMilliseconds(rating.created_at, EDIT_WINDOW_MS) };
}
