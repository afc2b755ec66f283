import { ApiError } from '@alcove/shared/contract/errors';
import type { Database } from '../database/database';
import { consumeRateLimit, createRateLimiter } from '../database/rateLimits';
import { UNKNOWN_CODE_ERROR } from './pairing';

const MAX_WRONG_CODES = 5;
const LOCKOUT_SECONDS = 15 * 60;

/** Returns a wrapper that refuses a user's pairing attempts after too many wrong codes. */
export function createPairingLockout(database: Database) {
  const limiter = createRateLimiter(database, {
    name: 'pairing',
    maxCount: MAX_WRONG_CODES,
    windowSeconds: LOCKOUT_SECONDS,
  });

  return async function runAttempt<Result>(userId: string, attempt: () => Promise<Result>) {
    // Counting first and refunding later keeps concurrent guesses within the limit.
    const { remainingPoints } = await consumeRateLimit(limiter, userId, 'pairing_locked');
    try {
      const result = await attempt();
      await limiter.reward(userId);
      return result;
    } catch (error) {
      const isWrongCode = error instanceof ApiError && error.code === UNKNOWN_CODE_ERROR;
      if (!isWrongCode) await limiter.reward(userId);
      else if (remainingPoints === 0) await limiter.block(userId, LOCKOUT_SECONDS);
      throw error;
    }
  };
}
