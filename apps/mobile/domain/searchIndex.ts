import MiniSearch, { type SearchOptions } from 'minisearch';
import type { SearchDocument, SearchResult } from './searchDocuments';

/** A slice ends at the first document that takes it past this many characters. */
export const SLICE_CHARACTER_LIMIT = 6000;

const MIN_PREFIX_LENGTH = 3;
const TITLE_BOOST = 3;
/** Chapters and signs are few and would otherwise rank below the many short questions. */
const KIND_BOOSTS = { question: 1, chapter: 2, sign: 1.5 };
const LOCKED_BOOST = 0.5;

const STOP_WORDS = new Set(
  'a an and are be do for how i in is it my of on or should that the to what you your'.split(' '),
);

const splitWords: (text: string) => string[] = MiniSearch.getDefault('tokenize');

/** Lower-cases `text` and removes its accents. Polish ł has no Unicode decomposition. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l');
}

function getMaxEditDistance(term: string): number | false {
  if (term.length < 4) return false;
  return term.length < 6 ? 1 : 2;
}

/** The first strategy with a match is used, so a correct spelling brings in no similar words. */
const SEARCH_STRATEGIES: SearchOptions[] = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: getMaxEditDistance },
  { combineWith: 'OR' },
];

/** A full-text index that is built in slices, so that the caller can yield between them. */
export class SearchIndex {
  isComplete = false;

  private readonly miniSearch = new MiniSearch<SearchDocument>({
    fields: ['title', 'body'],
    storeFields: ['kind', 'isLocked'],
    tokenize: (text) => splitWords(foldText(text)),
    processTerm: (term) => (STOP_WORDS.has(term) ? null : term),
    searchOptions: {
      boost: { title: TITLE_BOOST },
      prefix: (term) => term.length >= MIN_PREFIX_LENGTH,
      boostDocument: (_id, _term, storedFields) => {
        const { kind, isLocked } = storedFields as Omit<SearchResult, 'id'>;
        return KIND_BOOSTS[kind] * (isLocked ? LOCKED_BOOST : 1);
      },
    },
  });

  constructor(private readonly documents: Iterator<SearchDocument, void>) {}

  addNextSlice(): void {
    let characterCount = 0;
    while (characterCount < SLICE_CHARACTER_LIMIT) {
      const { done, value: document } = this.documents.next();
      if (done) {
        this.isComplete = true;
        return;
      }
      this.miniSearch.add(document);
      characterCount += document.title.length + document.body.length;
    }
  }

  /** Returns the best match first. */
  search(query: string): SearchResult[] {
    for (const strategy of SEARCH_STRATEGIES) {
      const matches = this.miniSearch.search(query, strategy);
      if (matches.length === 0) continue;
      return matches.map(({ id, kind, isLocked }) => ({ id, kind, isLocked }));
    }
    return [];
  }
}
