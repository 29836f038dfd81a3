import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { connectDatabase, type Database } from '../db/client';
import { migrateDatabase } from '../db/migrate';
import { createTemporaryDatabase } from '../dev/databases';
import { MIGRATIONS_DIRECTORY } from '../dev/paths';
import { seedPacks } from '../dev/seed';
import { createPackCache, type PackCache } from '../packs/cache';
import { createTranslationPack } from './support/packs';

let database: Database;
let cache: PackCache;

afterEach(() => vi.restoreAllMocks());

async function readManifestVersion() {
  return JSON.parse(await cache.getManifestJson()).packs[0].version;
}

describe('a manifest that was cached over a second ago', () => {
  beforeEach(async () => {
    const { url, drop } = await createTemporaryDatabase();
    await migrateDatabase(url, MIGRATIONS_DIRECTORY);
    database = connectDatabase(url, () => {});
    await seedPacks(database, [createTranslationPack('ro', 1)]);
    cache = createPackCache(database);
    await cache.getManifestJson();
    vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 1_001);
    return async () => {
      await database.$client.end();
      await drop();
    };
  });

  test('is read from the database again', async () => {
    await seedPacks(database, [createTranslationPack('ro', 2)]);
    expect(await readManifestVersion()).toBe(2);
  });

  test('is still served after an earlier request failed to read it again', async () => {
    await database.execute(sql`drop table packs`);
    await cache.getManifestJson();
    expect(await readManifestVersion()).toBe(1);
  });
});
