import { eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { defineStatement } from '../../db/statements.js';
import { createNotFoundError } from '../../http/errors.js';
import { users, type User } from './tables.js';

const lockUserStatement = defineStatement((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/**
 * Serializes the transactions of one user and returns the current row. NO KEY UPDATE does not block
 * inserts that reference the user.
 */
export async function lockUser(tx: Transaction, userId: string): Promise<User> {
  const [user] = await lockUserStatement.execute(tx, { userId });
  if (user === undefined) {
    throw createNotFoundError('user', userId);
  }
  return user;
}

/** Takes the lock of `lockUser` on each user that exists, in id order to prevent deadlocks. */
export async function lockUsers(tx: Transaction, userIds: string[]): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}
