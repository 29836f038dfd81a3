import type { BundledLanguage, TranslatedItem } from '@hardhat-ready/content';
import { indexById } from './collections';
import { computeOnce } from './computeOnce';
import type { InstalledPack } from './contentLibrary';

export interface Translations {
  get(id: string): TranslatedItem | undefined;
}

/** Looks in the newer source first, then in the other. Neither is read before the first `get`. */
export function createTranslations(
  bundledLanguage: BundledLanguage | undefined,
  installedPack: InstalledPack | undefined,
): Translations {
  const getBundledItems = computeOnce(() => indexById(bundledLanguage?.loadPack().items ?? []));
  const isBundleNewer = (bundledLanguage?.version ?? 0) > (installedPack?.version ?? 0);
  return {
    get: (id) =>
      isBundleNewer
        ? (getBundledItems().get(id) ?? installedPack?.findItem(id))
        : (installedPack?.findItem(id) ?? getBundledItems().get(id)),
  };
}
