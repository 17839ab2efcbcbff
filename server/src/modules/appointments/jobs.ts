import { addSeconds, subHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Context } from '../../dependencies.js';
import type { Job, JobPayload } from '../../jobs/queue.js';
import { getUndoRequestDeadline } from './deadlines.js';
import { findAndLockAppointment } from './lock.js';
import { notifyParticipant } from './notifications.js';
import { updateAppointment } from './queries.js';
import { appointments, type Appointment } from './tables.js';

const REMINDER_OFFSET_HOURS = [24, 1];

function getPendingReminderTimes(appointment: Appointment): Date[] {
  return REMINDER_OFFSET_HOURS.map((hours) => subHours(appointment.starts_at, hours)).filter(
    (time) => time > (appointment.reminded_until ?? appointment.created_at),
  );
}

export function buildReminderJobs(appointment: Appointment): Job[] {
  return getPendingReminderTimes(appointment).map((time) => ({
    identifier: 'send_reminder',
    payload: { appointment_id: appointment.id },
    run_at: time,
  }));
}

/** Runs after the Undo deadline, so that an undone booking notifies nobody. */
export function buildBookingNotificationJob(appointment: Appointment): Job {
  return {
    identifier: 'notify_booking',
    payload: { appointment_id: appointment.id },
    run_at: addSeconds(getUndoRequestDeadline(appointment), 1),
  };
}

export function notifyBooking(
  { db, now }: Context,
  { appointment_id }: JobPayload<'notify_booking'>,
) {
  return db.transaction(async (tx) => {
    const appointment = await findAndLockAppointment(tx, eq(appointments.id, appointment_id));
    if (appointment?.status !== 'booked') {
      return;
    }
    await notifyParticipant(tx, appointment, {
      type: 'appointment_booked',
      recipient: 'doctor',
      created_at: now,
    });
  });
}

function isReminderDue(appointment: Appointment, now: Date): boolean {
  return (
    appointment.status === 'booked' &&
    now < appointment.starts_at &&
    getPendingReminderTimes(appointment).some((time) => time <= now)
  );
}

/**
 * The appointment's current state decides, not the job. A repeated job, a job from before a
 * cancellation or reschedule, and the second of two overdue jobs therefore send nothing.
 */
export function sendReminder(
  { db, now }: Context,
  { appointment_id }: JobPayload<'send_reminder'>,
) {
  return db.transaction(async (tx) => {
    const appointment = await findAndLockAppointment(tx, eq(appointments.id, appointment_id));
    if (appointment === undefined || !isReminderDue(appointment, now)) {
      return;
    }
    await updateAppointment(tx, appointment.id, { reminded_until: now });
    await notifyParticipant(tx, appointment, {
      type: 'appointment_reminder',
      recipient: 'patient',
      created_at: now,
    });
  });
}
