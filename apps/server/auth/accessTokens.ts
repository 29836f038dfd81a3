import { z } from 'zod';
import { ApiError } from '../http/apiError';
import { getBearerToken } from '../http/headers';
import { readJwtClaims, signJwt } from './jwt';
import { findSessionUser, type SessionUser } from './sessions';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

const claimsSchema = z.object({ sid: z.uuid() });

export function issueAccessToken(userId: string, sessionId: string): string {
  return signJwt('api', { sub: userId, sid: sessionId }, ACCESS_TOKEN_LIFETIME_SECONDS);
}

export function createEndedSessionError(): ApiError {
  return new ApiError('unauthorized', 'The session has ended');
}

/** Checks the token's signature and expiry only. The caller must check that the session exists. */
export function readSessionId(request: Request): string {
  const claims = readJwtClaims('api', getBearerToken(request), claimsSchema);
  if (!claims) throw new ApiError('unauthorized', 'The access token is invalid or has expired');
  return claims.sid;
}

export async function authenticateUser(request: Request): Promise<SessionUser> {
  const user = await findSessionUser(readSessionId(request));
  if (!user) throw createEndedSessionError();
  return user;
}
