import type { ManifestEntry } from '@hardhat-ready/api-contract';
import type { Pack } from '@hardhat-ready/content';
import { findPackFaults } from '@hardhat-ready/content/pack-rules';
import { sql } from 'drizzle-orm';
import { runTransaction } from '../db/client';
import { packs } from '../db/schema';
import { ApiError } from '../http/apiError';
import { getServices } from '../runtime/services';
import { loadBaseline } from './baseline';
import { createPackFile } from './packFile';
import { createInvalidPackError } from './parsePack';
import { listLatestPacks } from './queries';

export async function publishPack(pack: Pack): Promise<ManifestEntry> {
  const { database, packCache } = getServices();
  const { body, ...entry } = createPackFile(pack);

  await runTransaction(database, async (transaction) => {
    // Serialises uploads across instances, so that each is checked against the one before.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('publish-pack'))`);
    const latestPacks = await listLatestPacks(transaction);
    const latestVersion = latestPacks.find(({ code }) => code === pack.code)?.version ?? 0;
    if (pack.version <= latestVersion) {
      throw new ApiError(
        'version_conflict',
        `Pack "${pack.code}": version ${pack.version} must be above the published version ${latestVersion}`,
      );
    }

    const faults = findPackFaults(pack, await loadBaseline(transaction, latestPacks));
    if (faults.length > 0) throw createInvalidPackError(faults);
    await transaction.insert(packs).values({ ...entry, body });
  });

  packCache.invalidateManifest();
  return entry;
}
