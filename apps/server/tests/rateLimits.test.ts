import { afterAll, expect, test } from 'vitest';
import { rateLimits } from '../db/schema';
import { startTestServer } from '../dev/testServer';
import { FORM_PATHS } from '../http/pages';
import { createAccount, generateEmail, submitSignIn } from './support/accounts';
import { requestCheckout } from './support/billing';
import { describeRefusal, getRedirectParameter, postForm, type Target } from './support/http';

const server = await startTestServer();
afterAll(server.stop);

function repeatRequest(count: number, sendRequest: (index: number) => Promise<Response>) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

function requestResetFrom(target: Target, forwardedFor: string) {
  return postForm(
    target,
    FORM_PATHS.forgotPassword,
    { email: generateEmail() },
    { 'X-Forwarded-For': forwardedFor },
  );
}

test('refuses the correct password after 10 wrong ones', async () => {
  const { email } = await createAccount(server);
  await repeatRequest(10, () => submitSignIn(server, email, 'wrong password'));
  expect(getRedirectParameter(await submitSignIn(server, email), 'error')).toBe('rateLimited');
});

test('allows sign-in again after the window ends', async () => {
  const { email } = await createAccount(server);
  await repeatRequest(10, () => submitSignIn(server, email, 'wrong password'));
  await server.database.update(rateLimits).set({ expire: 1 });
  expect(getRedirectParameter(await submitSignIn(server, email), 'code')).not.toBeNull();
});

test('refuses a fourth reset request for one email', async () => {
  const email = generateEmail();
  const requestReset = () => postForm(server, FORM_PATHS.forgotPassword, { email });
  await repeatRequest(3, requestReset);
  expect(getRedirectParameter(await requestReset(), 'error')).toBe('rateLimited');
});

test('limits by the address that the trusted proxy appended', async () => {
  const instance = await server.startInstance({ TRUSTED_PROXY_COUNT: '1' });
  await repeatRequest(100, (index) => requestResetFrom(instance, `198.51.100.${index}, 192.0.2.1`));
  const response = await requestResetFrom(instance, '198.51.100.200, 192.0.2.1');
  expect(getRedirectParameter(response, 'error')).toBe('rateLimited');
});

test('ignores X-Forwarded-For when TRUSTED_PROXY_COUNT is 0', async () => {
  await repeatRequest(100, () => requestResetFrom(server, '192.0.2.2'));
  expect(getRedirectParameter(await requestResetFrom(server, '192.0.2.2'), 'error')).toBeNull();
});

test("refuses a user's 21st checkout", async () => {
  const account = await createAccount(server);
  await repeatRequest(20, () => requestCheckout(server, account, 'monthly'));
  expect(await describeRefusal(await requestCheckout(server, account, 'monthly'))).toBe(
    '429 rate_limited',
  );
});
