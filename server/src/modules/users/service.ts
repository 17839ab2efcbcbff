import { eq } from 'drizzle-orm';
import { getSingleRow } from '../../db/rows.js';
import type { Context } from '../../dependencies.js';
import { ApiError, createInputError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { findDoctor, renameDoctor } from '../doctors/service.js';
import { isPushEnabled } from '../notifications/push-tokens.js';
import { formatAuthorName } from '../ratings/author-name.js';
import { lockUser } from './lock.js';
import { BIRTH_YEAR_MESSAGE, type UserChanges } from './schemas.js';
import { users, type User } from './tables.js';

export function findOrCreateUser({ db, now }: Context, email: string): Promise<User> {
  return db
    .insert(users)
    .values({ email, created_at: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()
    .then(getSingleRow);
}

export async function getAccount(context: UserContext, sessionToken: string) {
  const { db, user } = context;
  const doctor = user.role === 'doctor' ? await findDoctor(db, user.id) : undefined;
  return {
    ...user,
    doctor_profile: doctor ?? null,
    push_enabled: await isPushEnabled(context, sessionToken),
    review_author_name: formatAuthorName(user.name),
  };
}

export function updateAccount(context: UserContext, changes: UserChanges): Promise<User> {
  return context.db.transaction(async (tx) => {
    const currentUser = await lockUser(tx, context.user.id);
    assertValidChanges(currentUser, changes, context.now);
    const name = changes.name ?? currentUser.name;
    if (currentUser.role === 'doctor' && name !== currentUser.name) {
      await renameDoctor(tx, currentUser.id, name);
    }
    return tx
      .update(users)
      .set({ ...changes, name })
      .where(eq(users.id, currentUser.id))
      .returning()
      .then(getSingleRow);
  });
}

function assertValidChanges(user: User, changes: UserChanges, now: Date): void {
  const { role, name, birth_year } = { ...user, ...changes };
  if (user.role !== null && role !== user.role) {
    throw new ApiError('role_already_set', `role is ${user.role} and cannot change to ${role}`);
  }
  if (role !== null && name === '') {
    throw createInputError({ name: 'Enter your name' });
  }
  if (birth_year !== null && birth_year > now.getUTCFullYear()) {
    throw createInputError({ birth_year: BIRTH_YEAR_MESSAGE });
  }
}
