import { computeSourceHash, type TranslatableItem } from '../src';

export type DraftTranslation = TranslatableItem & { sourceHash?: string };

/** Keeps an existing `sourceHash`, so that a stale translation stays detectable. */
export function stampTranslations(
  drafts: DraftTranslation[],
  englishItems: TranslatableItem[],
): DraftTranslation[] {
  const englishById = new Map(englishItems.map((item) => [item.id, item]));
  return drafts.map(({ id, sourceHash, ...fields }) => {
    const english = englishById.get(id);
    if (!english) throw new Error(`No English item has id "${id}"`);
    return { id, sourceHash: sourceHash || computeSourceHash(english), ...fields };
  });
}
