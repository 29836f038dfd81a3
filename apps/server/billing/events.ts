import { and, eq, lt } from 'drizzle-orm';
import { purchases, type Purchase } from '../db/schema';
import { ApiError } from '../http/apiError';
import { parseJsonBody, readBody } from '../http/body';
import { getServices } from '../runtime/services';
import { grantsAccess, selectCurrentPurchase } from './entitlement';
import { hasValidSignature, purchaseEventSchema, type PurchaseEvent } from './protocol';
import { getProviderConfig } from './provider';
import { cancelRenewals, findPurchase, listPurchases } from './purchases';

export async function readSignedEvent(request: Request): Promise<PurchaseEvent> {
  const body = await readBody(request);
  if (!hasValidSignature(getProviderConfig().secret, body, Object.fromEntries(request.headers))) {
    throw new ApiError('unauthorized', 'The event signature is missing, invalid or too old');
  }
  return parseJsonBody(body, purchaseEventSchema);
}

async function assertMatchesCheckout(event: PurchaseEvent): Promise<void> {
  const purchase = await findPurchase(event.purchaseId);
  if (!purchase) throw new ApiError('not_found', `No checkout has the id ${event.purchaseId}`);
  const isOtherUser = purchase.userId !== null && purchase.userId !== event.userId;
  if (isOtherUser || purchase.planId !== event.planId) {
    throw new ApiError('invalid_event', `userId or planId differs from checkout ${purchase.id}`);
  }
}

/** Lists purchases that must not renew: their owner is deleted or has a longer entitlement. */
async function listRedundantPurchases(purchaseId: string): Promise<Purchase[]> {
  const purchase = await findPurchase(purchaseId);
  if (!purchase) return [];
  if (purchase.userId === null) return [purchase];

  const userPurchases = await listPurchases(purchase.userId);
  const current = selectCurrentPurchase(userPurchases);
  return current && grantsAccess(current)
    ? userPurchases.filter(({ id }) => id !== current.id)
    : [];
}

export async function applyPurchaseEvent(event: PurchaseEvent): Promise<void> {
  const { database } = getServices();
  await assertMatchesCheckout(event);
  await database
    .update(purchases)
    .set({
      status: event.status,
      sequence: event.sequence,
      expiresAt: event.expiresAt === null ? null : new Date(event.expiresAt),
    })
    .where(and(eq(purchases.id, event.purchaseId), lt(purchases.sequence, event.sequence)));

  // Runs for a repeated event too: a failure here returns 502, and the redelivery retries it.
  await cancelRenewals(await listRedundantPurchases(event.purchaseId));
}
