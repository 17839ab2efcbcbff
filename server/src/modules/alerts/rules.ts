import type { Flag } from '../../reading-rules/flags.js';
import type { ReadingKind } from '../readings/tables.js';
import { getScopeKinds } from '../sharing/access.js';
import type { Grant } from '../sharing/tables.js';
import type { User } from '../users/tables.js';

export const ALERT_FLAGS: Flag[] = ['low', 'very_high'];

/** Returns the kinds of readings that `grant` entitles its grantee to be alerted about. */
export function getAlertKinds({ grantee_role, scope, revoked_at }: Grant): ReadingKind[] {
  return grantee_role === 'relative' && revoked_at === null ? getScopeKinds(scope) : [];
}

export function getEnabledAlertFlags(user: User): Flag[] {
  return ALERT_FLAGS.filter((flag) =>
    flag === 'low' ? user.notify_low_readings : user.notify_very_high_readings,
  );
}
