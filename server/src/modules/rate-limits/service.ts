import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../db/client.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { hashSecret } from '../../utils/secrets.js';
import { rateLimits } from './tables.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

function createLimiter(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

/** Counts one request for `key`, and throws `rate_limited` above `limit.maxCount`. */
export async function consumeRateLimit(db: Database, limit: RateLimit, key: string): Promise<void> {
  try {
    await createLimiter(db, limit).consume(hashSecret(key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) {
      throw error;
    }
    throw new ApiError(
      'rate_limited',
      `Rate limit ${limit.name} allows ${limit.maxCount} in ${limit.windowSeconds} s`,
      { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) },
    );
  }
}

/** Reverts one `consumeRateLimit` for `key`. */
export async function refundRateLimit(db: Database, limit: RateLimit, key: string): Promise<void> {
  await createLimiter(db, limit).reward(hashSecret(key));
}

/**
 * Runs `attempt` and counts it against `limit` only when it throws. The count is taken first and
 * refunded on success, so concurrent attempts cannot exceed the limit.
 */
export async function limitFailedAttempts<Result>(
  db: Database,
  limit: RateLimit,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(db, limit, key);
  const result = await attempt();
  await refundRateLimit(db, limit, key);
  return result;
}

export async function deleteExpiredRateLimits({ db, now }: Context): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
