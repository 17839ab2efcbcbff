import { randomInt } from 'node:crypto';
import { addHours, subDays } from 'date-fns';
import { and, desc, eq, gt, isNull, lte } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import type { Context } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { lockUser } from '../users/lock.js';
import type { InviteInput } from './schemas.js';
import { invites, type Invite } from './tables.js';

/** Omits 0, O, 1 and I, which are easily confused. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;
const LIFETIME_HOURS = 48;
const MAX_OPEN_INVITES = 20;
/** For this long, an expired code is reported as expired rather than unknown. */
const RETENTION_DAYS = 30;

function generateCode(): string {
  const pickCharacter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

function buildOpenCondition({ now, user }: UserContext) {
  return and(eq(invites.owner_id, user.id), isNull(invites.used_by), gt(invites.expires_at, now));
}

/** Retries when the generated code already exists. */
async function insertInvite(
  tx: Transaction,
  values: Omit<typeof invites.$inferInsert, 'code'>,
): Promise<Invite> {
  const [invite] = await tx
    .insert(invites)
    .values({ ...values, code: generateCode() })
    .onConflictDoNothing({ target: invites.code })
    .returning();
  return invite ?? insertInvite(tx, values);
}

export function createInvite(context: UserContext, input: InviteInput): Promise<Invite> {
  const { db, now, user } = context;
  return db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    if ((await tx.$count(invites, buildOpenCondition(context))) >= MAX_OPEN_INVITES) {
      throw new ApiError(
        'invite_limit_reached',
        `The patient already has ${MAX_OPEN_INVITES} open invites`,
      );
    }
    const expiresAt = addHours(now, LIFETIME_HOURS);
    return insertInvite(tx, { ...input, owner_id: user.id, expires_at: expiresAt });
  });
}

export function listOpenInvites(context: UserContext): Promise<Invite[]> {
  return context.db
    .select()
    .from(invites)
    .where(buildOpenCondition(context))
    .orderBy(desc(invites.expires_at), invites.id);
}

export async function cancelInvite({ db, user }: UserContext, inviteId: string): Promise<void> {
  const isOwnInvite = and(eq(invites.id, inviteId), eq(invites.owner_id, user.id));
  const { rowCount } = await db.delete(invites).where(and(isOwnInvite, isNull(invites.used_by)));
  if (rowCount === 0) {
    throw (await db.$count(invites, isOwnInvite)) > 0
      ? new ApiError('invite_used', `Invite ${inviteId} has already been accepted`)
      : createNotFoundError('invite', inviteId);
  }
}

export async function deleteExpiredInvites({ db, now }: Context): Promise<void> {
  await db.delete(invites).where(lte(invites.expires_at, subDays(now, RETENTION_DAYS)));
}
