import type { Manifest } from '@hardhat-ready/api-contract';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/client';
import type { PackFile } from './packFile';
import { findPackFile, listLatestPacks } from './queries';

/** The longest time for which one instance can miss a pack that another has published. */
const MANIFEST_TTL_MS = 1_000;
const MAX_CACHED_BYTES = 64 * 1024 * 1024;
const MAX_CACHED_FILES = 500;

export interface PackCache {
  getManifestJson(): Promise<string>;
  invalidateManifest(): void;
  getFile(code: string, version: number): Promise<PackFile | undefined>;
}

/** Concurrent misses for one key share one query. */
export function createPackCache(database: Database): PackCache {
  const manifestCache = new LRUCache<'manifest', string>({
    max: 1,
    ttl: MANIFEST_TTL_MS,
    // Serves the last manifest during a database outage.
    allowStaleOnFetchRejection: true,
    // Without this, invalidation or eviction rejects the requests that await the query.
    ignoreFetchAbort: true,
    fetchMethod: async () =>
      JSON.stringify({ packs: await listLatestPacks(database) } satisfies Manifest),
  });
  const fileCache = new LRUCache<string, PackFile, { code: string; version: number }>({
    max: MAX_CACHED_FILES,
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: (file) => file.sizeBytes,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) =>
      findPackFile(database, context.code, context.version),
  });

  return {
    getManifestJson: () => manifestCache.forceFetch('manifest'),
    invalidateManifest: () => manifestCache.clear(),
    getFile: (code, version) =>
      fileCache.fetch(`${code}/${version}`, { context: { code, version } }),
  };
}
