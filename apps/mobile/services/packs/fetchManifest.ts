import { API_PATHS, manifestSchema, type ManifestEntry } from '@hardhat-ready/api-contract';
import { isSupportedPack } from '@/domain/packs';
import type { PackServices } from './packServices';
import { runWithStallTimeout } from './stallTimeout';

/** Resolves to the packs that this app version can install. */
export function fetchManifest({ fetchPath }: PackServices): Promise<ManifestEntry[]> {
  return runWithStallTimeout(async (signal) => {
    const response = await fetchPath(API_PATHS.manifest, { signal });
    if (!response.ok) throw new Error(`GET ${API_PATHS.manifest} returned ${response.status}`);
    return manifestSchema.parse(await response.json()).packs.filter(isSupportedPack);
  });
}
