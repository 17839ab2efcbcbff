import { and, asc, desc, eq, gt, lt, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/client.js';
import { createNotFoundError } from '../../http/errors.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import type { UserContext } from '../../http/route.js';
import { idSchema, instantInputSchema } from '../../http/schemas.js';
import { doctorSummaryColumns } from '../doctors/service.js';
import { doctorProfiles } from '../doctors/tables.js';
import { users, type User } from '../users/tables.js';
import { getUndoDeadline } from './deadlines.js';
import type { AppointmentQuery } from './schemas.js';
import { appointments } from './tables.js';

const PAGE_SIZE = 20;

const sortKeySchema = z.tuple([instantInputSchema, idSchema]);

function selectAppointments(db: Executor) {
  return db
    .select({ appointment: appointments, doctor: doctorSummaryColumns })
    .from(appointments)
    .leftJoin(doctorProfiles, eq(doctorProfiles.user_id, appointments.doctor_id))
    .leftJoin(users, eq(users.id, appointments.doctor_id));
}

type AppointmentRow = Awaited<ReturnType<typeof selectAppointments>>[number];

function serializeAppointment({ appointment, doctor }: AppointmentRow) {
  return { ...appointment, doctor, undoable_until: getUndoDeadline(appointment) };
}

function buildParticipantCondition(user: User) {
  return eq(user.role === 'doctor' ? appointments.doctor_id : appointments.patient_id, user.id);
}

export async function getAppointment({ db, user }: UserContext, appointmentId: string) {
  const [row] = await selectAppointments(db).where(
    and(eq(appointments.id, appointmentId), buildParticipantCondition(user)),
  );
  if (row === undefined) {
    throw createNotFoundError('appointment', appointmentId);
  }
  return serializeAppointment(row);
}

/** Upcoming appointments are listed earliest first, and all others latest first. */
export async function listAppointments({ db, now, user }: UserContext, query: AppointmentQuery) {
  const { id, status, starts_at, ends_at } = appointments;
  const isUpcoming = sql`(${status} = 'booked' and ${ends_at} > ${now})`;
  const { periodCondition, sortBy, isAfter } =
    query.period === 'upcoming'
      ? { periodCondition: isUpcoming, sortBy: asc, isAfter: gt }
      : { periodCondition: not(isUpcoming), sortBy: desc, isAfter: lt };
  const cursorCondition = query.cursor
    ? isAfter(sql`(${starts_at}, ${id})`, decodeCursor(query.cursor, sortKeySchema))
    : undefined;

  const rows = await selectAppointments(db)
    .where(and(buildParticipantCondition(user), periodCondition, cursorCondition))
    .orderBy(sortBy(starts_at), sortBy(id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows.map(serializeAppointment), PAGE_SIZE, (item) => [item.starts_at, item.id]);
}
