import type { ChapterSummary, GuideChapter } from '@hardhat-ready/content';
import { isUnlocked } from './entitlement';
import { splitSentences } from './sentences';
import type { TextRange } from './textRange';
import type { SpeechPart } from './speech';

const WORDS_PER_MINUTE = 140;

export interface GuideProgress {
  readChapterIds: string[];
  /** By chapter id, the paragraph at which the reader opens. */
  paragraphIndexes: Record<string, number>;
  lastChapterId: string | null;
}

export const EMPTY_GUIDE_PROGRESS: GuideProgress = {
  readChapterIds: [],
  paragraphIndexes: {},
  lastChapterId: null,
};

export interface ParagraphRange extends TextRange {
  paragraphIndex: number;
}

export type Sentence = ParagraphRange & SpeechPart;

/** Key points follow the body, so that they can be spoken and highlighted too. */
export function getParagraphs(chapter: GuideChapter): string[] {
  return [...chapter.body, ...chapter.keyPoints];
}

export function getSentences(paragraphs: readonly string[], languageCode: string): Sentence[] {
  return paragraphs.flatMap((paragraph, paragraphIndex) =>
    splitSentences(paragraph, languageCode).map(({ start, end }) => ({
      paragraphIndex,
      start,
      end,
      text: paragraph.slice(start, end),
      languageCode,
    })),
  );
}

/** Returns the sentence at `offset` in a paragraph. A space belongs to the sentence before it. */
export function findSentence(
  sentences: readonly Sentence[],
  paragraphIndex: number,
  offset: number,
): Sentence | undefined {
  return sentences
    .filter((sentence) => sentence.paragraphIndex === paragraphIndex && sentence.start <= offset)
    .at(-1);
}

export function getReadingMinutes(chapter: GuideChapter): number {
  const wordCount = getParagraphs(chapter).join(' ').split(' ').length;
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}

/** Returns the first unread, unlocked chapter from `lastChapterId` onwards, wrapping round. */
export function selectNextChapter(
  chapters: readonly ChapterSummary[],
  { readChapterIds, lastChapterId }: GuideProgress,
  isPremium: boolean,
): ChapterSummary | undefined {
  const lastIndex = chapters.findIndex(({ id }) => id === lastChapterId);
  return [...chapters.slice(Math.max(0, lastIndex)), ...chapters].find(
    (chapter) => isUnlocked(chapter, isPremium) && !readChapterIds.includes(chapter.id),
  );
}
