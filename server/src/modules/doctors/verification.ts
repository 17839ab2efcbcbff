import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { createNotFoundError } from '../../http/errors.js';
import { users } from '../users/tables.js';
import { doctorProfiles } from './tables.js';

export function listDoctorAccounts(db: Executor, filter: { unverified?: boolean }) {
  return db
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      specialty: doctorProfiles.specialty,
      clinic_name: doctorProfiles.clinic_name,
      verified: doctorProfiles.verified,
    })
    .from(doctorProfiles)
    .innerJoin(users, eq(users.id, doctorProfiles.user_id))
    .where(filter.unverified ? eq(doctorProfiles.verified, false) : undefined)
    .orderBy(users.created_at);
}

export async function verifyDoctor(db: Executor, doctorId: string): Promise<void> {
  const { rowCount } = await db
    .update(doctorProfiles)
    .set({ verified: true })
    .where(eq(doctorProfiles.user_id, doctorId));
  if (rowCount === 0) {
    throw createNotFoundError('doctor', doctorId);
  }
}
