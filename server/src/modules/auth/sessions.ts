import { subDays, subHours } from 'date-fns';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { defineStatement } from '../../db/statements.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { generateToken, hashSecret } from '../../utils/secrets.js';
import { users, type User } from '../users/tables.js';
import { sessions } from './tables.js';

const MAX_IDLE_DAYS = 90;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(db: Executor, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await db
    .insert(sessions)
    .values({ token_hash: hashSecret(token), user_id: userId, last_used_at: now });
  return token;
}

const findSessionStatement = defineStatement((db) =>
  db
    .select({ user: users, lastUsedAt: sessions.last_used_at })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.user_id))
    .where(
      and(
        eq(sessions.token_hash, sql.placeholder('tokenHash')),
        gt(sessions.last_used_at, sql.placeholder('usedAfter')),
      ),
    )
    .prepare('find_session'),
);

export async function authenticateToken({ db, now }: Context, token: string): Promise<User> {
  const tokenHash = hashSecret(token);
  const usedAfter = subDays(now, MAX_IDLE_DAYS);
  const [session] = await findSessionStatement.execute(db, { tokenHash, usedAfter });
  if (session === undefined) {
    throw new ApiError('unauthenticated', 'The bearer token is unknown or expired');
  }
  // Updating at most hourly keeps a write off nearly every request.
  if (session.lastUsedAt < subHours(now, 1)) {
    await db.update(sessions).set({ last_used_at: now }).where(eq(sessions.token_hash, tokenHash));
  }
  return session.user;
}

export async function lockSession(tx: Transaction, token: string) {
  const [session] = await tx
    .select()
    .from(sessions)
    .where(eq(sessions.token_hash, hashSecret(token)))
    .for('no key update');
  if (session === undefined) {
    throw new ApiError('unauthenticated', 'The session of the bearer token has been deleted');
  }
  return session;
}

export async function deleteSession(db: Executor, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.token_hash, hashSecret(token)));
}

export async function deleteExpiredSessions({ db, now }: Context): Promise<void> {
  await db.delete(sessions).where(lte(sessions.last_used_at, subDays(now, MAX_IDLE_DAYS)));
}
