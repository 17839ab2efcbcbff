import { and, eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import type { UserContext } from '../../http/route.js';
import { buildParticipantCondition, buildUpcomingCondition } from '../appointments/queries.js';
import { applyCancellation } from '../appointments/status-changes.js';
import { appointments } from '../appointments/tables.js';
import { loginCodes } from '../auth/tables.js';
import { findAndLockDoctor, lockDoctors } from '../doctors/service.js';
import { isActiveGrant } from '../sharing/access.js';
import { grants } from '../sharing/tables.js';
import { slots } from '../slots/tables.js';
import { lockUsers } from './lock.js';
import { users, type User } from './tables.js';

/** Foreign keys delete the user's own rows, and detach the appointments and ratings that remain. */
export function deleteAccount({ db, now, user }: UserContext): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUserAndGrantOwners(tx, user.id);
    if (user.role === 'doctor') {
      await deleteSchedule(tx, user.id);
    } else {
      await lockDoctorsOfPatient(tx, user.id);
    }
    await cancelUpcomingAppointments(tx, user, now);
    await clearCancelReasons(tx, user);
    await tx.delete(loginCodes).where(eq(loginCodes.email, user.email));
    await tx.delete(users).where(eq(users.id, user.id));
  });
}

/** Without the owners' locks, an upload could fail while inserting an alert for this user. */
async function lockUserAndGrantOwners(tx: Transaction, userId: string): Promise<void> {
  const owners = await tx
    .select({ id: grants.owner_id })
    .from(grants)
    .where(and(eq(grants.grantee_id, userId), isActiveGrant));
  await lockUsers(tx, [userId, ...owners.map((owner) => owner.id)]);
}

/** Booking skips the profile lock. Deleting the slots awaits running bookings and stops new ones. */
async function deleteSchedule(tx: Transaction, doctorId: string): Promise<void> {
  await findAndLockDoctor(tx, doctorId);
  await tx.delete(slots).where(eq(slots.doctor_id, doctorId));
}

async function lockDoctorsOfPatient(tx: Transaction, patientId: string): Promise<void> {
  const doctorIds = tx
    .select({ id: appointments.doctor_id })
    .from(appointments)
    .where(eq(appointments.patient_id, patientId));
  await lockDoctors(tx, doctorIds);
}

async function cancelUpcomingAppointments(tx: Transaction, user: User, now: Date): Promise<void> {
  const upcomingAppointments = await tx
    .select()
    .from(appointments)
    .where(and(buildParticipantCondition(user), buildUpcomingCondition(now)));
  for (const appointment of upcomingAppointments) {
    const cancelledBy = appointment.doctor_id === user.id ? 'doctor' : 'patient';
    await applyCancellation(tx, appointment, { cancelledBy, now });
  }
}

/** The doctor's free text can name either participant. */
async function clearCancelReasons(tx: Transaction, user: User): Promise<void> {
  await tx
    .update(appointments)
    .set({ cancel_reason: null })
    .where(and(buildParticipantCondition(user), isNotNull(appointments.cancel_reason)));
}
