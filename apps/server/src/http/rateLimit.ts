import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {ServerContext} from '../context';

export interface RateLimit {
  /** Counts one use of key. Returns false when key is over the limit. */
  tryConsume(key: string): Promise<boolean>;
  /** Reverses one tryConsume. */
  refund(key: string): Promise<void>;
}

/** Creates a fixed-window limit that every server instance shares through PostgreSQL. */
export function createRateLimit(
  {pool}: ServerContext,
  options: {name: string; limit: number; windowSeconds: number},
): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limit',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: options.name,
    points: options.limit,
    duration: options.windowSeconds,
  });
  return {
    async tryConsume(key) {
      try {
        await limiter.consume(key);
        return true;
      } catch (error) {
        if (error instanceof RateLimiterRes) {
          return false;
        }
        throw error;
      }
    },
    async refund(key) {
      await limiter.reward(key);
    },
  };
}
