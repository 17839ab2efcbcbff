import { eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { defineStatement } from '../../db/statements.js';
import { createNotFoundError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { createIndexKeys } from '../../utils/search-keys.js';
import { users } from '../users/tables.js';
import { doctorProfiles } from './tables.js';

/** Selects a DoctorSummary from `doctor_profiles` joined with `users`. */
export const doctorSummaryColumns = {
  id: doctorProfiles.user_id,
  // As an SQL expression, so that Drizzle returns null for the whole object after a left join.
  name: sql<string>`${users.name}`,
  specialty: doctorProfiles.specialty,
  clinic_name: doctorProfiles.clinic_name,
  address: doctorProfiles.address,
  lat: doctorProfiles.lat,
  lng: doctorProfiles.lng,
  time_zone: doctorProfiles.time_zone,
  fee: doctorProfiles.fee,
  currency: doctorProfiles.currency,
  photo_url: doctorProfiles.photo_url,
  rating_avg: doctorProfiles.rating_avg,
  rating_count: doctorProfiles.rating_count,
};

const findDoctorStatement = defineStatement((db) =>
  db
    .select({
      ...doctorSummaryColumns,
      bio: doctorProfiles.bio,
      verified: doctorProfiles.verified,
      rating_histogram: doctorProfiles.rating_histogram,
    })
    .from(doctorProfiles)
    .innerJoin(users, eq(users.id, doctorProfiles.user_id))
    .where(eq(doctorProfiles.user_id, sql.placeholder('doctorId')))
    .prepare('find_doctor'),
);

export async function findDoctor(db: Executor, doctorId: string) {
  const [doctor] = await findDoctorStatement.execute(db, { doctorId });
  return doctor;
}

/** An unverified doctor is visible only to themselves. */
export async function getVisibleDoctor({ db, user }: UserContext, doctorId: string) {
  const doctor = await findDoctor(db, doctorId);
  if (doctor === undefined || (!doctor.verified && doctor.id !== user.id)) {
    throw createNotFoundError('doctor', doctorId);
  }
  return doctor;
}

/** Serializes the transactions that change one doctor's slots, appointments or ratings. */
export async function findAndLockDoctor(tx: Transaction, doctorId: string) {
  const [doctor] = await tx
    .select({ id: doctorProfiles.user_id, time_zone: doctorProfiles.time_zone })
    .from(doctorProfiles)
    .where(eq(doctorProfiles.user_id, doctorId))
    .for('no key update');
  return doctor;
}

export async function lockDoctor(tx: Transaction, doctorId: string) {
  const doctor = await findAndLockDoctor(tx, doctorId);
  if (doctor === undefined) {
    throw createNotFoundError('doctor', doctorId);
  }
  return doctor;
}

/** Takes the lock of `lockDoctor` on each doctor that exists, in id order to prevent deadlocks. */
export async function lockDoctors(tx: Transaction, doctorIds: string[] | SQLWrapper) {
  await tx
    .select({ id: doctorProfiles.user_id })
    .from(doctorProfiles)
    .where(inArray(doctorProfiles.user_id, doctorIds))
    .orderBy(doctorProfiles.user_id)
    .for('no key update');
}

/** Clears `verified`, since the operator verified the previous name only. */
export async function renameDoctor(tx: Transaction, doctorId: string, name: string): Promise<void> {
  await tx
    .update(doctorProfiles)
    .set({ search_keys: createIndexKeys(name), verified: false })
    .where(eq(doctorProfiles.user_id, doctorId));
}
