import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { generateToken, hashSecret } from '../../utils/secrets.js';
import {
  consumeRateLimit,
  limitFailedAttempts,
  refundRateLimit,
  type RateLimit,
} from '../rate-limits/service.js';
import { findOrCreateUser, getAccount } from '../users/service.js';
import { createLoginMail } from './login-mail.js';
import type { Credentials } from './schemas.js';
import { createSession } from './sessions.js';
import { loginCodes } from './tables.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const EMAIL_LIMIT: RateLimit = { name: 'login_email', maxCount: 5, windowSeconds: 15 * 60 };
const IP_LIMIT: RateLimit = { name: 'login_ip', maxCount: 100, windowSeconds: 15 * 60 };
const WRONG_CODE_LIMIT: RateLimit = { name: 'login_code', maxCount: 20, windowSeconds: 24 * 3600 };

export async function requestLogin(context: Context, email: string, ipAddress: string) {
  const { db, now, mailer, publicUrl } = context;
  await consumeRateLimit(db, IP_LIMIT, ipAddress);
  await consumeRateLimit(db, EMAIL_LIMIT, email);

  const code = randomInt(1_000_000).toString().padStart(6, '0');
  const linkToken = generateToken();
  const values = {
    email,
    code_hash: hashSecret(code),
    link_token_hash: hashSecret(linkToken),
    attempt_count: 0,
    expires_at: addMinutes(now, CODE_LIFETIME_MINUTES),
  };
  await db
    .insert(loginCodes)
    .values(values)
    .onConflictDoUpdate({ target: loginCodes.email, set: values });

  const linkUrl = `${publicUrl}/auth/link?token=${linkToken}`;
  const mail = createLoginMail({ email, code, linkUrl, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  try {
    await mailer.sendMail(mail);
  } catch (cause) {
    // Retries during an outage must not lock the address out once the SMTP server is back.
    await refundRateLimit(db, EMAIL_LIMIT, email);
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail', { cause });
  }
}

export async function verifyLogin(context: Context, credentials: Credentials) {
  const email =
    'link_token' in credentials
      ? await redeemLink(context, credentials.link_token)
      : await redeemCode(context, credentials.email, credentials.code);
  const user = await findOrCreateUser(context, email);
  const token = await createSession(context.db, user.id, context.now);
  return { token, user: await getAccount({ ...context, user }, token) };
}

async function redeemLink(context: Context, linkToken: string): Promise<string> {
  const email = await consumeLogin(context, eq(loginCodes.link_token_hash, hashSecret(linkToken)));
  if (email === undefined) {
    throw new ApiError('invalid_login_link', 'link_token is unknown, used or expired');
  }
  return email;
}

function redeemCode(context: Context, email: string, code: string): Promise<string> {
  return limitFailedAttempts(context.db, WRONG_CODE_LIMIT, email, async () => {
    const hasEmail = eq(loginCodes.email, email);
    // Counting before comparing limits concurrent attempts too.
    const { rowCount } = await context.db
      .update(loginCodes)
      .set({ attempt_count: sql`${loginCodes.attempt_count} + 1` })
      .where(and(hasEmail, lt(loginCodes.attempt_count, MAX_ATTEMPTS_PER_CODE)));
    const hasCode = and(hasEmail, eq(loginCodes.code_hash, hashSecret(code)));
    if (rowCount === 0 || (await consumeLogin(context, hasCode)) === undefined) {
      throw new ApiError('invalid_login_code', 'code is incorrect, used or expired');
    }
    return email;
  });
}

/** Deletes the unexpired row that meets `condition` and returns its address, if there is one. */
async function consumeLogin({ db, now }: Context, condition: SQL | undefined) {
  const [login] = await db
    .delete(loginCodes)
    .where(and(condition, gt(loginCodes.expires_at, now)))
    .returning({ email: loginCodes.email });
  return login?.email;
}

export async function deleteExpiredLoginCodes({ db, now }: Context): Promise<void> {
  await db.delete(loginCodes).where(lte(loginCodes.expires_at, now));
}
