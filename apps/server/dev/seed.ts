import { TEST_LOGIN } from '@hardhat-ready/api-contract/dev';
import type { Pack } from '@hardhat-ready/content';
import { hashPassword } from '../auth/credentials';
import type { PurchaseEvent } from '../billing/protocol';
import type { Database } from '../db/client';
import { packs, purchases, users } from '../db/schema';
import { createPackFile } from '../packs/packFile';

/** Replaces a stored pack of the same version, so that a content edit shows after a restart. */
export async function seedPacks(database: Database, builtPacks: Pack[]): Promise<void> {
  for (const file of builtPacks.map(createPackFile)) {
    await database
      .insert(packs)
      .values(file)
      .onConflictDoUpdate({ target: [packs.code, packs.version], set: file });
  }
}

export async function seedTestLogin(database: Database): Promise<void> {
  const passwordHash = await hashPassword(TEST_LOGIN.password);
  await database
    .insert(users)
    .values({ email: TEST_LOGIN.email, passwordHash })
    .onConflictDoNothing();
}

/** Returns the paid purchases, from which the payment stand-in restores its state on a restart. */
export async function loadPaidPurchases(database: Database): Promise<PurchaseEvent[]> {
  const rows = await database.select().from(purchases).orderBy(purchases.createdAt);
  return rows.flatMap(({ id, userId, planId, sequence, status, expiresAt }) =>
    userId && status !== 'pending'
      ? {
          purchaseId: id,
          userId,
          planId,
          sequence,
          status,
          expiresAt: expiresAt?.toISOString() ?? null,
        }
      : [],
  );
}
