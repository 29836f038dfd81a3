import type { TextRange } from './textRange';

interface Abbreviations {
  /** These never end a sentence. */
  always: string[];
  /** These are also words or units, and continue the sentence only before a number. */
  beforeNumber: string[];
}

const COMMON_ABBREVIATIONS: Abbreviations = {
  always: ['e.g', 'i.e', 'approx', 'cf', 'vs', 'mr', 'mrs', 'ms', 'dr', 'prof'],
  beforeNumber: ['no', 'nos', 'nr', 'art', 'reg', 'regs', 'sch', 'para', 'fig', 'max', 'min'],
};

const ABBREVIATIONS_BY_LANGUAGE: Record<string, Abbreviations> = {
  ro: {
    always: ['ex', 'aprox', 'cca', 'resp', 'dl', 'dna', 'ing', 'str', 'lit', 'alin'],
    beforeNumber: ['pct', 'pag', 'cap', 'tel'],
  },
  pl: {
    always: ['np', 'tj', 'tzn', 'tzw', 'm.in', 'ang', 'ds', 'zob', 'ul', 'inż', 'mgr', 'dz', 'u'],
    beforeNumber: ['ok', 'ust', 'pkt', 'poz', 'godz', 'str', 'rys', 'maks', 'tel'],
  },
};

const SENTENCE_END_PATTERN = /([.!?…]+["'”’»)]*)\s+/g;
const OPENING_PUNCTUATION_PATTERN = /^["'“‘„«(]+/;

function continuesSentence(word: string, nextCharacter: string, languageCode: string): boolean {
  const isNextLowerCase = nextCharacter !== nextCharacter.toUpperCase();
  if (isNextLowerCase) return true;
  if (!word.endsWith('.')) return false;
  const stem = word.slice(0, -1).replace(OPENING_PUNCTUATION_PATTERN, '').toLowerCase();
  return [COMMON_ABBREVIATIONS, ABBREVIATIONS_BY_LANGUAGE[languageCode]].some(
    (abbreviations) =>
      abbreviations?.always.includes(stem) ||
      (/\d/.test(nextCharacter) && abbreviations?.beforeNumber.includes(stem)),
  );
}

/** Returns the sentences of `text`, without the spaces between them. */
export function splitSentences(text: string, languageCode: string): TextRange[] {
  const sentences: TextRange[] = [];
  let start = 0;
  for (const match of text.matchAll(SENTENCE_END_PATTERN)) {
    const [separator, punctuation = ''] = match;
    const { index } = match;
    const end = index + punctuation.length;
    const nextStart = index + separator.length;
    const word = text.slice(text.lastIndexOf(' ', index) + 1, end);
    if (continuesSentence(word, text.charAt(nextStart), languageCode)) continue;
    sentences.push({ start, end });
    start = nextStart;
  }
  return start < text.length ? [...sentences, { start, end: text.length }] : sentences;
}
