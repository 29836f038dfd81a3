import { bundledContent } from '@hardhat-ready/content/bundle';
import { generateSearchDocuments } from '@/domain/searchDocuments';
import { foldText, SearchIndex, SLICE_CHARACTER_LIMIT } from '@/domain/searchIndex';
import { filterSigns } from '@/domain/signs';
import { library } from '../support/device';

function createDocument(id, title, body = '') {
  return { id, kind: 'question', isLocked: false, title, body };
}

function searchIds(documents, query) {
  const index = new SearchIndex(documents[Symbol.iterator]());
  while (!index.isComplete) index.addNextSlice();
  return index.search(query).map(({ id }) => id);
}

function listDocuments(isPremium) {
  const loadSigns = () => filterSigns(bundledContent.loadImages());
  const getTranslations = () => new Map();
  return [...generateSearchDocuments({ library, loadSigns, getTranslations, isPremium })];
}

test.each([
  ['Łańcuch żółty', 'lancuch zolty'],
  ['Înălțime și şanţ', 'inaltime si sant'],
  ['CO₂', 'co2'],
])('foldText folds "%s" to "%s"', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

describe('SearchIndex', () => {
  const documents = [
    createDocument('leader', 'The team leader', 'Holds the harness'),
    createDocument('ladder', 'The ladder angle'),
    createDocument('harness', 'Checking a harness'),
    createDocument('polish', 'Hałas i asbestos'),
  ];

  test.each([
    ['a prefix', 'ladd', ['ladder']],
    ['a misspelling', 'asbestus', ['polish']],
    ['a word typed without its accent', 'halas', ['polish']],
    ['a question with stop words', 'what is the angle of a ladder?', ['ladder']],
    ['a correct spelling, without similar words', 'ladder', ['ladder']],
    ['one word of two when no document has both', 'ladder zebra', ['ladder']],
    ['a title before a body', 'harness', ['harness', 'leader']],
    ['nothing for punctuation', '(*?', []],
  ])('matches %s', (_description, query, expectedIds) => {
    expect(searchIds(documents, query)).toEqual(expectedIds);
  });

  test('ends a slice at SLICE_CHARACTER_LIMIT', () => {
    const longBody = 'x'.repeat(SLICE_CHARACTER_LIMIT);
    const longDocuments = ['first', 'second'].map((id) => createDocument(id, 'ladder', longBody));
    const index = new SearchIndex(longDocuments.values());

    index.addNextSlice();

    expect(index.search('ladder').map(({ id }) => id)).toEqual(['first']);
  });
});

describe('generateSearchDocuments', () => {
  test('yields every question', () => {
    expect(listDocuments(false).filter(({ kind }) => kind === 'question')).toHaveLength(1096);
  });

  test('gives a locked question its stem and no other text', () => {
    expect(listDocuments(false).find(({ id }) => id === 'q-10-001')).toEqual({
      id: 'q-10-001',
      kind: 'question',
      isLocked: true,
      title: library.getQuestion('q-10-001').stem,
      body: '',
    });
  });

  test('gives a locked chapter no body', () => {
    const chapter = listDocuments(false).find(({ id }) => id === 'ch-01-2');
    expect(chapter).toMatchObject({ isLocked: true, body: '' });
  });

  test('locks nothing for a premium user', () => {
    expect(listDocuments(true).filter(({ isLocked }) => isLocked)).toEqual([]);
  });
});
