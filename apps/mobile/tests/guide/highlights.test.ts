import fc from 'fast-check';
import { locateHighlight, MAX_HIGHLIGHT_COUNT, mergeHighlights } from '@/domain/highlights';
import { launchStores } from '../support/device';

const PARAGRAPH = 'Rails come first. Nets come second.';
const CHAPTER_TEXT = {
  chapterId: 'ch-01-1',
  languageCode: 'en',
  paragraphs: [PARAGRAPH, PARAGRAPH],
};

function addRanges(ranges, chapterText = CHAPTER_TEXT, highlights = []) {
  return ranges.reduce(
    (merged, [start, end, paragraphIndex = 0], index) =>
      mergeHighlights(
        merged,
        { id: `id-${index}`, createdAt: 0, paragraphIndex, start, end },
        chapterText,
      ),
    highlights,
  );
}

function getTexts(highlights) {
  return highlights.map(({ text }) => text);
}

test('a range that overlaps two highlights joins them', () => {
  const highlights = addRanges([
    [0, 10],
    [18, 27],
    [6, 22],
  ]);
  expect(getTexts(highlights)).toEqual(['Rails come first. Nets come']);
});

test('highlights in different languages stay separate', () => {
  const romanianText = { ...CHAPTER_TEXT, languageCode: 'ro' };
  expect(addRanges([[0, 10]], romanianText, addRanges([[0, 10]]))).toHaveLength(2);
});

test('merged highlights cover each selected character exactly once', () => {
  const range = fc
    .tuple(fc.nat(PARAGRAPH.length - 1), fc.integer({ min: 1, max: 12 }), fc.nat(1))
    .map(([start, length, index]) => [start, Math.min(start + length, PARAGRAPH.length), index]);
  const listCharacters = ([start, end, paragraphIndex]) =>
    Array.from({ length: end - start }, (_, offset) => `${paragraphIndex}:${start + offset}`);
  fc.assert(
    fc.property(fc.array(range), (ranges) => {
      const coveredCharacters = addRanges(ranges).flatMap(({ start, end, paragraphIndex }) =>
        listCharacters([start, end, paragraphIndex]),
      );
      expect(coveredCharacters.sort()).toEqual([...new Set(ranges.flatMap(listCharacters))].sort());
    }),
    { seed: 1 },
  );
});

test.each([
  ['moved in its paragraph', ['Then: Nets come second.'], { paragraphIndex: 0, start: 6, end: 23 }],
  ['moved to another', ['New.', 'Nets come second.'], { paragraphIndex: 1, start: 0, end: 17 }],
  ['been removed', ['Nets come third.'], null],
])('locates a highlight whose text has %s', (_, paragraphs, expectedRange) => {
  const [highlight] = addRanges([[18, 35]]);
  expect(locateHighlight(highlight, { ...CHAPTER_TEXT, paragraphs })).toEqual(expectedRange);
});

test('a repeated word is located where it was selected', () => {
  const [highlight] = addRanges([[23, 27]]);
  expect(locateHighlight(highlight, CHAPTER_TEXT).start).toBe(23);
});

test('the store refuses a highlight beyond MAX_HIGHLIGHT_COUNT', async () => {
  const { stores } = await launchStores();
  stores.highlights.setState({
    highlights: Array(MAX_HIGHLIGHT_COUNT).fill(addRanges([[0, 5]])[0]),
  });

  const isSaved = stores.highlights
    .getState()
    .add(CHAPTER_TEXT, { paragraphIndex: 1, start: 0, end: 5 });

  expect(isSaved).toBe(false);
});
