import { t } from 'i18next';
import type { Invite, Scope } from '../../services/schema.generated';
import { getLocalDate } from '../localTime';
import { formatDate, formatTime } from './dates';

/** Returns text such as "glucose only". */
export function formatScope(scope: Scope): string {
  return t(`sharing.scopes.${scope}.short`);
}

/** Returns text such as "For a relative · glucose only". */
export function formatInviteSummary({ grantee_role, scope }: Invite): string {
  return t(`sharing.invite.summary.${grantee_role}`, { scope: formatScope(scope) });
}

/** The date is absolute, because the recipient may read the message on another day. */
export function formatInviteMessage({ code, expires_at }: Invite): string {
  const date = formatDate(getLocalDate(expires_at), 'long');
  return t('sharing.invite.message', { code, date, time: formatTime(expires_at) });
}
