import {
  API_PATHS,
  checkoutResponseSchema,
  entitlementResponseSchema,
  type PlanId,
} from '@hardhat-ready/api-contract';
import { postSignedMessage, type PurchaseEvent } from '../../billing/protocol';
import type { TestServer } from '../../dev/testServer';
import type { Account } from './accounts';
import { postJson, requestWithToken, type Target } from './http';

export const RETURN_URI = 'hardhatready://billing';
export const PAST_TIME = '2020-01-01T00:00:00.000Z';
export const FUTURE_TIME = '2099-01-01T00:00:00.000Z';

export function requestCheckout(
  server: Target,
  account: Account,
  planId: string,
  returnUri = RETURN_URI,
) {
  return postJson(server, API_PATHS.checkouts, account.accessToken, { planId, returnUri });
}

export async function openCheckout(server: Target, account: Account, planId: PlanId) {
  return checkoutResponseSchema.parse(
    await (await requestCheckout(server, account, planId)).json(),
  );
}

export function submitPaymentPage(url: string, action: string) {
  return fetch(url, { method: 'POST', body: new URLSearchParams({ action }), redirect: 'manual' });
}

/** Pays on the stand-in's page and returns the purchase's id. */
export async function buyPlan(server: Target, account: Account, planId: PlanId) {
  const { checkoutId, url } = await openCheckout(server, account, planId);
  await submitPaymentPage(url, 'pay');
  return checkoutId;
}

/** Moves the end of the paid period into the past and leaves the subscription renewing. */
export function makeRenewalOverdue({ paymentProvider }: TestServer, purchaseId: string) {
  const purchase = paymentProvider.purchases.get(purchaseId)!;
  paymentProvider.purchases.set(purchaseId, {
    ...purchase,
    sequence: purchase.sequence + 1,
    expiresAt: PAST_TIME,
  });
  return paymentProvider.deliverEvent(purchaseId);
}

export async function getEntitlement(server: Target, account: Account) {
  const response = await requestWithToken(server, API_PATHS.entitlement, account.accessToken);
  return entitlementResponseSchema.parse(await response.json());
}

export function sendEvent(
  server: TestServer,
  event: PurchaseEvent,
  secret = server.secrets.PAYMENT_PROVIDER_SECRET,
) {
  return postSignedMessage(server.url + API_PATHS.billingEvents, secret, event);
}
