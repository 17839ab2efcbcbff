import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import type { Context } from '../../dependencies.js';
import { hashSecret } from '../../utils/secrets.js';
import { lockSession } from '../auth/sessions.js';
import { sessions } from '../auth/tables.js';
import type { PushTokenInput } from './schemas.js';
import { pushTokens } from './tables.js';

/** Replaces the session's device token, and detaches that token from any other session. */
export function savePushToken({ db }: Context, sessionToken: string, input: PushTokenInput) {
  return db.transaction(async (tx) => {
    const { token_hash } = await lockSession(tx, sessionToken);
    await tx
      .delete(pushTokens)
      .where(and(eq(pushTokens.session_token_hash, token_hash), ne(pushTokens.token, input.token)));
    const values = { ...input, session_token_hash: token_hash };
    await tx
      .insert(pushTokens)
      .values(values)
      .onConflictDoUpdate({ target: pushTokens.token, set: values });
  });
}

export function listPushTokens(db: Executor, userId: string) {
  return db
    .select(getTableColumns(pushTokens))
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.token_hash, pushTokens.session_token_hash))
    .where(eq(sessions.user_id, userId));
}

export async function deletePushToken(db: Executor, pushTokenId: string): Promise<void> {
  await db.delete(pushTokens).where(eq(pushTokens.id, pushTokenId));
}

export async function isPushEnabled({ db, pushSenders }: Context, sessionToken: string) {
  const [pushToken] = await db
    .select({ platform: pushTokens.platform })
    .from(pushTokens)
    .where(eq(pushTokens.session_token_hash, hashSecret(sessionToken)));
  return pushToken !== undefined && pushSenders[pushToken.platform] !== undefined;
}
