import { groupBy, uniq } from 'es-toolkit';
import type { Question } from '../../src';
import type { Content } from '../content';
import type { Fault } from '../faults';

/** Jaccard index of two questions' keywords from which they count as near-duplicates. */
const NEAR_DUPLICATE_SIMILARITY = 0.6;

const STOP_WORDS = new Set(
  `a an and are as at be by can do does for from has have how if in is it its must of on or should
  that the their them they this to was what when where which who why will with you your`.split(
    /\s+/,
  ),
);

export function checkNearDuplicates({ questions }: Content): Fault[] {
  const entries = questions.map((question) => ({ question, keywords: listKeywords(question) }));
  const faults: Fault[] = [];
  for (const [index, { question, keywords }] of entries.entries()) {
    for (const earlier of entries.slice(0, index)) {
      if (hasDifferentImages(question, earlier.question)) continue;
      const similarity = computeJaccardIndex(keywords, earlier.keywords);
      if (similarity >= NEAR_DUPLICATE_SIMILARITY) {
        const message = `Near-duplicate of ${earlier.question.id} (similarity ${similarity.toFixed(2)})`;
        faults.push({ itemId: question.id, field: 'stem', message });
      }
    }
  }
  return faults;
}

export function checkRepeatedExplanations({ questions }: Content): Fault[] {
  const groups = groupBy(questions, (question) => splitWords(question.explanation).join(' '));
  return Object.values(groups).flatMap(([first, ...repeats]) =>
    repeats.map(({ id }) => ({
      itemId: id,
      field: 'explanation',
      message: `Repeats the explanation of ${first?.id}`,
    })),
  );
}

export function checkRepeatedOptions({ questions }: Content): Fault[] {
  return questions
    .filter(({ options }) => uniq(options).length < options.length)
    .map(({ id }) => ({ itemId: id, field: 'options', message: 'Two options are identical' }));
}

/** The stem and the correct option together identify a question's learning point. */
function listKeywords({ stem, options, correctIndex }: Question): Set<string> {
  const words = splitWords(`${stem} ${options[correctIndex]}`);
  return new Set(words.filter((word) => !STOP_WORDS.has(word)));
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

function hasDifferentImages(first: Question, second: Question): boolean {
  return Boolean(first.imageRef && second.imageRef) && first.imageRef !== second.imageRef;
}

function computeJaccardIndex(first: Set<string>, second: Set<string>): number {
  let sharedCount = 0;
  for (const word of first) if (second.has(word)) sharedCount += 1;
  return sharedCount / (first.size + second.size - sharedCount);
}
