import { and, eq, inArray } from 'drizzle-orm';
import type { UserContext } from '../../http/route.js';
import { buildUpcomingCondition } from '../appointments/queries.js';
import { appointments, type Appointment } from '../appointments/tables.js';
import type { User } from '../users/tables.js';
import { authorizeGrantee, getScopeKinds, serializeAccess } from './access.js';
import type { Grant } from './tables.js';

/** Returns only the appointments whose doctor is the caller. */
export async function listUpcomingAppointments(context: UserContext, patientIds: string[]) {
  const { db, now, user } = context;
  if (user.role !== 'doctor') {
    return [];
  }
  return db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.doctor_id, user.id),
        inArray(appointments.patient_id, patientIds),
        buildUpcomingCondition(now),
      ),
    )
    .orderBy(appointments.starts_at);
}

export function serializeSharedPatient(patient: User, grant: Grant, upcoming: Appointment[]) {
  const { id, name, birth_year, sex, conditions } = patient;
  return {
    id,
    name,
    birth_year,
    sex,
    ...serializeAccess(grant, conditions),
    kinds: getScopeKinds(grant.scope),
    upcoming_appointments: upcoming.filter((appointment) => appointment.patient_id === id),
  };
}

export async function getSharedPatient(context: UserContext, patientId: string) {
  const { patient, grant } = await authorizeGrantee(context, patientId);
  const upcoming = await listUpcomingAppointments(context, [patientId]);
  return serializeSharedPatient(patient, grant, upcoming);
}
