import { API_PATHS } from '@hardhat-ready/api-contract';
import { DOWNLOAD_FAULT_PATH, TEST_LOGIN } from '@hardhat-ready/api-contract/dev';
import { afterAll, describe, expect, test } from 'vitest';
import { startDevStack } from '../dev/stack';
import { createAccount, submitSignIn } from './support/accounts';
import { buyPlan, getEntitlement } from './support/billing';
import { getRedirectParameter, readBytes } from './support/http';
import { createTranslationPack } from './support/packs';

const pack = createTranslationPack('ro');
const packBytes = Buffer.from(JSON.stringify(pack));

const stack = await startDevStack({ packs: [pack] });
afterAll(stack.stop);

function signInWithRedirect(redirectUri: string) {
  return submitSignIn(stack, TEST_LOGIN.email, TEST_LOGIN.password, { redirect_uri: redirectUri });
}

test.each([
  'http://localhost:8081/auth',
  'http://localhost:45678/auth',
  'exp://127.0.0.1:8081/--/auth',
])('signs the test login in with the redirect %s', async (redirectUri) => {
  expect((await signInWithRedirect(redirectUri)).headers.get('Location')).toContain(
    `${redirectUri}?code=`,
  );
});

test.each(['http://localhost:8081/other', 'http://localhost:1@other.example.test/auth'])(
  'refuses the redirect %s',
  async (redirectUri) => {
    expect(getRedirectParameter(await signInWithRedirect(redirectUri), 'error')).toBe(
      'invalidLink',
    );
  },
);

test.each([
  ['http://localhost:45678', 'http://localhost:45678'],
  ['https://other.example.test', null],
])('answers the origin %s with Access-Control-Allow-Origin %s', async (origin, expectedHeader) => {
  const response = await fetch(stack.url + API_PATHS.manifest, { headers: { Origin: origin } });
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
});

test('completes a purchase on its payment page', async () => {
  const account = await createAccount(stack);
  await buyPlan(stack, account, 'yearly');
  expect(await getEntitlement(stack, account)).toMatchObject({ plan: 'yearly' });
});

describe('download fault', () => {
  function putFault(fault: object) {
    return fetch(stack.url + DOWNLOAD_FAULT_PATH, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(fault),
    });
  }

  function downloadPack(headers: Record<string, string> = {}) {
    return fetch(`${stack.url}/packs/ro/1`, { headers });
  }

  test('stall stops at its percentage of the whole file', async () => {
    await putFault({ type: 'stall', percent: 50 });
    const expectedByteCount = Math.floor(packBytes.length / 2) - 1000;
    let byteCount = 0;
    for await (const chunk of (await downloadPack({ Range: 'bytes=1000-' })).body!) {
      byteCount += chunk.length;
      if (byteCount >= expectedByteCount) break;
    }
    expect(byteCount).toBe(expectedByteCount);
  });

  test('drop ends the connection before the body ends', async () => {
    await putFault({ type: 'drop', percent: 50 });
    await expect(readBytes(await downloadPack())).rejects.toThrow('terminated');
  });

  test('corrupt changes one byte', async () => {
    await putFault({ type: 'corrupt' });
    const bytes = await readBytes(await downloadPack());
    expect(bytes.filter((byte, index) => byte !== packBytes[index])).toHaveLength(1);
  });

  test('refuseRange answers a range request with 200', async () => {
    await putFault({ type: 'refuseRange' });
    expect((await downloadPack({ Range: 'bytes=1000-' })).status).toBe(200);
  });

  test('isOneShot leaves the second download intact', async () => {
    await putFault({ type: 'corrupt', isOneShot: true });
    await readBytes(await downloadPack());
    expect((await readBytes(await downloadPack())).equals(packBytes)).toBe(true);
  });

  test('refuses an unknown type', async () => {
    expect((await putFault({ type: 'slow' })).status).toBe(400);
  });
});
