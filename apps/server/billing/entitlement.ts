import type { EntitlementResponse } from '@hardhat-ready/api-contract';
import type { Purchase } from '../db/schema';

/** Returns the end of access in epoch milliseconds. */
function getAccessEnd(purchase: Purchase): number {
  return purchase.expiresAt?.getTime() ?? Number.MAX_SAFE_INTEGER;
}

export function grantsAccess(purchase: Purchase): boolean {
  return ['active', 'cancelled'].includes(purchase.status) && getAccessEnd(purchase) > Date.now();
}

export function isRenewing(purchase: Purchase): boolean {
  return purchase.planId !== 'lifetime' && purchase.status === 'active';
}

/** Returns the purchase that grants access for longest, or else the one that lapsed last. */
export function selectCurrentPurchase(purchases: Purchase[]): Purchase | undefined {
  const paidPurchases = purchases
    .filter(({ status }) => status !== 'pending' && status !== 'refunded')
    .sort((first, second) => getAccessEnd(second) - getAccessEnd(first));
  return paidPurchases.find(grantsAccess) ?? paidPurchases[0];
}

export function getEntitlementStatus(purchase: Purchase): EntitlementResponse['status'] {
  if (!grantsAccess(purchase)) return 'expired';
  return purchase.status === 'cancelled' ? 'cancelledActive' : 'active';
}

export function deriveEntitlement(userId: string, purchases: Purchase[]): EntitlementResponse {
  const purchase = selectCurrentPurchase(purchases);
  if (!purchase) return { userId, plan: 'none', status: 'expired', expiresAt: null };
  return {
    userId,
    plan: purchase.planId,
    status: getEntitlementStatus(purchase),
    expiresAt: purchase.expiresAt?.toISOString() ?? null,
  };
}
