import lookUpTimeZone from '@photostructure/tz-lookup';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { createInputError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { TIME_ZONE_MESSAGE } from '../../http/schemas.js';
import { createIndexKeys } from '../../utils/search-keys.js';
import { regenerateSlots } from '../slots/recurrence-rules.js';
import { lockUser } from '../users/lock.js';
import type { DoctorProfileInput } from './schemas.js';
import { findDoctor, getVisibleDoctor } from './service.js';
import { doctorProfiles } from './tables.js';

/**
 * Returns PostgreSQL's spelling of `timeZone`. Intl accepts names that PostgreSQL lacks, and storing
 * one would fail every search that reads the profile.
 */
async function resolveTimeZone(db: Executor, timeZone: string): Promise<string> {
  const [match] = await db
    .select({ name: sql<string>`name` })
    .from(sql`pg_timezone_names`)
    .where(sql`lower(name) = lower(${timeZone})`);
  if (match === undefined) {
    throw createInputError({ time_zone: TIME_ZONE_MESSAGE });
  }
  return match.name;
}

export async function saveDoctorProfile(context: UserContext, input: DoctorProfileInput) {
  const timeZone = input.time_zone ?? lookUpTimeZone(input.lat, input.lng);
  const profile = { ...input, time_zone: await resolveTimeZone(context.db, timeZone) };
  await context.db.transaction(async (tx) => {
    const user = await lockUser(tx, context.user.id);
    const previousProfile = await findDoctor(tx, user.id);
    // The upsert takes the same row lock as lockDoctor.
    await tx
      .insert(doctorProfiles)
      .values({ ...profile, user_id: user.id, search_keys: createIndexKeys(user.name) })
      .onConflictDoUpdate({
        target: doctorProfiles.user_id,
        set: {
          ...profile,
          // The operator verified the previous specialty only.
          verified: sql`${doctorProfiles.verified} and ${doctorProfiles.specialty} = ${input.specialty}`,
        },
      });
    if (previousProfile?.time_zone !== profile.time_zone) {
      await regenerateSlots(tx, user.id, profile.time_zone, context.now);
    }
  });
  return getVisibleDoctor(context, context.user.id);
}
