import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@nabura/domain/time';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { IRateLimiterOptions, RateLimiterAbstract } from 'rate-limiter-flexible';

import type { Config } from '../config';
import { ApiError } from '../errors';
import { computeKeyedHash } from './hashing';

/** A `count` function counts one use and throws `rate_limited` past the limit. */
export interface RateLimiters {
  countCodeRequest: (email: string, ipAddress: string) => Promise<void>;
  /** Takes back a request whose mail was not sent. The IP address keeps its count. */
  refundCodeRequest: (email: string) => Promise<void>;
  countWrite: (userId: string) => Promise<void>;
}

const CODE_LIMIT_PER_IP = { keyPrefix: 'ip', points: 200, duration: HOUR_MS / SECOND_MS };
const CODE_BURST_LIMIT = { keyPrefix: 'burst', points: 5, duration: (15 * MINUTE_MS) / SECOND_MS };
const CODE_DAILY_LIMIT = { keyPrefix: 'daily', points: 20, duration: DAY_MS / SECOND_MS };
const WRITE_LIMIT = { keyPrefix: 'write', points: 600, duration: MINUTE_MS / SECOND_MS };

/**
 * A process counts a user's writes in memory and adds them to the shared count in batches. Most
 * writes then cost no query, and several processes together admit less than one batch each too many.
 */
export const WRITE_BATCH_SIZE = 20;

export function createPostgresLimiter(pool: Pool, options: IRateLimiterOptions) {
  return new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  });
}

async function consumePoint(limiter: RateLimiterAbstract, key: string, subject: string) {
  try {
    return await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new ApiError(
      'rate_limited',
      `The limit is ${limiter.points} ${subject} in ${limiter.duration} seconds`,
      { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS) },
    );
  }
}

/** `createSharedLimiter` returns a limiter whose counts every server process sees. */
export function createRateLimiters(
  config: Config,
  createSharedLimiter: (options: IRateLimiterOptions) => RateLimiterAbstract,
): RateLimiters {
  const ipLimiter = createSharedLimiter(CODE_LIMIT_PER_IP);
  const burstLimiter = createSharedLimiter(CODE_BURST_LIMIT);
  const dailyLimiter = createSharedLimiter(CODE_DAILY_LIMIT);
  const sharedWriteLimiter = createSharedLimiter(WRITE_LIMIT);
  const localWriteLimiter = new RateLimiterMemory(WRITE_LIMIT);

  const hashKey = (value: string) => computeKeyedHash(config, 'rate-limit', value);

  return {
    async countCodeRequest(email, ipAddress) {
      await consumePoint(ipLimiter, hashKey(ipAddress), 'codes per IP address');
      await consumePoint(burstLimiter, hashKey(email), 'codes per e-mail address');
      await consumePoint(dailyLimiter, hashKey(email), 'codes per e-mail address');
    },

    async refundCodeRequest(email) {
      await burstLimiter.reward(hashKey(email));
      await dailyLimiter.reward(hashKey(email));
    },

    async countWrite(userId) {
      const localUsage = await consumePoint(localWriteLimiter, userId, 'writes per user');
      if (localUsage.consumedPoints % WRITE_BATCH_SIZE !== 0) {
        return;
      }

      const sharedUsage = await sharedWriteLimiter.penalty(hashKey(userId), WRITE_BATCH_SIZE);
      // A duration of 0 would block forever.
      if (sharedUsage.remainingPoints === 0 && sharedUsage.msBeforeNext > 0) {
        await localWriteLimiter.block(userId, sharedUsage.msBeforeNext / SECOND_MS);
      }
    },
  };
}
