import { subMinutes } from 'date-fns';
import { and, eq, isNull, type Column } from 'drizzle-orm';
import { ApiError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { readingKindEnum, type ReadingKind } from '../readings/tables.js';
import { users } from '../users/tables.js';
import { grants, type Grant, type Scope } from './tables.js';

const LAST_VIEWED_PRECISION_MINUTES = 5;

export const isActiveGrant = isNull(grants.revoked_at);

export function buildActivePairCondition(ownerId: Column | string, granteeId: Column | string) {
  return and(eq(grants.owner_id, ownerId), eq(grants.grantee_id, granteeId), isActiveGrant);
}

export function getScopeKinds(scope: Scope): ReadingKind[] {
  return scope === 'both' ? readingKindEnum.enumValues : [scope];
}

export function serializeAccess({ id, grantee_role, scope }: Grant, conditions: string[] | null) {
  // A condition such as diabetes would reveal what a narrower scope withholds.
  return { grant_id: id, grantee_role, scope, conditions: scope === 'both' ? conditions : null };
}

/** Returns the caller's active grant and its owner. Throws 403, also for an unknown `patientId`. */
export async function authorizeGrantee({ db, user }: UserContext, patientId: string) {
  const [access] = await db
    .select({ grant: grants, patient: users })
    .from(grants)
    .innerJoin(users, eq(users.id, grants.owner_id))
    .where(buildActivePairCondition(patientId, user.id));
  if (access === undefined) {
    throw new ApiError('forbidden', `No access to the readings of patient ${patientId}`);
  }
  return access;
}

/** Skips the write while `last_viewed_at` is recent, which is the case for most requests. */
export async function recordView({ db, now }: UserContext, grant: Grant): Promise<void> {
  const { id, last_viewed_at } = grant;
  if (last_viewed_at === null || last_viewed_at <= subMinutes(now, LAST_VIEWED_PRECISION_MINUTES)) {
    await db.update(grants).set({ last_viewed_at: now }).where(eq(grants.id, id));
  }
}
