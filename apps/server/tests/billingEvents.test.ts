import { randomUUID } from 'node:crypto';
import { API_PATHS } from '@hardhat-ready/api-contract';
import { Webhook } from 'standardwebhooks';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import type { PurchaseEvent } from '../billing/protocol';
import { generateSecrets } from '../dev/secrets';
import { startTestServer } from '../dev/testServer';
import { createAccount, type Account } from './support/accounts';
import {
  buyPlan,
  FUTURE_TIME,
  getEntitlement,
  openCheckout,
  PAST_TIME,
  sendEvent,
} from './support/billing';
import { describeRefusal } from './support/http';

const server = await startTestServer();
afterAll(server.stop);

let account: Account;
let event: PurchaseEvent;
beforeEach(async () => {
  account = await createAccount(server);
  const { checkoutId } = await openCheckout(server, account, 'monthly');
  event = {
    purchaseId: checkoutId,
    userId: account.userId,
    planId: 'monthly',
    sequence: 1,
    status: 'active',
    expiresAt: FUTURE_TIME,
  };
});

function postEvent(body: PurchaseEvent, headers: Record<string, string>) {
  return fetch(server.url + API_PATHS.billingEvents, {
    method: 'POST',
    body: JSON.stringify(body),
    headers,
  });
}

function signEvent(body: PurchaseEvent, sentAt: Date) {
  return {
    'webhook-id': 'message-1',
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(server.secrets.PAYMENT_PROVIDER_SECRET).sign(
      'message-1',
      sentAt,
      JSON.stringify(body),
    ),
  };
}

describe('refusal', () => {
  test('refuses an unsigned event', async () => {
    expect(await describeRefusal(await postEvent(event, {}))).toBe('401 unauthorized');
  });

  test('grants nothing for an unsigned event', async () => {
    await postEvent(event, {});
    expect(await getEntitlement(server, account)).toMatchObject({ plan: 'none' });
  });

  test('refuses an event signed with another secret', async () => {
    const response = await sendEvent(server, event, generateSecrets().PAYMENT_PROVIDER_SECRET);
    expect(await describeRefusal(response)).toBe('401 unauthorized');
  });

  test('refuses a body changed after signing', async () => {
    const response = await postEvent({ ...event, sequence: 2 }, signEvent(event, new Date()));
    expect(await describeRefusal(response)).toBe('401 unauthorized');
  });

  test('refuses a signature made an hour ago', async () => {
    const response = await postEvent(event, signEvent(event, new Date(Date.now() - 3_600_000)));
    expect(await describeRefusal(response)).toBe('401 unauthorized');
  });

  test("refuses an event for another user's checkout", async () => {
    const { userId } = await createAccount(server);
    expect(await describeRefusal(await sendEvent(server, { ...event, userId }))).toBe(
      '422 invalid_event',
    );
  });

  test("refuses a plan that is not the checkout's", async () => {
    const response = await sendEvent(server, { ...event, planId: 'lifetime', expiresAt: null });
    expect(await describeRefusal(response)).toBe('422 invalid_event');
  });

  test('refuses an unknown purchaseId', async () => {
    expect(
      await describeRefusal(await sendEvent(server, { ...event, purchaseId: randomUUID() })),
    ).toBe('404 not_found');
  });

  test('refuses a subscription with no expiresAt', async () => {
    expect(await describeRefusal(await sendEvent(server, { ...event, expiresAt: null }))).toBe(
      '400 invalid_request',
    );
  });
});

describe('entitlement', () => {
  test.each([
    ['active', FUTURE_TIME, { plan: 'monthly', status: 'active', expiresAt: FUTURE_TIME }],
    ['cancelled', FUTURE_TIME, { plan: 'monthly', status: 'cancelledActive' }],
    ['active', PAST_TIME, { plan: 'monthly', status: 'expired', expiresAt: PAST_TIME }],
    ['cancelled', PAST_TIME, { plan: 'monthly', status: 'expired' }],
    ['expired', FUTURE_TIME, { plan: 'monthly', status: 'expired' }],
    ['refunded', FUTURE_TIME, { plan: 'none', status: 'expired', expiresAt: null }],
  ] as const)('follows status %s with expiresAt %s', async (status, expiresAt, expected) => {
    await sendEvent(server, { ...event, status, expiresAt });
    expect(await getEntitlement(server, account)).toMatchObject(expected);
  });

  test('is extended by a renewal', async () => {
    await sendEvent(server, { ...event, expiresAt: PAST_TIME });
    await sendEvent(server, { ...event, sequence: 2 });
    expect(await getEntitlement(server, account)).toMatchObject({
      status: 'active',
      expiresAt: FUTURE_TIME,
    });
  });

  test('ignores an event that arrives after a later one', async () => {
    await sendEvent(server, { ...event, sequence: 2, status: 'refunded' });
    await sendEvent(server, event);
    expect(await getEntitlement(server, account)).toMatchObject({ plan: 'none' });
  });

  test('is removed when a lifetime purchase is refunded', async () => {
    await server.paymentProvider.refundPurchase(await buyPlan(server, account, 'lifetime'));
    expect(await getEntitlement(server, account)).toMatchObject({ plan: 'none' });
  });
});

test('acknowledges a repeated event', async () => {
  await sendEvent(server, event);
  expect((await sendEvent(server, event)).status).toBe(204);
});
