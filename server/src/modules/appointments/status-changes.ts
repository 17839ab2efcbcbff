import type { Transaction } from '../../db/client.js';
import { ApiError, createInputError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { recalculateScores } from '../ratings/score.js';
import { releaseSlot } from '../slots/reservation.js';
import type { Role } from '../users/tables.js';
import { getCancellationDeadline } from './deadlines.js';
import { lockOwnAppointment } from './lock.js';
import { notifyParticipant } from './notifications.js';
import { updateAppointment } from './queries.js';
import type { Appointment } from './tables.js';

// Each change succeeds without effect when it is repeated, so a request can be retried.

const CANCELLATION_EFFECTS = {
  patient: { status: 'cancelled_patient', slotStatus: 'free', recipient: 'doctor' },
  doctor: { status: 'cancelled_doctor', slotStatus: 'blocked', recipient: 'patient' },
} as const;

interface Cancellation {
  cancelledBy: Role;
  reason?: string;
  now: Date;
}

function assertBooked({ id, status }: Appointment): void {
  if (status !== 'booked') {
    throw new ApiError(
      'appointment_not_booked',
      `Expected status booked for appointment ${id}, found ${status}`,
    );
  }
}

export function assertCancellableByPatient(appointment: Appointment, now: Date): void {
  assertBooked(appointment);
  const deadline = getCancellationDeadline(appointment);
  if (now > deadline) {
    throw new ApiError(
      'cancellation_expired',
      `cancellable_until ${deadline.toISOString()} has passed`,
    );
  }
}

/** The caller must hold the lock on the doctor's profile. */
export async function applyCancellation(
  tx: Transaction,
  appointment: Appointment,
  { cancelledBy, reason, now }: Cancellation,
): Promise<void> {
  const { status, slotStatus, recipient } = CANCELLATION_EFFECTS[cancelledBy];
  await updateAppointment(tx, appointment.id, { status, cancel_reason: reason });
  await releaseSlot(tx, appointment.slot_id, slotStatus);
  await notifyParticipant(tx, appointment, {
    type: 'appointment_cancelled',
    recipient,
    created_at: now,
  });
}

export function cancelAsPatient({ db, now, user }: UserContext, appointmentId: string) {
  return db.transaction(async (tx) => {
    const appointment = await lockOwnAppointment(tx, user, appointmentId);
    if (appointment.status === 'cancelled_patient') {
      return;
    }
    assertCancellableByPatient(appointment, now);
    await applyCancellation(tx, appointment, { cancelledBy: 'patient', now });
  });
}

export function cancelAsDoctor(
  { db, now, user }: UserContext,
  appointmentId: string,
  reason: string | undefined,
) {
  return db.transaction(async (tx) => {
    const appointment = await lockOwnAppointment(tx, user, appointmentId);
    if (appointment.status === 'cancelled_doctor') {
      return;
    }
    assertBooked(appointment);
    if (!reason) {
      throw createInputError({ cancel_reason: 'Tell the patient why you are cancelling' });
    }
    await applyCancellation(tx, appointment, { cancelledBy: 'doctor', reason, now });
  });
}

export function recordOutcome(
  { db, now, user }: UserContext,
  appointmentId: string,
  status: 'completed' | 'no_show',
) {
  return db.transaction(async (tx) => {
    const appointment = await lockOwnAppointment(tx, user, appointmentId);
    if (appointment.status === status) {
      return;
    }
    assertBooked(appointment);
    if (now < appointment.starts_at) {
      throw new ApiError(
        'appointment_not_started',
        `starts_at ${appointment.starts_at.toISOString()} is in the future`,
      );
    }
    const completedAt = status === 'completed' ? now : null;
    await updateAppointment(tx, appointmentId, { status, completed_at: completedAt });
    await recalculateScores(tx, [user.id], now);
  });
}
