import { ApiError, createInputError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { recalculateScore } from '../ratings/score.js';
import { releaseSlot } from '../slots/reservation.js';
import { getCancellationDeadline } from './deadlines.js';
import { lockOwnAppointment } from './lock.js';
import { notifyParticipant } from './notifications.js';
import { updateAppointment } from './queries.js';
import type { Appointment } from './tables.js';

// Each change succeeds without effect when it is repeated, so a request can be retried.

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

export function cancelAsPatient({ db, now, user }: UserContext, appointmentId: string) {
  return db.transaction(async (tx) => {
    const appointment = await lockOwnAppointment(tx, user, appointmentId);
    if (appointment.status === 'cancelled_patient') {
      return;
    }
    assertCancellableByPatient(appointment, now);
    await updateAppointment(tx, appointmentId, { status: 'cancelled_patient' });
    await releaseSlot(tx, appointment.slot_id, 'free');
    await notifyParticipant(tx, appointment, {
      type: 'appointment_cancelled',
      recipient: 'doctor',
      created_at: now,
    });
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
    await updateAppointment(tx, appointmentId, {
      status: 'cancelled_doctor',
      cancel_reason: reason,
    });
    await releaseSlot(tx, appointment.slot_id, 'blocked');
    await notifyParticipant(tx, appointment, {
      type: 'appointment_cancelled',
      recipient: 'patient',
      created_at: now,
    });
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
    await recalculateScore(tx, user.id, now);
  });
}
