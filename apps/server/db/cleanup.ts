import { lt } from 'drizzle-orm';
import type { Database } from './client';
import {
  authorizationCodes,
  managementLinks,
  passwordResets,
  rateLimits,
  sessions,
} from './schema';

/** Reclaims space only: every read checks expiry itself. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  const now = new Date();
  for (const table of [authorizationCodes, managementLinks, passwordResets, sessions]) {
    await database.delete(table).where(lt(table.expiresAt, now));
  }
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
