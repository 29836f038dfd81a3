import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rateLimits } from '../db/schema';
import { getServices } from '../runtime/services';
import { hashToken } from './opaqueTokens';

const WINDOW_SECONDS = 15 * 60;

const MAX_ATTEMPTS = {
  signInByEmail: 10,
  resetByEmail: 3,
  // High enough for a classroom or site office behind one address.
  formByAddress: 100,
  checkoutByUser: 20,
} as const;

export type RateLimitName = keyof typeof MAX_ATTEMPTS;

function createLimiter(name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: getServices().database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: MAX_ATTEMPTS[name],
    duration: WINDOW_SECONDS,
  });
}

/** Counts one attempt for `key`, and returns whether it is within the limit. */
export async function consumeAttempt(name: RateLimitName, key: string): Promise<boolean> {
  const { consumedPoints } = await createLimiter(name).penalty(hashToken(key));
  return consumedPoints <= MAX_ATTEMPTS[name];
}

export async function clearAttempts(name: RateLimitName, key: string): Promise<void> {
  await createLimiter(name).delete(hashToken(key));
}
