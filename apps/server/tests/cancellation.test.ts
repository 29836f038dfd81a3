import { API_PATHS } from '@hardhat-ready/api-contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../dev/testServer';
import { createAccount, deleteAccount, submitSignIn, type Account } from './support/accounts';
import {
  buyPlan,
  getEntitlement,
  makeRenewalOverdue,
  openCheckout,
  sendEvent,
} from './support/billing';
import { describeRefusal, getRedirectParameter, requestWithToken } from './support/http';

const server = await startTestServer();
afterAll(server.stop);
const provider = server.paymentProvider;

let account: Account;
beforeEach(async () => {
  provider.isUnavailable = false;
  account = await createAccount(server);
});

/** Returns the purchase's event without delivering it. */
async function chargeLifetimePlan() {
  const { checkoutId } = await openCheckout(server, account, 'lifetime');
  provider.chargeCheckout(checkoutId);
  return provider.purchases.get(checkoutId)!;
}

test('a cancel command does not restore a refunded subscription', async () => {
  const purchaseId = await buyPlan(server, account, 'monthly');
  await provider.refundPurchase(purchaseId);
  await provider.handleCommand({ type: 'cancel', purchaseId });
  expect(await getEntitlement(server, account)).toMatchObject({ plan: 'none' });
});

test('buying a plan cancels a subscription whose renewal is overdue', async () => {
  const subscriptionId = await buyPlan(server, account, 'monthly');
  await makeRenewalOverdue(server, subscriptionId);
  await buyPlan(server, account, 'yearly');
  expect(provider.purchases.get(subscriptionId)?.status).toBe('cancelled');
});

describe('buying lifetime with a subscription', () => {
  test('cancels the subscription at the provider', async () => {
    const subscriptionId = await buyPlan(server, account, 'monthly');
    await buyPlan(server, account, 'lifetime');
    expect(provider.purchases.get(subscriptionId)?.status).toBe('cancelled');
  });

  test('gives the lifetime entitlement', async () => {
    await buyPlan(server, account, 'monthly');
    await buyPlan(server, account, 'lifetime');
    expect(await getEntitlement(server, account)).toMatchObject({
      plan: 'lifetime',
      expiresAt: null,
    });
  });

  test('answers the event with 502 when the cancellation fails', async () => {
    await buyPlan(server, account, 'monthly');
    const event = await chargeLifetimePlan();
    provider.isUnavailable = true;
    expect(await describeRefusal(await sendEvent(server, event))).toBe('502 provider_failed');
  });

  test('retries a failed cancellation when the event is redelivered', async () => {
    const subscriptionId = await buyPlan(server, account, 'monthly');
    const event = await chargeLifetimePlan();
    provider.isUnavailable = true;
    await sendEvent(server, event);

    provider.isUnavailable = false;
    await sendEvent(server, event);
    expect(provider.purchases.get(subscriptionId)?.status).toBe('cancelled');
  });
});

describe('account deletion', () => {
  test('ends the access token', async () => {
    await deleteAccount(server, account);
    expect((await requestWithToken(server, API_PATHS.account, account.accessToken)).status).toBe(
      401,
    );
  });

  test('removes the login', async () => {
    await deleteAccount(server, account);
    expect(getRedirectParameter(await submitSignIn(server, account.email), 'error')).toBe(
      'wrongCredentials',
    );
  });

  test('cancels the subscription at the provider', async () => {
    const subscriptionId = await buyPlan(server, account, 'yearly');
    await deleteAccount(server, account);
    expect(provider.purchases.get(subscriptionId)?.status).toBe('cancelled');
  });

  test('answers 502 when the cancellation fails', async () => {
    await buyPlan(server, account, 'yearly');
    provider.isUnavailable = true;
    expect(await describeRefusal(await deleteAccount(server, account))).toBe('502 provider_failed');
  });

  test('keeps the account when the cancellation fails', async () => {
    await buyPlan(server, account, 'yearly');
    provider.isUnavailable = true;
    await deleteAccount(server, account);
    expect(await getEntitlement(server, account)).toMatchObject({ status: 'active' });
  });

  test('cancels a subscription whose first event arrives after the deletion', async () => {
    const { checkoutId } = await openCheckout(server, account, 'monthly');
    provider.chargeCheckout(checkoutId);
    await deleteAccount(server, account);
    await provider.deliverEvent(checkoutId);
    expect(provider.purchases.get(checkoutId)?.status).toBe('cancelled');
  });
});
