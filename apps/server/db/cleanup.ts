import { lt } from 'drizzle-orm';
import type { Database } from './client';
import {
  authorizationCodes,
  managementLinks,
  passwordResets,
  rateLimits,
  sessions,
} from './schema';

/** Reclaims space only: an expired row is refused whether or not it has been deleted. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  const now = new Date();
  for (const table of [authorizationCodes, managementLinks, passwordResets, sessions]) {
    await database.delete(table).where(lt(table.expiresAt, now));
  }
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
