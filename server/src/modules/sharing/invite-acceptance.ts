import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { ApiError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { findDoctor } from '../doctors/service.js';
import { createNotification } from '../notifications/service.js';
import { limitFailedAttempts, type RateLimit } from '../rate-limits/service.js';
import { lockUsers } from '../users/lock.js';
import type { User } from '../users/tables.js';
import { buildActivePairCondition } from './access.js';
import { getGrant, selectGrants, type GrantWithNames } from './grant-queries.js';
import { saveGrant } from './grants.js';
import { invites, type Invite } from './tables.js';

const WRONG_CODE_LIMIT: RateLimit = { name: 'invite_code', maxCount: 10, windowSeconds: 3600 };

export function acceptInvite(context: UserContext, code: string): Promise<GrantWithNames> {
  const { db, user } = context;
  if (user.role === null) {
    throw new ApiError('profile_incomplete', 'Accepting an invite requires a role and a name');
  }
  return limitFailedAttempts(db, WRONG_CODE_LIMIT, user.id, () =>
    db.transaction((tx) => redeemCode(tx, context, code)),
  );
}

async function redeemCode(tx: Transaction, { now, user }: UserContext, code: string) {
  const invite = await lockInvite(tx, code, user.id);
  if (invite.used_by !== null) {
    return getGrantForRetry(tx, invite, user.id);
  }
  await assertAcceptable(tx, invite, user, now);

  const { owner_id, grantee_role, scope } = invite;
  await tx.update(invites).set({ used_by: user.id }).where(eq(invites.id, invite.id));
  const grant = await saveGrant(tx, {
    owner_id,
    grantee_id: user.id,
    grantee_role,
    scope,
    created_at: now,
  });
  await createNotification(tx, {
    type: 'invite_accepted',
    user_id: owner_id,
    grant_id: grant.id,
    created_at: now,
  });
  return getGrant(tx, grant.id);
}

/** Locks the invite, after its owner and the grantee. */
async function lockInvite(tx: Transaction, code: string, granteeId: string): Promise<Invite> {
  const hasCode = eq(invites.code, code);
  const owners = await tx.select({ id: invites.owner_id }).from(invites).where(hasCode);
  await lockUsers(tx, [granteeId, ...owners.map((owner) => owner.id)]);
  const [invite] = await tx.select().from(invites).where(hasCode).for('no key update');
  if (invite === undefined) {
    throw new ApiError('invalid_invite_code', 'code is unknown or its invite was cancelled');
  }
  return invite;
}

/** A retry or a double tap returns the grant of the first request, unless it has been revoked. */
async function getGrantForRetry(tx: Transaction, invite: Invite, userId: string) {
  const [grant] = await selectGrants(tx).where(buildActivePairCondition(invite.owner_id, userId));
  if (invite.used_by !== userId || grant === undefined) {
    throw new ApiError('invite_used', 'code has already been used');
  }
  return grant;
}

async function assertAcceptable(tx: Transaction, invite: Invite, user: User, now: Date) {
  if (invite.expires_at <= now) {
    throw new ApiError(
      'invite_expired',
      `expires_at ${invite.expires_at.toISOString()} has passed`,
    );
  }
  if (invite.owner_id === user.id) {
    throw new ApiError('invite_self_acceptance', 'The caller is the owner of the invite');
  }
  if (invite.grantee_role !== 'doctor') {
    return;
  }
  if (user.role !== 'doctor') {
    throw new ApiError('invite_requires_doctor', `Expected role doctor, found ${user.role}`);
  }
  const doctor = await findDoctor(tx, user.id);
  if (!doctor?.verified) {
    throw new ApiError('invite_requires_verification', `Doctor ${user.id} is not verified`);
  }
}
