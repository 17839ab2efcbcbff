import { addSeconds, subHours } from 'date-fns';
import type { Appointment } from './tables.js';

const UNDO_SECONDS = 10;
const UNDO_NETWORK_ALLOWANCE_SECONDS = 5;
const CANCELLATION_NOTICE_HOURS = 2;

/** The instant until which the app offers Undo. */
export function getUndoDeadline(appointment: Appointment): Date {
  return addSeconds(appointment.created_at, UNDO_SECONDS);
}

/** The instant until which the server accepts an Undo request that is still in transit. */
export function getUndoRequestDeadline(appointment: Appointment): Date {
  return addSeconds(getUndoDeadline(appointment), UNDO_NETWORK_ALLOWANCE_SECONDS);
}

/** The instant until which the patient can cancel or reschedule. */
export function getCancellationDeadline(appointment: Appointment): Date {
  return subHours(appointment.starts_at, CANCELLATION_NOTICE_HOURS);
}
