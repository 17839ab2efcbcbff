import { ApiError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { enqueueJobs } from '../../jobs/queue.js';
import { releaseSlot, reserveSlot } from '../slots/reservation.js';
import type { Slot } from '../slots/tables.js';
import { lockUser } from '../users/lock.js';
import { assertBookingLimits, listBookedAppointments } from './booking-limits.js';
import { buildReminderJobs } from './jobs.js';
import { lockOwnAppointment } from './lock.js';
import { notifyParticipant } from './notifications.js';
import { updateAppointment } from './queries.js';
import { assertCancellableByPatient } from './status-changes.js';
import type { Appointment } from './tables.js';

function assertSameDoctor(appointment: Appointment, slot: Slot): void {
  if (slot.doctor_id !== appointment.doctor_id) {
    throw new ApiError(
      'slot_doctor_mismatch',
      `Slot ${slot.id} does not belong to doctor ${appointment.doctor_id}`,
    );
  }
}

/** Moves the appointment to another slot and keeps its id. */
export function rescheduleAppointment(
  { db, now, user }: UserContext,
  appointmentId: string,
  slotId: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    const appointment = await lockOwnAppointment(tx, user, appointmentId);
    const isRetry = appointment.status === 'booked' && appointment.slot_id === slotId;
    if (isRetry) {
      return;
    }
    assertCancellableByPatient(appointment, now);

    const slot = await reserveSlot(tx, slotId, now);
    assertSameDoctor(appointment, slot);
    const booked = await listBookedAppointments(tx, user.id, now);
    const otherAppointments = booked.filter(({ id }) => id !== appointmentId);
    assertBookingLimits(otherAppointments, slot, now);

    const movedAppointment = await updateAppointment(tx, appointmentId, {
      slot_id: slot.id,
      starts_at: slot.starts_at,
      ends_at: slot.ends_at,
      time_zone: slot.time_zone,
      reminded_until: now,
    });
    await releaseSlot(tx, appointment.slot_id, 'free');
    await enqueueJobs(tx, buildReminderJobs(movedAppointment));
    await notifyParticipant(tx, movedAppointment, {
      type: 'appointment_rescheduled',
      recipient: 'doctor',
      previous_starts_at: appointment.starts_at,
      created_at: now,
    });
  });
}
