import { API_PATHS } from '@hardhat-ready/api-contract';
import { eq } from 'drizzle-orm';
import jwt, { type JwtPayload } from 'jsonwebtoken';
import { afterAll, describe, expect, test } from 'vitest';
import { deleteExpiredRows } from '../db/cleanup';
import { sessions } from '../db/schema';
import { startTestServer } from '../dev/testServer';
import { createAccount, readTokens, requestRefresh } from './support/accounts';
import { describeRefusal, postForm, requestWithToken } from './support/http';

const server = await startTestServer();
afterAll(server.stop);

async function rotateToken(refreshToken: string) {
  return (await readTokens(await requestRefresh(server, refreshToken))).refreshToken;
}

function expireSessions(userId: string) {
  return server.database
    .update(sessions)
    .set({ expiresAt: new Date(0) })
    .where(eq(sessions.userId, userId));
}

describe('access token', async () => {
  const claims = jwt.decode((await createAccount(server)).accessToken) as JwtPayload;
  const secret = server.secrets.JWT_SECRET;

  test('accepts the same claims signed with JWT_SECRET', async () => {
    const response = await requestWithToken(
      server,
      API_PATHS.entitlement,
      jwt.sign(claims, secret),
    );
    expect(response.status).toBe(200);
  });

  test.each([
    ['signed with another secret', jwt.sign(claims, 'another secret')],
    ['with no signature', jwt.sign(claims, null, { algorithm: 'none' })],
    ['that has expired', jwt.sign({ ...claims, exp: 1 }, secret)],
    ['for another audience', jwt.sign({ ...claims, aud: 'subscription-page' }, secret)],
    ['that is not a JWT', 'text'],
  ])('refuses a token %s', async (_, token) => {
    const response = await requestWithToken(server, API_PATHS.entitlement, token);
    expect(await describeRefusal(response)).toBe('401 unauthorized');
  });

  test.each([
    ['GET', API_PATHS.account],
    ['DELETE', API_PATHS.account],
    ['GET', API_PATHS.entitlement],
    ['POST', API_PATHS.checkouts],
    ['POST', API_PATHS.managementLinks],
  ])('is required for %s %s', async (method, path) => {
    expect((await fetch(server.url + path, { method })).status).toBe(401);
  });
});

describe('refresh token', () => {
  test('is replaced by a different token', async () => {
    const { refreshToken } = await createAccount(server);
    expect(await rotateToken(refreshToken)).not.toBe(refreshToken);
  });

  test('stays valid while its successor is unused', async () => {
    const { refreshToken } = await createAccount(server);
    await rotateToken(refreshToken);
    expect((await requestRefresh(server, refreshToken)).status).toBe(200);
  });

  test('is refused once its successor has been used', async () => {
    const { refreshToken } = await createAccount(server);
    await rotateToken(await rotateToken(refreshToken));
    expect(await describeRefusal(await requestRefresh(server, refreshToken))).toBe(
      '400 invalid_grant',
    );
  });

  test('stays valid when a delayed duplicate of the request that issued it arrives', async () => {
    const { refreshToken } = await createAccount(server);
    const successor = await rotateToken(refreshToken);
    await rotateToken(refreshToken);
    expect((await requestRefresh(server, successor)).status).toBe(200);
  });

  test('is refused once another successor of its predecessor has been used', async () => {
    const { refreshToken } = await createAccount(server);
    const lostSuccessor = await rotateToken(refreshToken);
    await rotateToken(await rotateToken(refreshToken));
    expect(await describeRefusal(await requestRefresh(server, lostSuccessor))).toBe(
      '400 invalid_grant',
    );
  });

  test('is refused after the session expires', async () => {
    const { userId, refreshToken } = await createAccount(server);
    await expireSessions(userId);
    expect(await describeRefusal(await requestRefresh(server, refreshToken))).toBe(
      '400 invalid_grant',
    );
  });
});

describe('revocation', () => {
  test('ends the refresh token', async () => {
    const { refreshToken } = await createAccount(server);
    await postForm(server, API_PATHS.revoke, { token: refreshToken });
    expect(await describeRefusal(await requestRefresh(server, refreshToken))).toBe(
      '400 invalid_grant',
    );
  });

  test("ends the session's access token", async () => {
    const { accessToken, refreshToken } = await createAccount(server);
    await postForm(server, API_PATHS.revoke, { token: refreshToken });
    expect((await requestWithToken(server, API_PATHS.entitlement, accessToken)).status).toBe(401);
  });
});

describe('deleteExpiredRows', () => {
  function countSessions(userId: string) {
    return server.database.$count(sessions, eq(sessions.userId, userId));
  }

  test('deletes an expired session', async () => {
    const { userId } = await createAccount(server);
    await expireSessions(userId);
    await deleteExpiredRows(server.database);
    expect(await countSessions(userId)).toBe(0);
  });

  test('keeps a current session', async () => {
    const { userId } = await createAccount(server);
    await deleteExpiredRows(server.database);
    expect(await countSessions(userId)).toBe(1);
  });
});
