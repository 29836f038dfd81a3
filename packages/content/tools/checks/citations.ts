import { meanBy } from 'es-toolkit';
import type { Question } from '../../src';
import type { Content } from '../content';
import { checkValue, type Fault } from '../faults';

const NUMBERED_PROVISION_PERCENT = { min: 50, max: Infinity };
const NUMBERED_PROVISION_PATTERN = /, (regulation|section|schedule)s? \d/i;

export function checkCitationSources({ sources, questions, chapters, games }: Content): Fault[] {
  const citingItems = [
    ...questions,
    ...games.statements,
    ...games.rules,
    ...games.hazards,
    ...games.ppeJobs,
  ];
  const citations = [
    ...citingItems.map(({ id, ruleCitation }) => ({
      id,
      field: 'ruleCitation',
      text: ruleCitation,
    })),
    ...chapters.flatMap(({ id, ruleCitations }) =>
      ruleCitations.map((text) => ({ id, field: 'ruleCitations', text })),
    ),
  ];
  return citations
    .filter(
      ({ text }) => !sources.some(({ title }) => text === title || text.startsWith(`${title}, `)),
    )
    .map(({ id, field, text }) => ({
      itemId: id,
      field,
      message: `"${text}" does not start with a title from sources.json`,
    }));
}

export function checkNumberedProvisions({ questions }: Content): Fault[] {
  const percent = measureNumberedProvisions(questions);
  return checkValue(
    'questions',
    '% citing a numbered provision',
    percent,
    NUMBERED_PROVISION_PERCENT,
  );
}

/** Returns the percentage of `questions` that cite a numbered regulation, section or schedule. */
export function measureNumberedProvisions(questions: Question[]): number {
  return meanBy(questions, ({ ruleCitation }) =>
    NUMBERED_PROVISION_PATTERN.test(ruleCitation) ? 100 : 0,
  );
}
