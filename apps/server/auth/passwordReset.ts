import type { PageTheme } from '@hardhat-ready/api-contract';
import { and, eq, gt } from 'drizzle-orm';
import { runTransaction } from '../db/client';
import { authorizationCodes, passwordResets, sessions, users } from '../db/schema';
import { buildUrl, PAGE_PATHS } from '../http/pages';
import { getServices } from '../runtime/services';
import { hashPassword } from './credentials';
import { generateToken, hashToken } from './opaqueTokens';
import { findUserByEmail, type User } from './users';

export const RESET_LINK_LIFETIME_MINUTES = 60;

/** Does nothing if `email` has no account. */
export async function sendResetLink(email: string, theme: PageTheme | undefined): Promise<void> {
  const { config, database, mailer } = getServices();
  const user = await findUserByEmail(email);
  if (!user) return;

  const token = generateToken();
  await database.insert(passwordResets).values({
    tokenHash: hashToken(token),
    userId: user.id,
    expiresAt: new Date(Date.now() + RESET_LINK_LIFETIME_MINUTES * 60_000),
  });
  await mailer.sendMail({
    from: { name: 'Hardhat Ready', address: config.MAIL_FROM },
    to: user.email,
    subject: 'Reset your Hardhat Ready password',
    text: [
      'Open this link to choose a new password:',
      new URL(buildUrl(PAGE_PATHS.resetPassword, { token, theme }), config.PUBLIC_URL).href,
      `It works once, for ${RESET_LINK_LIFETIME_MINUTES} minutes.`,
      'If you didn’t ask for this, ignore this email. Your password stays the same.',
    ].join('\n\n'),
  });
}

/** Returns undefined if `token` is unknown, used or expired. */
export async function findResetUser(token: string): Promise<User | undefined> {
  const { database } = getServices();
  const [row] = await database
    .select({ user: users })
    .from(passwordResets)
    .innerJoin(users, eq(users.id, passwordResets.userId))
    .where(
      and(eq(passwordResets.tokenHash, hashToken(token)), gt(passwordResets.expiresAt, new Date())),
    );
  return row?.user;
}

/**
 * Sets the password, and ends the user's sessions, authorization codes and reset links.
 * Returns the user, or undefined if `token` is unknown, used or expired.
 */
export async function resetPassword(token: string, password: string): Promise<User | undefined> {
  const user = await findResetUser(token);
  if (!user) return undefined;

  const passwordHash = await hashPassword(password);
  return runTransaction(getServices().database, async (transaction) => {
    const { rowCount } = await transaction
      .delete(passwordResets)
      .where(eq(passwordResets.tokenHash, hashToken(token)));
    if (rowCount === 0) return undefined;

    await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    for (const table of [passwordResets, authorizationCodes, sessions]) {
      await transaction.delete(table).where(eq(table.userId, user.id));
    }
    return user;
  });
}
