import type { TranslatableItem } from '@hardhat-ready/content';
import { useMemo } from 'react';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import { useStoreState } from './useStoreState';
import { useTranslate } from './useTranslate';

/** Returns `englishItem` as displayed, with the language of that text for reading aloud. */
export function useTranslatedItem<Item extends TranslatableItem>(
  englishItem: Item,
): { item: Item; languageCode: string } {
  const studyLanguageCode = useStoreState('settings', (state) => state.settings.languageCode);
  const translate = useTranslate();
  const item = useMemo(() => translate(englishItem), [translate, englishItem]);
  return { item, languageCode: item === englishItem ? ENGLISH_LANGUAGE_CODE : studyLanguageCode };
}
