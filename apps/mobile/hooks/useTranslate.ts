import { applyTranslation, type TranslatableItem } from '@hardhat-ready/content';
import { useCallback } from 'react';
import { useStoreState } from './useStoreState';

export type TranslateFunction = <Item extends TranslatableItem>(item: Item) => Item;

/** As `useTranslate`, but unaffected by the switch to English. */
export function useStudyTranslate(): TranslateFunction {
  const getTranslations = useStoreState('content', (state) => state.getTranslations);
  return useCallback(
    (item) => applyTranslation(item, getTranslations().get(item.id)),
    [getTranslations],
  );
}

/**
 * Returns a function that gives a content item in the study language. That function returns the
 * same object when the item stays English: no translation, a stale one, or English is shown.
 */
export function useTranslate(): TranslateFunction {
  const translate = useStudyTranslate();
  const isEnglishShown = useStoreState('content', (state) => state.isEnglishShown);
  return useCallback(
    (item) => (isEnglishShown ? item : translate(item)),
    [translate, isEnglishShown],
  );
}
