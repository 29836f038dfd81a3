import type { ManifestEntry } from '@hardhat-ready/api-contract';
import type { BundledLanguage } from '@hardhat-ready/content';
import { ENGLISH_PACK_CODES, type PackDownload } from './packs';

export interface PackInventory {
  /** The supported entries of the last manifest received. */
  manifest: ManifestEntry[];
  /** Keyed by pack code, as is `downloads`. */
  installedVersions: Partial<Record<string, number>>;
  downloads: Partial<Record<string, PackDownload>>;
}

export interface StudyLanguage {
  code: string;
  name: string;
  /** Known only for a bundled language. */
  englishName?: string;
  /** True when the free topics are available with no download. */
  isBundled: boolean;
  isInstalled: boolean;
  hasUpdate: boolean;
  /** Unknown until a manifest has listed the language. */
  sizeBytes?: number;
  download?: PackDownload;
}

/** Lists every language that is bundled, published or installed, in order of code. */
export function listStudyLanguages(
  bundledLanguages: readonly BundledLanguage[],
  { manifest, installedVersions, downloads }: PackInventory,
): StudyLanguage[] {
  const codes = new Set([
    ...bundledLanguages.map(({ code }) => code),
    ...manifest.map(({ code }) => code),
    ...Object.keys(installedVersions),
  ]);
  return [...codes]
    .filter((code) => !ENGLISH_PACK_CODES.includes(code))
    .sort()
    .map((code) => {
      const bundledLanguage = bundledLanguages.find((language) => language.code === code);
      const entry = manifest.find((candidate) => candidate.code === code);
      const installedVersion = installedVersions[code];
      return {
        code,
        name: bundledLanguage?.name ?? entry?.name ?? code,
        englishName: bundledLanguage?.englishName,
        isBundled: bundledLanguage !== undefined,
        isInstalled: installedVersion !== undefined,
        hasUpdate: installedVersion !== undefined && installedVersion < (entry?.version ?? 0),
        sizeBytes: entry?.sizeBytes,
        download: downloads[code],
      };
    });
}
