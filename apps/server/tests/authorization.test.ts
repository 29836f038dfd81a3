import { API_PATHS } from '@hardhat-ready/api-contract';
import { afterAll, describe, expect, test } from 'vitest';
import { authorizationCodes } from '../db/schema';
import { startTestServer } from '../dev/testServer';
import { buildUrl } from '../http/pages';
import {
  AUTHORIZATION_QUERY,
  createAccount,
  exchangeCode,
  PASSWORD,
  readTokens,
  requestCode,
  submitSignIn,
} from './support/accounts';
import { describeRefusal, getRedirectParameter, requestWithToken } from './support/http';

const server = await startTestServer();
afterAll(server.stop);
const { email } = await createAccount(server);

describe('authorization request', () => {
  test('redirects to the app with a code and the state', async () => {
    const response = await submitSignIn(server, email);
    expect(response.headers.get('Location')).toMatch(
      /^hardhatready:\/\/auth\?code=\w+&state=state-1$/,
    );
  });

  test.each([
    'https://other.example.test/auth',
    'hardhatready://auth/extra',
    'hardhatready://auth?next=1',
    'http://localhost:8081/auth',
    'exp://127.0.0.1:8081/--/auth',
  ])('refuses the unlisted redirect_uri %s', async (redirectUri) => {
    const response = await submitSignIn(server, email, PASSWORD, { redirect_uri: redirectUri });
    expect(response.headers.get('Location')).toMatch(/^\/oauth\/authorize\?.*error=invalidLink$/);
  });

  test.each([
    ['no code_challenge', { code_challenge: undefined }],
    ['the plain challenge method', { code_challenge_method: 'plain' }],
    ['no state', { state: undefined }],
    ['an unknown client_id', { client_id: 'other-app' }],
  ])('refuses a request with %s', async (_, query) => {
    const response = await submitSignIn(server, email, PASSWORD, query);
    expect(getRedirectParameter(response, 'error')).toBe('invalidLink');
  });

  test('shows no form for an unlisted redirect_uri', async () => {
    const query = { ...AUTHORIZATION_QUERY, redirect_uri: 'https://other.example.test/auth' };
    const response = await fetch(server.url + buildUrl(API_PATHS.authorize, query));
    expect(await response.text()).not.toContain('<form');
  });
});

describe('code exchange', () => {
  test("issues an access token for the code's account", async () => {
    const { accessToken } = await readTokens(
      await exchangeCode(server, await requestCode(server, email)),
    );
    const response = await requestWithToken(server, API_PATHS.account, accessToken);
    expect(await response.json()).toMatchObject({ email });
  });

  test.each([
    ['a wrong code_verifier', { code_verifier: 'x'.repeat(43) }, '400 invalid_grant'],
    ['no code_verifier', { code_verifier: '' }, '400 invalid_grant'],
    ['another redirect_uri', { redirect_uri: 'hardhatready://billing' }, '400 invalid_request'],
    ['the password grant', { grant_type: 'password' }, '400 unauthorized_client'],
  ])('refuses %s', async (_, overrides, expectedRefusal) => {
    const response = await exchangeCode(server, await requestCode(server), overrides);
    expect(await describeRefusal(response)).toBe(expectedRefusal);
  });

  test('refuses a reused code', async () => {
    const code = await requestCode(server);
    await exchangeCode(server, code);
    expect(await describeRefusal(await exchangeCode(server, code))).toBe('400 invalid_grant');
  });

  test('refuses an expired code', async () => {
    const code = await requestCode(server);
    await server.database.update(authorizationCodes).set({ expiresAt: new Date(0) });
    expect(await describeRefusal(await exchangeCode(server, code))).toBe('400 invalid_grant');
  });
});
