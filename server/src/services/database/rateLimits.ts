import { ApiError } from '@alcove/shared/contract/errors';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../../models/rateLimits';
import type { Database } from './database';

interface RateLimitOptions {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export function createRateLimiter(
  database: Database,
  { name, maxCount, windowSeconds }: RateLimitOptions,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
}

/** Counts one use of `key`. Throws a 429 with `errorCode` when the limit is exceeded. */
export async function consumeRateLimit(
  limiter: RateLimiterPostgres,
  key: string,
  errorCode = 'rate_limited',
): Promise<RateLimiterRes> {
  try {
    return await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
    throw new ApiError(429, errorCode, `rate limit ${limiter.keyPrefix} exceeded`, {
      retryAfterSeconds,
      retryAfterMinutes: Math.ceil(retryAfterSeconds / 60),
    });
  }
}
