import type { GuideChapter } from '@hardhat-ready/content';
import { useMemo } from 'react';
import { getParagraphs } from '@/domain/guide';
import type { ChapterText } from '@/domain/highlights';
import { useLibrary } from '@/hooks/useLibrary';
import { useTranslatedItem } from '@/hooks/useTranslatedItem';

export interface DisplayedChapter {
  chapter: GuideChapter;
  chapterText: ChapterText;
}

/** Returns the chapter in the language to display, which is English when it is untranslated. */
export function useDisplayedChapter(chapterId: string): DisplayedChapter {
  const library = useLibrary();
  const englishChapter = useMemo(() => library.getChapter(chapterId), [library, chapterId]);
  const { item: chapter, languageCode } = useTranslatedItem(englishChapter);
  return useMemo(
    () => ({
      chapter,
      chapterText: { chapterId, languageCode, paragraphs: getParagraphs(chapter) },
    }),
    [chapter, chapterId, languageCode],
  );
}
