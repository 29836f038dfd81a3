import { and, eq, inArray, lte, ne } from 'drizzle-orm';
import { runTransaction } from '../db/client';
import { refreshTokens, sessions, users } from '../db/schema';
import { getServices } from '../runtime/services';
import { hashToken } from './opaqueTokens';

/** Counted from the latest refresh. */
export const SESSION_LIFETIME_SECONDS = 180 * 24 * 60 * 60;

export type Session = typeof sessions.$inferSelect;

export interface SessionUser {
  userId: string;
  email: string;
  sessionId: string;
}

function getSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_SECONDS * 1000);
}

export async function createSession(
  sessionId: string,
  userId: string,
  refreshToken: string,
): Promise<void> {
  await runTransaction(getServices().database, async (transaction) => {
    await transaction
      .insert(sessions)
      .values({ id: sessionId, userId, expiresAt: getSessionExpiry() });
    await transaction
      .insert(refreshTokens)
      .values({ tokenHash: hashToken(refreshToken), sessionId, generation: 0 });
  });
}

export async function findSessionUser(sessionId: string): Promise<SessionUser | undefined> {
  const { database } = getServices();
  const [user] = await database
    .select({ userId: users.id, email: users.email, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId));
  return user;
}

export async function findSessionByRefreshToken(
  refreshToken: string,
): Promise<Session | undefined> {
  const { database } = getServices();
  const [row] = await database
    .select({ session: sessions })
    .from(refreshTokens)
    .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
    .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
  return row?.session;
}

/**
 * Adds `nextToken` as a successor of `usedToken`, and deletes the predecessor and siblings of
 * `usedToken`. `usedToken` stays valid, so a client that lost the reply can repeat the request.
 * Returns false if `usedToken` was deleted after it was read.
 */
export function rotateRefreshToken(
  sessionId: string,
  usedToken: string,
  nextToken: string,
): Promise<boolean> {
  const usedHash = hashToken(usedToken);
  return runTransaction(getServices().database, async (transaction) => {
    // This update locks the session row, which serialises concurrent rotations.
    await transaction
      .update(sessions)
      .set({ expiresAt: getSessionExpiry() })
      .where(eq(sessions.id, sessionId));
    const [usedRow] = await transaction
      .select()
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, usedHash));
    if (!usedRow) return false;

    await transaction
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, sessionId),
          lte(refreshTokens.generation, usedRow.generation),
          ne(refreshTokens.tokenHash, usedHash),
        ),
      );
    await transaction
      .insert(refreshTokens)
      .values({ tokenHash: hashToken(nextToken), sessionId, generation: usedRow.generation + 1 });
    return true;
  });
}

export async function revokeSession(refreshToken: string): Promise<void> {
  const { database } = getServices();
  const sessionIds = database
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
  await database.delete(sessions).where(inArray(sessions.id, sessionIds));
}
