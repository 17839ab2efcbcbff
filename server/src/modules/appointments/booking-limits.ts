import { areIntervalsOverlapping } from 'date-fns';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { defineStatement } from '../../db/statements.js';
import { ApiError } from '../../http/errors.js';
import { getLocalDate } from '../../utils/local-time.js';
import type { ReservedSlot } from '../slots/reservation.js';
import { appointments, type Appointment } from './tables.js';

const MAX_FUTURE_APPOINTMENTS = 3;

const listBookedStatement = defineStatement((db) =>
  db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.patient_id, sql.placeholder('patientId')),
        eq(appointments.status, 'booked'),
        gt(appointments.ends_at, sql.placeholder('now')),
      ),
    )
    .prepare('list_booked_appointments'),
);

/** Includes an appointment in progress, since it can still overlap a slot. */
export function listBookedAppointments(tx: Transaction, patientId: string, now: Date) {
  return listBookedStatement.execute(tx, { patientId, now });
}

export function assertBookingLimits(booked: Appointment[], slot: ReservedSlot, now: Date): void {
  const futureCount = booked.filter((appointment) => appointment.starts_at > now).length;
  if (futureCount >= MAX_FUTURE_APPOINTMENTS) {
    throw new ApiError(
      'appointment_limit_reached',
      `The patient already has ${MAX_FUTURE_APPOINTMENTS} future appointments`,
    );
  }

  const slotDate = getLocalDate(slot.starts_at, slot.time_zone);
  const isSameDoctorAndDay = (appointment: Appointment) =>
    appointment.doctor_id === slot.doctor_id &&
    getLocalDate(appointment.starts_at, slot.time_zone) === slotDate;
  if (booked.some(isSameDoctorAndDay)) {
    throw new ApiError(
      'appointment_same_day',
      `The patient already has an appointment with doctor ${slot.doctor_id} on ${slotDate}`,
    );
  }

  const conflict = booked.find((appointment) =>
    areIntervalsOverlapping(
      { start: appointment.starts_at, end: appointment.ends_at },
      { start: slot.starts_at, end: slot.ends_at },
    ),
  );
  if (conflict !== undefined) {
    throw new ApiError(
      'appointment_overlap',
      `Slot ${slot.id} overlaps appointment ${conflict.id}`,
    );
  }
}
