import { getTableName, lt } from 'drizzle-orm';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import { defineServerState, type ServerContext } from '../context';
import { rateLimits } from '../db/schema/accounts';
import { ApiError } from '../errors';
import { hashText } from './hashing';

interface RateLimitOptions {
  name: string;
  maxCount: number | ((context: ServerContext) => number);
  windowSec: number;
  /** `database` counts across processes; `memory` counts per process and costs no query. */
  store: 'database' | 'memory';
}

export interface RateLimit {
  /** Counts one use by `key`. Throws `rate_limited` past the limit. */
  consumeQuota(context: ServerContext, key: string): Promise<void>;
  /** Undoes one `consumeQuota`. */
  refundQuota(context: ServerContext, key: string): Promise<void>;
}

export function defineRateLimit({ name, maxCount, windowSec, store }: RateLimitOptions): RateLimit {
  const getLimiter = defineServerState((context): RateLimiterAbstract => {
    const options = {
      keyPrefix: name,
      duration: windowSec,
      points: typeof maxCount === 'number' ? maxCount : maxCount(context),
    };
    if (store === 'memory') return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: context.db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  });

  /** Stored keys are hashed, so that the table holds no user ID or address. */
  function encodeKey(key: string): string {
    return store === 'memory' ? key : hashText(key);
  }

  return {
    async consumeQuota(context, key) {
      const limiter = getLimiter(context);
      try {
        await limiter.consume(encodeKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const message = `rate limit ${name} exceeded: maxCount=${limiter.points} windowSec=${windowSec}`;
        throw new ApiError('rate_limited', message, Math.max(1, Math.ceil(error.msBeforeNext / 1000)));
      }
    },
    async refundQuota(context, key) {
      await getLimiter(context).reward(encodeKey(key));
    },
  };
}

export async function deleteExpiredRateLimits({ db, clock }: ServerContext): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, clock.getTime().valueOf()));
}
