import type { GuideChapter } from '@hardhat-ready/content';
import { useMemo } from 'react';
import { getParagraphs } from '@/domain/guide';
import type { ChapterText } from '@/domain/highlights';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import { useLibrary } from '@/hooks/useLibrary';
import { useStoreState } from '@/hooks/useStoreState';
import { useTranslate } from '@/hooks/useTranslate';

export interface DisplayedChapter {
  chapter: GuideChapter;
  chapterText: ChapterText;
}

/** Returns the chapter in the language to display, which is English when it is untranslated. */
export function useDisplayedChapter(chapterId: string): DisplayedChapter {
  const library = useLibrary();
  const translate = useTranslate();
  const studyLanguageCode = useStoreState('settings', (state) => state.settings.languageCode);
  return useMemo(() => {
    const englishChapter = library.getChapter(chapterId);
    const chapter = translate(englishChapter);
    const languageCode = chapter === englishChapter ? ENGLISH_LANGUAGE_CODE : studyLanguageCode;
    return {
      chapter,
      chapterText: { chapterId, languageCode, paragraphs: getParagraphs(chapter) },
    };
  }, [library, translate, studyLanguageCode, chapterId]);
}
