import { eq } from 'drizzle-orm';
import { users } from '../db/schema';
import { getServices } from '../runtime/services';
import { hashPassword } from './credentials';

export type User = typeof users.$inferSelect;

export async function findUserByEmail(email: string): Promise<User | undefined> {
  const { database } = getServices();
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

/** Returns undefined if `email` already has an account. */
export async function createUser(email: string, password: string): Promise<User | undefined> {
  const { database } = getServices();
  const passwordHash = await hashPassword(password);
  const [user] = await database
    .insert(users)
    .values({ email, passwordHash })
    .onConflictDoNothing()
    .returning();
  return user;
}

/** Waits for a reset that is in progress, since the row lock conflicts with its update. */
export async function isPasswordUnchanged({
  id,
  passwordHash,
}: Pick<User, 'id' | 'passwordHash'>): Promise<boolean> {
  const { database } = getServices();
  const [current] = await database.select().from(users).where(eq(users.id, id)).for('share');
  return current?.passwordHash === passwordHash;
}

export async function deleteUser(userId: string): Promise<void> {
  const { database } = getServices();
  await database.delete(users).where(eq(users.id, userId));
}
