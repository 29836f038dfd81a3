import { afterAll, expect, test } from 'vitest';
import { migrateDatabase } from '../db/migrate';
import { createTemporaryDatabase } from '../dev/databases';
import { MIGRATIONS_DIRECTORY } from '../dev/paths';
import { startTestServer } from '../dev/testServer';
import {
  createAccount,
  exchangeCode,
  readTokens,
  requestCode,
  requestRefresh,
  submitSignIn,
} from './support/accounts';
import { buyPlan, getEntitlement } from './support/billing';
import { getRedirectParameter } from './support/http';
import { createTranslationPack, findManifestEntry, uploadPack } from './support/packs';

const first = await startTestServer();
afterAll(first.stop);
const second = { ...first, ...(await first.startInstance()) };

async function sendToBoth(sendRequest: (instance: typeof first) => Promise<Response>) {
  const responses = await Promise.all([first, second, first, second].map(sendRequest));
  return responses.map(({ status }) => status).sort();
}

test('one of several concurrent exchanges of a code succeeds', async () => {
  const code = await requestCode(first);
  expect(await sendToBoth((instance) => exchangeCode(instance, code))).toEqual([
    200, 400, 400, 400,
  ]);
});

test('a token rotated on one instance is refused by the other', async () => {
  const { refreshToken } = await createAccount(first);
  const successor = await readTokens(await requestRefresh(first, refreshToken));
  await requestRefresh(first, successor.refreshToken);
  expect((await requestRefresh(second, refreshToken)).status).toBe(400);
});

test('an event delivered to one instance shows at once on the other', async () => {
  const account = await createAccount(first);
  await getEntitlement(second, account);
  await buyPlan(first, account, 'yearly');
  expect(await getEntitlement(second, account)).toMatchObject({ plan: 'yearly' });
});

test('failed sign-ins on one instance count on the other', async () => {
  const { email } = await createAccount(first);
  await Promise.all(Array.from({ length: 10 }, () => submitSignIn(first, email, 'wrong password')));
  expect(getRedirectParameter(await submitSignIn(second, email), 'error')).toBe('rateLimited');
});

test("a pack published on one instance reaches the other's manifest", async () => {
  await findManifestEntry(second, 'ro');
  await uploadPack(first, createTranslationPack('ro'));
  await expect.poll(() => findManifestEntry(second, 'ro')).toMatchObject({ version: 1 });
});

test('one of several concurrent uploads of a version succeeds', async () => {
  expect(await sendToBoth((instance) => uploadPack(instance, createTranslationPack('pl')))).toEqual(
    [201, 409, 409, 409],
  );
});

test('concurrent migrations of an empty database all succeed', async ({ onTestFinished }) => {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const migrations = Array.from({ length: 4 }, () => migrateDatabase(url, MIGRATIONS_DIRECTORY));
  await expect(Promise.all(migrations)).resolves.toHaveLength(4);
});
