import { randomUUID } from 'node:crypto';
import type {
  CheckoutRequest,
  CheckoutResponse,
  CheckoutStatusResponse,
  PlanId,
} from '@hardhat-ready/api-contract';
import { consumeAttempt } from '../auth/rateLimits';
import type { SessionUser } from '../auth/sessions';
import { purchases } from '../db/schema';
import { ApiError } from '../http/apiError';
import { getServices } from '../runtime/services';
import { grantsAccess, selectCurrentPurchase } from './entitlement';
import { getPlan } from './plans';
import { assertProviderConfigured, requestPaymentPage } from './provider';
import { findPurchase, listPurchases } from './purchases';
import { assertListedReturnUri } from './returnUri';

async function assertCanBuy(userId: string, planId: PlanId): Promise<void> {
  const current = selectCurrentPurchase(await listPurchases(userId));
  if (!current || !grantsAccess(current)) return;
  if (current.planId === 'lifetime') {
    throw new ApiError('lifetime_owned', 'The user already owns the lifetime plan');
  }
  if (planId !== 'lifetime') {
    throw new ApiError('already_subscribed', `The user's ${current.planId} plan has time left`);
  }
}

export async function createCheckout(
  { userId, email }: SessionUser,
  { planId, returnUri, theme }: CheckoutRequest,
): Promise<CheckoutResponse> {
  assertListedReturnUri(returnUri);
  assertProviderConfigured();
  await assertCanBuy(userId, planId);
  if (!(await consumeAttempt('checkoutByUser', userId))) {
    throw new ApiError('rate_limited', 'Too many checkouts; retry later');
  }

  const { database } = getServices();
  const { priceMinor, currency } = getPlan(planId);
  const purchaseId = randomUUID();
  const order = { userId, planId, priceMinor, currency };
  await database.insert(purchases).values({ id: purchaseId, ...order });
  const url = await requestPaymentPage({
    type: 'checkout',
    purchaseId,
    ...order,
    email,
    returnUri,
    theme,
  });

  // An earlier payment's event may have arrived during the provider call.
  await assertCanBuy(userId, planId);
  return { checkoutId: purchaseId, url };
}

export async function getCheckoutStatus(
  userId: string,
  checkoutId: string,
): Promise<CheckoutStatusResponse> {
  const purchase = await findPurchase(checkoutId);
  if (purchase?.userId !== userId) throw new ApiError('not_found', 'The user has no such checkout');
  return { checkoutId, status: purchase.status === 'pending' ? 'pending' : 'confirmed' };
}
