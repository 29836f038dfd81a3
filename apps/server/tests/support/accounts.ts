import { randomUUID } from 'node:crypto';
import {
  accountResponseSchema,
  API_PATHS,
  OAUTH_CLIENT_ID,
  tokenResponseSchema,
} from '@hardhat-ready/api-contract';
import { expect } from 'vitest';
import type { TestServer } from '../../dev/testServer';
import { buildUrl, FORM_PATHS, type Query } from '../../http/pages';
import { getRedirectParameter, postForm, requestWithToken, type Target } from './http';

export const PASSWORD = 'correct horse battery';

// The verifier and challenge are the example in RFC 7636 appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
export const AUTHORIZATION_QUERY = {
  response_type: 'code',
  client_id: OAUTH_CLIENT_ID,
  redirect_uri: 'hardhatready://auth',
  state: 'state-1',
  code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  code_challenge_method: 'S256',
};

export type Account = Awaited<ReturnType<typeof createAccount>>;

export function generateEmail() {
  return `${randomUUID()}@example.test`;
}

export function submitCreateAccount(server: Target, email: string, password = PASSWORD) {
  return postForm(server, buildUrl(FORM_PATHS.createAccount, AUTHORIZATION_QUERY), {
    email,
    password,
  });
}

export function submitSignIn(
  server: Target,
  email: string,
  password = PASSWORD,
  query: Query = {},
) {
  return postForm(server, buildUrl(FORM_PATHS.signIn, { ...AUTHORIZATION_QUERY, ...query }), {
    email,
    password,
  });
}

export async function requestCode(server: Target, email = generateEmail()) {
  return getRedirectParameter(await submitCreateAccount(server, email), 'code')!;
}

export function exchangeCode(server: Target, code: string, overrides: Record<string, string> = {}) {
  return postForm(server, API_PATHS.token, {
    grant_type: 'authorization_code',
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: AUTHORIZATION_QUERY.redirect_uri,
    code_verifier: CODE_VERIFIER,
    code,
    ...overrides,
  });
}

export function requestRefresh(server: Target, refreshToken: string) {
  return postForm(server, API_PATHS.token, {
    grant_type: 'refresh_token',
    client_id: OAUTH_CLIENT_ID,
    refresh_token: refreshToken,
  });
}

export async function readTokens(response: Response) {
  const tokens = tokenResponseSchema.parse(await response.json());
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
}

export async function createAccount(server: Target) {
  const tokens = await readTokens(await exchangeCode(server, await requestCode(server)));
  const response = await requestWithToken(server, API_PATHS.account, tokens.accessToken);
  return { ...tokens, ...accountResponseSchema.parse(await response.json()) };
}

export function deleteAccount(server: Target, account: Account) {
  return requestWithToken(server, API_PATHS.account, account.accessToken, { method: 'DELETE' });
}

export async function requestResetToken(server: TestServer, email: string) {
  const listMail = () => server.mail.filter(({ to }) => to === email);
  const previousCount = listMail().length;
  await postForm(server, FORM_PATHS.forgotPassword, { email });
  await expect.poll(listMail).toHaveLength(previousCount + 1);
  return new URL(listMail()[0]!.link!).searchParams.get('token')!;
}
