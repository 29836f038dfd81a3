import type { ParagraphRange } from './guide';
import type { TextRange } from './textRange';

/** Keeps the stored list under 1 MB. */
export const MAX_HIGHLIGHT_COUNT = 1000;

export interface Highlight extends ParagraphRange {
  id: string;
  chapterId: string;
  /** The language of `text`. A highlight shows only in the chapter's text in that language. */
  languageCode: string;
  text: string;
  createdAt: number;
}

/** One chapter's paragraphs in one language. */
export interface ChapterText {
  chapterId: string;
  languageCode: string;
  paragraphs: readonly string[];
}

/**
 * Returns the range of `highlight` in `chapterText`. After a content update it is searched for by
 * its text, in its own paragraph first. Returns null when it is not there.
 */
export function locateHighlight(
  highlight: Highlight,
  { chapterId, languageCode, paragraphs }: ChapterText,
): ParagraphRange | null {
  if (highlight.chapterId !== chapterId || highlight.languageCode !== languageCode) return null;
  const { text } = highlight;
  const paragraphIndex = paragraphs[highlight.paragraphIndex]?.includes(text)
    ? highlight.paragraphIndex
    : paragraphs.findIndex((paragraph) => paragraph.includes(text));
  const paragraph = paragraphs[paragraphIndex];
  if (paragraph === undefined) return null;
  const start = paragraph.startsWith(text, highlight.start)
    ? highlight.start
    : paragraph.indexOf(text);
  return { paragraphIndex, start, end: start + text.length };
}

/** Returns the text that the reader opens at, or null for the top of the chapter. */
export function getOpeningRange(
  chapterText: ChapterText,
  highlight: Highlight | undefined,
  savedParagraphIndex: number,
): ParagraphRange | null {
  const highlightRange = highlight && locateHighlight(highlight, chapterText);
  if (highlightRange) return highlightRange;
  const paragraphIndex = highlight?.paragraphIndex ?? savedParagraphIndex;
  return paragraphIndex > 0 ? { paragraphIndex, start: 0, end: 1 } : null;
}

/** Returns, by paragraph index, the ranges of those `highlights` that are in `chapterText`. */
export function getHighlightRanges(
  highlights: readonly Highlight[],
  chapterText: ChapterText,
): TextRange[][] {
  const ranges = highlights.flatMap((highlight) => locateHighlight(highlight, chapterText) ?? []);
  return chapterText.paragraphs.map((_, index) =>
    ranges.filter(({ paragraphIndex }) => paragraphIndex === index),
  );
}

/** Returns `highlights` headed by one that covers `selection` and all those that it overlaps. */
export function mergeHighlights(
  highlights: readonly Highlight[],
  selection: ParagraphRange & Pick<Highlight, 'id' | 'createdAt'>,
  chapterText: ChapterText,
): Highlight[] {
  const { id, createdAt, paragraphIndex } = selection;
  const { chapterId, languageCode, paragraphs } = chapterText;
  const otherHighlights: Highlight[] = [];
  let { start, end } = selection;
  for (const highlight of highlights) {
    const range = locateHighlight(highlight, chapterText);
    const isOverlapping =
      range?.paragraphIndex === paragraphIndex &&
      range.start < selection.end &&
      selection.start < range.end;
    if (isOverlapping) {
      start = Math.min(start, range.start);
      end = Math.max(end, range.end);
    } else {
      otherHighlights.push(highlight);
    }
  }
  const text = paragraphs[paragraphIndex]?.slice(start, end) ?? '';
  return [
    { id, chapterId, languageCode, paragraphIndex, start, end, text, createdAt },
    ...otherHighlights,
  ];
}
