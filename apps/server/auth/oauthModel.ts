import { randomUUID } from 'node:crypto';
import { OAUTH_CLIENT_ID } from '@hardhat-ready/api-contract';
import OAuth2Server from '@node-oauth/oauth2-server';
import { eq, getTableColumns } from 'drizzle-orm';
import { authorizationCodes, users } from '../db/schema';
import { getServices } from '../runtime/services';
import { issueAccessToken } from './accessTokens';
import { hashToken } from './opaqueTokens';
import { isListedRedirectUri } from './redirectUris';
import { createSession, findSessionByRefreshToken, rotateRefreshToken } from './sessions';
import { isPasswordUnchanged } from './users';

/** The library passes this object unchanged from a grant's lookup to its `saveToken`. */
type GrantUser = CodeGrantUser | RefreshGrantUser;

interface CodeGrantUser {
  id: string;
  sessionId: string;
  passwordHash: string;
}

interface RefreshGrantUser {
  id: string;
  sessionId: string;
  usedRefreshToken: string;
}

function getAppClient(): OAuth2Server.Client {
  return {
    id: OAUTH_CLIENT_ID,
    grants: ['authorization_code', 'refresh_token'],
    redirectUris: getServices().config.REDIRECT_URIS,
  };
}

async function saveCodeGrant(user: CodeGrantUser, refreshToken: string): Promise<void> {
  await createSession(user.sessionId, user.id, refreshToken);
  // A reset that ran after the code was used found neither the code nor this session.
  if (!(await isPasswordUnchanged(user))) {
    throw new OAuth2Server.InvalidGrantError('Invalid grant: authorization code is invalid');
  }
}

async function saveRefreshGrant(user: RefreshGrantUser, refreshToken: string): Promise<void> {
  if (!(await rotateRefreshToken(user.sessionId, user.usedRefreshToken, refreshToken))) {
    throw new OAuth2Server.InvalidGrantError('Invalid grant: refresh token is invalid');
  }
}

export const oauthModel: OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel = {
  getClient: async (clientId) => clientId === OAUTH_CLIENT_ID && getAppClient(),

  validateRedirectUri: async (uri) => isListedRedirectUri(uri),

  async saveAuthorizationCode(code, client, user) {
    const { database } = getServices();
    await database.insert(authorizationCodes).values({
      codeHash: hashToken(code.authorizationCode),
      userId: user.id,
      redirectUri: code.redirectUri,
      codeChallenge: code.codeChallenge,
      expiresAt: code.expiresAt,
    });
    return { ...code, client, user };
  },

  async getAuthorizationCode(authorizationCode) {
    const { database } = getServices();
    const [row] = await database
      .select({ ...getTableColumns(authorizationCodes), passwordHash: users.passwordHash })
      .from(authorizationCodes)
      .innerJoin(users, eq(users.id, authorizationCodes.userId))
      .where(eq(authorizationCodes.codeHash, hashToken(authorizationCode)));
    if (!row) return false;
    return {
      authorizationCode,
      expiresAt: row.expiresAt,
      redirectUri: row.redirectUri,
      codeChallenge: row.codeChallenge ?? undefined,
      codeChallengeMethod: 'S256',
      client: getAppClient(),
      user: {
        id: row.userId,
        sessionId: randomUUID(),
        passwordHash: row.passwordHash,
      } satisfies CodeGrantUser,
    };
  },

  // The row count lets only one of several concurrent exchanges succeed.
  async revokeAuthorizationCode({ authorizationCode }) {
    const { database } = getServices();
    const { rowCount } = await database
      .delete(authorizationCodes)
      .where(eq(authorizationCodes.codeHash, hashToken(authorizationCode)));
    return rowCount === 1;
  },

  async getRefreshToken(refreshToken) {
    const session = await findSessionByRefreshToken(refreshToken);
    if (!session) return false;
    return {
      refreshToken,
      refreshTokenExpiresAt: session.expiresAt,
      client: getAppClient(),
      user: {
        id: session.userId,
        sessionId: session.id,
        usedRefreshToken: refreshToken,
      } satisfies RefreshGrantUser,
    };
  },

  // A used refresh token stays valid until its successor is used: see rotateRefreshToken.
  revokeToken: async () => true,

  generateAccessToken: async (_client, user: GrantUser) =>
    issueAccessToken(user.id, user.sessionId),

  async saveToken(token: OAuth2Server.Token & { refreshToken: string }, client, user: GrantUser) {
    if ('usedRefreshToken' in user) await saveRefreshGrant(user, token.refreshToken);
    else await saveCodeGrant(user, token.refreshToken);
    return { ...token, client, user };
  },

  // The model type requires this, but routes call authenticateUser and not the library.
  getAccessToken: async () => false,
};
