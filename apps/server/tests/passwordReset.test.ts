import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { runTransaction } from '../db/client';
import { passwordResets, users } from '../db/schema';
import { startTestServer } from '../dev/testServer';
import { buildUrl, FORM_PATHS } from '../http/pages';
import {
  createAccount,
  exchangeCode,
  generateEmail,
  requestCode,
  requestRefresh,
  requestResetToken,
  submitSignIn,
} from './support/accounts';
import { describeRefusal, getRedirectParameter, postForm } from './support/http';

const NEW_PASSWORD = 'a new password';

const server = await startTestServer();
afterAll(server.stop);

function submitReset(token: string, password = NEW_PASSWORD) {
  return postForm(server, buildUrl(FORM_PATHS.resetPassword, { token }), { password });
}

async function createAccountWithResetToken() {
  const account = await createAccount(server);
  return { ...account, token: await requestResetToken(server, account.email) };
}

async function countBlockedQueries() {
  const { rowCount } = await server.database.execute(sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
  return rowCount;
}

/** Commits the change only once the request is waiting for it. */
async function sendDuringPasswordChange(email: string, sendRequest: () => Promise<Response>) {
  const { pendingResponse } = await runTransaction(server.database, async (transaction) => {
    await transaction.update(users).set({ passwordHash: 'changed' }).where(eq(users.email, email));
    const pendingResponse = sendRequest();
    await expect.poll(countBlockedQueries).toBe(1);
    return { pendingResponse };
  });
  return pendingResponse;
}

test('accepts the new password after a reset', async () => {
  const { email, token } = await createAccountWithResetToken();
  await submitReset(token);
  expect(
    getRedirectParameter(await submitSignIn(server, email, NEW_PASSWORD), 'code'),
  ).not.toBeNull();
});

test('refuses the old password after a reset', async () => {
  const { email, token } = await createAccountWithResetToken();
  await submitReset(token);
  expect(getRedirectParameter(await submitSignIn(server, email), 'error')).toBe('wrongCredentials');
});

test('refuses the old password in a sign-in that overlaps the reset', async () => {
  const { email } = await createAccount(server);
  const response = await sendDuringPasswordChange(email, () => submitSignIn(server, email));
  expect(getRedirectParameter(response, 'error')).toBe('wrongCredentials');
});

test('refuses a code exchange that overlaps the reset', async () => {
  const email = generateEmail();
  const code = await requestCode(server, email);
  const response = await sendDuringPasswordChange(email, () => exchangeCode(server, code));
  expect(await describeRefusal(response)).toBe('400 invalid_grant');
});

test('ends existing sessions', async () => {
  const { refreshToken, token } = await createAccountWithResetToken();
  await submitReset(token);
  expect(await describeRefusal(await requestRefresh(server, refreshToken))).toBe(
    '400 invalid_grant',
  );
});

test('refuses a used link', async () => {
  const { token } = await createAccountWithResetToken();
  await submitReset(token);
  expect(getRedirectParameter(await submitReset(token), 'error')).toBe('invalidLink');
});

test('refuses an expired link', async () => {
  const { token } = await createAccountWithResetToken();
  await server.database.update(passwordResets).set({ expiresAt: new Date(0) });
  expect(getRedirectParameter(await submitReset(token), 'error')).toBe('invalidLink');
});

test('refuses an earlier link after a later one was used', async () => {
  const { email, token } = await createAccountWithResetToken();
  await submitReset(await requestResetToken(server, email));
  expect(getRedirectParameter(await submitReset(token), 'error')).toBe('invalidLink');
});

test('keeps the link valid after a password that is too short', async () => {
  const { token } = await createAccountWithResetToken();
  await submitReset(token, 'short');
  expect((await submitReset(token)).headers.get('Location')).toBe('/account/password-changed');
});

test('shows the same confirmation for an unknown email', async () => {
  const response = await postForm(server, FORM_PATHS.forgotPassword, { email: generateEmail() });
  expect(response.headers.get('Location')).toBe('/account/check-email');
});
