import { and, eq, or } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { deleteUnauthorizedAlerts } from '../alerts/removal.js';
import { findDoctor } from '../doctors/service.js';
import { lockUser, lockUsers } from '../users/lock.js';
import { isActiveGrant } from './access.js';
import { getGrant } from './grant-queries.js';
import { grants, type Scope } from './tables.js';

// Every change locks the owner, as an upload does. An upload therefore either sees the change, or
// commits its alerts before the change deletes them.

/** Replaces the pair's active grant, keeping its id. The caller must have locked both users. */
export async function saveGrant(tx: Transaction, values: typeof grants.$inferInsert) {
  const grant = await tx
    .insert(grants)
    .values(values)
    .onConflictDoUpdate({
      target: [grants.owner_id, grants.grantee_id],
      targetWhere: isActiveGrant,
      set: values,
    })
    .returning()
    .then(getSingleRow);
  await deleteUnauthorizedAlerts(tx, grant);
  return grant;
}

/** `doctorId` comes from one of the caller's appointments, and is null for a deleted account. */
export function shareWithDoctor(context: UserContext, doctorId: string | null, scope: Scope) {
  const { db, now, user } = context;
  if (doctorId === null) {
    throw new ApiError('doctor_unavailable', "The doctor's account has been deleted");
  }
  return db.transaction(async (tx) => {
    await lockUsers(tx, [user.id, doctorId]);
    const doctor = await findDoctor(tx, doctorId);
    if (!doctor?.verified) {
      throw new ApiError('doctor_unavailable', `Doctor ${doctorId} is not verified`);
    }
    await saveGrant(tx, {
      owner_id: user.id,
      grantee_id: doctorId,
      grantee_role: 'doctor',
      scope,
      created_at: now,
    });
  });
}

export function changeScope({ db, user }: UserContext, grantId: string, scope: Scope) {
  return db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    const [grant] = await tx
      .update(grants)
      .set({ scope })
      .where(and(eq(grants.id, grantId), eq(grants.owner_id, user.id), isActiveGrant))
      .returning();
    if (grant === undefined) {
      throw createNotFoundError('grant', grantId);
    }
    await deleteUnauthorizedAlerts(tx, grant);
    return getGrant(tx, grantId);
  });
}

/** Succeeds without effect for a revoked grant, so that a request can be retried. */
export function revokeGrant({ db, now, user }: UserContext, grantId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const hasId = eq(grants.id, grantId);
    const isParty = or(eq(grants.owner_id, user.id), eq(grants.grantee_id, user.id));
    const [grant] = await tx.select().from(grants).where(and(hasId, isParty));
    if (grant === undefined) {
      throw createNotFoundError('grant', grantId);
    }
    await lockUser(tx, grant.owner_id);
    await tx.update(grants).set({ revoked_at: now }).where(and(hasId, isActiveGrant));
    await deleteUnauthorizedAlerts(tx, { ...grant, revoked_at: now });
  });
}
