import { eq, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryRunner } from '../db/client';
import { purchases, sessions, type Purchase } from '../db/schema';
import { getServices } from '../runtime/services';
import { isRenewing } from './entitlement';
import { requestRenewalChange } from './provider';

export async function findPurchase(purchaseId: string): Promise<Purchase | undefined> {
  if (!z.uuid().safeParse(purchaseId).success) return undefined;
  const { database } = getServices();
  const [purchase] = await database.select().from(purchases).where(eq(purchases.id, purchaseId));
  return purchase;
}

export async function listPurchases(userId: string): Promise<Purchase[]> {
  const { database } = getServices();
  return database.select().from(purchases).where(eq(purchases.userId, userId));
}

/** Checks the session and reads its user's purchases in one query. */
export function buildSessionPurchasesQuery(
  runner: QueryRunner,
  sessionId: string,
): SQLWrapper & PromiseLike<{ userId: string; purchase: Purchase | null }[]> {
  return runner
    .select({ userId: sessions.userId, purchase: purchases })
    .from(sessions)
    .leftJoin(purchases, eq(purchases.userId, sessions.userId))
    .where(eq(sessions.id, sessionId));
}

/** Returns undefined if the session has ended. */
export async function findSessionPurchases(
  sessionId: string,
): Promise<{ userId: string; purchases: Purchase[] } | undefined> {
  const rows = await buildSessionPurchasesQuery(getServices().database, sessionId);
  const [firstRow] = rows;
  if (!firstRow) return undefined;
  return { userId: firstRow.userId, purchases: rows.flatMap((row) => row.purchase ?? []) };
}

/** Asks the provider to cancel each renewing subscription among `candidates`. */
export async function cancelRenewals(candidates: Purchase[]): Promise<void> {
  for (const subscription of candidates.filter(isRenewing)) {
    await requestRenewalChange('cancel', subscription.id);
  }
}
