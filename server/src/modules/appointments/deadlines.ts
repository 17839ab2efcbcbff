import { addSeconds } from 'date-fns';
import type { Appointment } from './tables.js';

const UNDO_SECONDS = 10;
const UNDO_NETWORK_ALLOWANCE_SECONDS = 5;

/** The instant until which the app offers Undo. */
export function getUndoDeadline(appointment: Appointment): Date {
  return addSeconds(appointment.created_at, UNDO_SECONDS);
}

/** The instant until which the server accepts an Undo request that is still in transit. */
export function getUndoRequestDeadline(appointment: Appointment): Date {
  return addSeconds(getUndoDeadline(appointment), UNDO_NETWORK_ALLOWANCE_SECONDS);
}
