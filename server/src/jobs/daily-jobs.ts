import type { Context } from '../dependencies.js';
import { deleteExpiredLoginCodes } from '../modules/auth/service.js';
import { deleteExpiredSessions } from '../modules/auth/sessions.js';
import { deleteExpiredRateLimits } from '../modules/rate-limits/service.js';
import { refreshScores } from '../modules/ratings/score.js';
import { deleteExpiredInvites } from '../modules/sharing/invites.js';
import { extendRecurrenceRules } from '../modules/slots/recurrence-rules.js';

/** Each job is idempotent and catches up on the days that it missed. */
export const dailyJobs: Record<string, (context: Context) => Promise<void>> = {
  extend_recurrence_rules: extendRecurrenceRules,
  refresh_scores: refreshScores,
  delete_expired_login_codes: deleteExpiredLoginCodes,
  delete_expired_sessions: deleteExpiredSessions,
  delete_expired_invites: deleteExpiredInvites,
  delete_expired_rate_limits: deleteExpiredRateLimits,
};
