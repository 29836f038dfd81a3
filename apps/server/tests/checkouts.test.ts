import { API_PATHS, getCheckoutPath } from '@hardhat-ready/api-contract';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { purchases } from '../db/schema';
import { startTestServer } from '../dev/testServer';
import { createAccount, type Account } from './support/accounts';
import {
  buyPlan,
  getEntitlement,
  openCheckout,
  requestCheckout,
  submitPaymentPage,
} from './support/billing';
import { describeRefusal, requestWithToken } from './support/http';

const server = await startTestServer();
afterAll(server.stop);

let account: Account;
beforeEach(async () => {
  server.paymentProvider.isUnavailable = false;
  account = await createAccount(server);
});

function requestCheckoutStatus(checkoutId: string, { accessToken } = account) {
  return requestWithToken(server, getCheckoutPath(checkoutId), accessToken);
}

test('lists the three plans at their default prices', async () => {
  const response = await fetch(server.url + API_PATHS.plans);
  expect(await response.json()).toEqual({
    isPurchaseAvailable: true,
    plans: [
      { id: 'monthly', priceMinor: 399, currency: 'GBP' },
      { id: 'yearly', priceMinor: 999, currency: 'GBP' },
      { id: 'lifetime', priceMinor: 1499, currency: 'GBP' },
    ],
  });
});

describe('payment', () => {
  test('gives a new account no entitlement', async () => {
    expect(await getEntitlement(server, account)).toEqual({
      userId: account.userId,
      plan: 'none',
      status: 'expired',
      expiresAt: null,
    });
  });

  test.each(['monthly', 'yearly', 'lifetime'] as const)('grants the %s plan', async (planId) => {
    await buyPlan(server, account, planId);
    expect(await getEntitlement(server, account)).toMatchObject({ plan: planId, status: 'active' });
  });

  test.each([
    ['pay', 'paid'],
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
  ])('returns to the app after "%s" with result=%s', async (action, expectedResult) => {
    const { url } = await openCheckout(server, account, 'monthly');
    const response = await submitPaymentPage(url, action);
    expect(response.headers.get('Location')).toBe(
      `hardhatready://billing?result=${expectedResult}`,
    );
  });

  test('grants nothing before the event arrives', async () => {
    server.paymentProvider.chargeCheckout(
      (await openCheckout(server, account, 'lifetime')).checkoutId,
    );
    expect(await getEntitlement(server, account)).toMatchObject({ plan: 'none' });
  });
});

describe('checkout status', () => {
  test('is pending before the event', async () => {
    const { checkoutId } = await openCheckout(server, account, 'monthly');
    expect(await (await requestCheckoutStatus(checkoutId)).json()).toEqual({
      checkoutId,
      status: 'pending',
    });
  });

  test('is confirmed after the event', async () => {
    const checkoutId = await buyPlan(server, account, 'monthly');
    expect(await (await requestCheckoutStatus(checkoutId)).json()).toEqual({
      checkoutId,
      status: 'confirmed',
    });
  });

  test("is refused for another user's checkout", async () => {
    const { checkoutId } = await openCheckout(server, account, 'monthly');
    const response = await requestCheckoutStatus(checkoutId, await createAccount(server));
    expect(await describeRefusal(response)).toBe('404 not_found');
  });

  test('is refused for a malformed id', async () => {
    expect(await describeRefusal(await requestCheckoutStatus("1' or 1"))).toBe('404 not_found');
  });
});

describe('checkout refusal', () => {
  test('refuses an unknown plan', async () => {
    expect(await describeRefusal(await requestCheckout(server, account, 'weekly'))).toBe(
      '400 invalid_request',
    );
  });

  test('refuses an unlisted returnUri', async () => {
    const response = await requestCheckout(
      server,
      account,
      'monthly',
      'https://other.example.test/',
    );
    expect(await describeRefusal(response)).toBe('400 invalid_request');
  });

  test.each(['monthly', 'lifetime'])('refuses %s to a lifetime owner', async (planId) => {
    await buyPlan(server, account, 'lifetime');
    expect(await describeRefusal(await requestCheckout(server, account, planId))).toBe(
      '409 lifetime_owned',
    );
  });

  test('refuses a second subscription', async () => {
    await buyPlan(server, account, 'monthly');
    expect(await describeRefusal(await requestCheckout(server, account, 'yearly'))).toBe(
      '409 already_subscribed',
    );
  });

  test('refuses a checkout while a payment awaits its event', async () => {
    server.paymentProvider.chargeCheckout(
      (await openCheckout(server, account, 'lifetime')).checkoutId,
    );
    expect(await describeRefusal(await requestCheckout(server, account, 'lifetime'))).toBe(
      '409 payment_pending',
    );
  });

  test('reports a provider failure', async () => {
    server.paymentProvider.isUnavailable = true;
    expect(await describeRefusal(await requestCheckout(server, account, 'monthly'))).toBe(
      '502 provider_failed',
    );
  });
});

describe('with no provider', async () => {
  const instance = await server.startInstance({ PAYMENT_PROVIDER_URL: '' });

  test('marks purchases as unavailable', async () => {
    const response = await fetch(instance.url + API_PATHS.plans);
    expect(await response.json()).toMatchObject({ isPurchaseAvailable: false });
  });

  test('refuses a checkout', async () => {
    expect(await describeRefusal(await requestCheckout(instance, account, 'monthly'))).toBe(
      '503 purchases_unavailable',
    );
  });

  test('stores no purchase for a refused checkout', async () => {
    await requestCheckout(instance, account, 'monthly');
    expect(await server.database.$count(purchases, eq(purchases.userId, account.userId))).toBe(0);
  });
});
