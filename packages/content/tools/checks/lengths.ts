import type { GuideChapter } from '../../src';
import type { Content } from '../content';
import { checkValue, type Fault } from '../faults';

const EXPLANATION_WORD_COUNT = { min: 25, max: 60 };
const CHAPTER_WORD_COUNT = { min: 450, max: 700 };

export function checkLengths({ questions, chapters }: Content): Fault[] {
  return [
    ...questions.flatMap(({ id, explanation }) =>
      checkValue(id, 'explanation word count', countWords(explanation), EXPLANATION_WORD_COUNT),
    ),
    ...chapters.flatMap((chapter) =>
      checkValue(chapter.id, 'body word count', countChapterWords(chapter), CHAPTER_WORD_COUNT),
    ),
  ];
}

export function countChapterWords(chapter: GuideChapter): number {
  return countWords(chapter.body.join(' '));
}

export function countWords(text: string): number {
  return text.trim().split(/\s+/).length;
}
