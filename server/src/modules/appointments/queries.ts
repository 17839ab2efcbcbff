import { and, asc, desc, eq, gt, lt, lte, not, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor, Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { defineStatement } from '../../db/statements.js';
import { createNotFoundError } from '../../http/errors.js';
import { buildCursorCondition, createPage } from '../../http/pagination.js';
import type { UserContext } from '../../http/route.js';
import { doctorSummaryColumns } from '../doctors/service.js';
import { doctorProfiles } from '../doctors/tables.js';
import { addEditDeadline, buildRatableCondition, getRatingDeadline } from '../ratings/deadlines.js';
import { ratings } from '../ratings/tables.js';
import { addSharing, isAppointmentGrant } from '../sharing/appointment-sharing.js';
import { grants } from '../sharing/tables.js';
import { users, type User } from '../users/tables.js';
import { getCancellationDeadline, getUndoDeadline } from './deadlines.js';
import type { AppointmentQuery } from './schemas.js';
import { appointments, type Appointment } from './tables.js';

const PAGE_SIZE = 20;

export const patients = alias(users, 'patients');

/** What a doctor sees of a patient without a grant. */
export const patientSummaryColumns = {
  id: patients.id,
  name: patients.name,
  birth_year: patients.birth_year,
  sex: patients.sex,
};

function selectAppointments(db: Executor) {
  return db
    .select({
      appointment: appointments,
      doctor: doctorSummaryColumns,
      patient: patientSummaryColumns,
      rating: ratings,
      grant: grants,
      conditions: patients.conditions,
    })
    .from(appointments)
    .leftJoin(doctorProfiles, eq(doctorProfiles.user_id, appointments.doctor_id))
    .leftJoin(users, eq(users.id, appointments.doctor_id))
    .leftJoin(patients, eq(patients.id, appointments.patient_id))
    .leftJoin(ratings, eq(ratings.appointment_id, appointments.id))
    .leftJoin(grants, isAppointmentGrant);
}

type AppointmentRow = Awaited<ReturnType<typeof selectAppointments>>[number];

function serializeAppointment({ now, user }: UserContext, row: AppointmentRow) {
  const { appointment, doctor, patient, rating } = row;
  const isPatient = appointment.patient_id === user.id;
  return {
    ...appointment,
    doctor,
    patient,
    undoable_until: getUndoDeadline(appointment),
    cancellable_until:
      appointment.status === 'booked' ? getCancellationDeadline(appointment) : null,
    // Either field would tell the doctor which appointment a review belongs to.
    ratable_until: isPatient ? getRatingDeadline(appointment, now) : null,
    rating: isPatient && rating ? addEditDeadline(rating) : null,
  };
}

async function serializeAppointments(context: UserContext, rows: AppointmentRow[]) {
  const rowsWithSharing = await addSharing(context, rows);
  return rowsWithSharing.map((row) => ({
    ...serializeAppointment(context, row),
    sharing: row.sharing,
  }));
}

export function buildUpcomingCondition(now: Date) {
  return sql`(${appointments.status} = 'booked' and ${appointments.ends_at} > ${now})`;
}

export function buildParticipantCondition(user: User) {
  return eq(user.role === 'doctor' ? appointments.doctor_id : appointments.patient_id, user.id);
}

function buildPeriodCondition({ now, user }: UserContext, period: AppointmentQuery['period']) {
  const { status, ends_at, patient_id } = appointments;
  const isUpcoming = buildUpcomingCondition(now);
  switch (period) {
    case 'upcoming':
      return isUpcoming;
    case 'past':
      return not(isUpcoming);
    case 'awaiting_confirmation':
      return and(eq(status, 'booked'), lte(ends_at, now));
    case 'ratable':
      return and(eq(patient_id, user.id), buildRatableCondition(now));
  }
}

const findOwnAppointmentStatement = defineStatement((db) => {
  const userId = sql.placeholder('userId');
  const isParticipant = or(eq(appointments.patient_id, userId), eq(appointments.doctor_id, userId));
  return selectAppointments(db)
    .where(and(eq(appointments.id, sql.placeholder('appointmentId')), isParticipant))
    .prepare('find_own_appointment');
});

export async function getAppointment(context: UserContext, appointmentId: string) {
  const { db, user } = context;
  const rows = await findOwnAppointmentStatement.execute(db, { appointmentId, userId: user.id });
  if (rows.length === 0) {
    throw createNotFoundError('appointment', appointmentId);
  }
  return getSingleRow(await serializeAppointments(context, rows));
}

/** Upcoming appointments are listed earliest first, and all others latest first. */
export async function listAppointments(context: UserContext, { period, cursor }: AppointmentQuery) {
  const { id, starts_at } = appointments;
  const { sortBy, isAfter } =
    period === 'upcoming' ? { sortBy: asc, isAfter: gt } : { sortBy: desc, isAfter: lt };
  const cursorCondition = buildCursorCondition([starts_at, id], cursor, isAfter);
  const periodCondition = buildPeriodCondition(context, period);

  const rows = await selectAppointments(context.db)
    .where(and(buildParticipantCondition(context.user), periodCondition, cursorCondition))
    .orderBy(sortBy(starts_at), sortBy(id))
    .limit(PAGE_SIZE + 1);
  const items = await serializeAppointments(context, rows);
  return createPage(items, PAGE_SIZE, (item) => [item.starts_at, item.id]);
}

export function updateAppointment(
  tx: Transaction,
  appointmentId: string,
  changes: Partial<Appointment>,
): Promise<Appointment> {
  return tx
    .update(appointments)
    .set(changes)
    .where(eq(appointments.id, appointmentId))
    .returning()
    .then(getSingleRow);
}
