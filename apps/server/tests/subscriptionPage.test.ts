import { API_PATHS, managementLinkResponseSchema } from '@hardhat-ready/api-contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { managementLinks } from '../db/schema';
import { startTestServer } from '../dev/testServer';
import { buildUrl, FORM_PATHS, PAGE_PATHS, type Query } from '../http/pages';
import { createAccount, type Account } from './support/accounts';
import { buyPlan, getEntitlement, makeRenewalOverdue, RETURN_URI } from './support/billing';
import {
  describeRefusal,
  getCookieHeader,
  getRedirectParameter,
  postForm,
  postJson,
} from './support/http';

const server = await startTestServer();
afterAll(server.stop);

let account: Account;
let purchaseId: string;
beforeEach(async () => {
  server.paymentProvider.isUnavailable = false;
  account = await createAccount(server);
  purchaseId = await buyPlan(server, account, 'monthly');
});

function requestLink(returnUri = RETURN_URI) {
  return postJson(server, API_PATHS.managementLinks, account.accessToken, {
    returnUri,
    theme: 'dark',
  });
}

async function createLink() {
  return managementLinkResponseSchema.parse(await (await requestLink()).json()).url;
}

function openLink(url: string) {
  return fetch(url, { redirect: 'manual' });
}

async function getPageCookie() {
  return getCookieHeader(await openLink(await createLink()));
}

function submitChange(change: string, cookie: string) {
  return postForm(server, FORM_PATHS.subscription, { change }, { Cookie: cookie });
}

async function readPage(query: Query = {}) {
  const response = await fetch(server.url + buildUrl(PAGE_PATHS.subscription, query), {
    headers: { Cookie: await getPageCookie() },
  });
  return response.text();
}

test('shows the price of the subscription', async () => {
  expect(await readPage()).toContain('£3.99 a month');
});

test('says that a change is being confirmed until its event arrives', async () => {
  expect(await readPage({ requested: 'cancel' })).toContain('We’re confirming your change.');
});

test('confirms no change for an unknown requested parameter', async () => {
  expect(await readPage({ requested: 'other' })).not.toContain('Subscription resumed.');
});

test('posts its theme, for the error page that follows an expired cookie', async () => {
  expect(await readPage()).toContain('action="/forms/subscription?theme=dark"');
});

test('cancels the subscription and keeps the paid period', async () => {
  const { expiresAt } = await getEntitlement(server, account);
  await submitChange('cancel', await getPageCookie());
  expect(await getEntitlement(server, account)).toMatchObject({
    status: 'cancelledActive',
    expiresAt,
  });
});

test('resumes a cancelled subscription', async () => {
  const cookie = await getPageCookie();
  await submitChange('cancel', cookie);
  await submitChange('resume', cookie);
  expect(await getEntitlement(server, account)).toMatchObject({ status: 'active' });
});

test('stays cancelled when the cancellation is posted twice', async () => {
  const cookie = await getPageCookie();
  await submitChange('cancel', cookie);
  await submitChange('cancel', cookie);
  expect(await getEntitlement(server, account)).toMatchObject({ status: 'cancelledActive' });
});

test('reports a provider failure on the page', async () => {
  server.paymentProvider.isUnavailable = true;
  expect(getRedirectParameter(await submitChange('cancel', await getPageCookie()), 'error')).toBe(
    'unavailable',
  );
});

test('refuses a used link', async () => {
  const url = await createLink();
  await openLink(url);
  expect(getRedirectParameter(await openLink(url), 'error')).toBe('invalidLink');
});

test('refuses an expired link', async () => {
  const url = await createLink();
  await server.database.update(managementLinks).set({ expiresAt: new Date(0) });
  expect(getRedirectParameter(await openLink(url), 'error')).toBe('invalidLink');
});

test('refuses a change without the cookie', async () => {
  expect(getRedirectParameter(await submitChange('cancel', ''), 'error')).toBe('invalidLink');
});

test('refuses a change after the session has ended', async () => {
  const cookie = await getPageCookie();
  await postForm(server, API_PATHS.revoke, { token: account.refreshToken });
  expect(getRedirectParameter(await submitChange('cancel', cookie), 'error')).toBe('invalidLink');
});

test('refuses an unlisted returnUri', async () => {
  expect(await describeRefusal(await requestLink('https://other.example.test/'))).toBe(
    '400 invalid_request',
  );
});

describe('with an overdue renewal', () => {
  beforeEach(() => makeRenewalOverdue(server, purchaseId));

  test('says that Premium is paused', async () => {
    expect(await readPage()).toContain('Premium is paused');
  });

  test('cancels the subscription at the provider', async () => {
    await submitChange('cancel', await getPageCookie());
    expect(server.paymentProvider.purchases.get(purchaseId)?.status).toBe('cancelled');
  });

  test('confirms a cancellation', async () => {
    await submitChange('cancel', await getPageCookie());
    expect(await readPage({ requested: 'cancel' })).toContain('Subscription cancelled');
  });
});
