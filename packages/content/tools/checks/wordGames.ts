import { isEqual, uniq } from 'es-toolkit';
import type { FillInRule } from '../../src';
import type { Content } from '../content';
import { checkValue, type Fault } from '../faults';

const STATEMENT_COUNT = 200;
const FILL_IN_RULE_COUNT = 120;

export function checkStatements({ games: { statements } }: Content): Fault[] {
  const trueCount = statements.filter((statement) => statement.isTrue).length;
  return [
    ...checkValue('statements', 'count', statements.length, STATEMENT_COUNT),
    ...checkValue('statements', 'isTrue count', trueCount, STATEMENT_COUNT / 2),
  ];
}

export function checkFillInRules({ games: { rules } }: Content): Fault[] {
  return [
    ...checkValue('rules', 'count', rules.length, FILL_IN_RULE_COUNT),
    ...rules.flatMap(checkFillInRule),
  ];
}

export function checkFillInRule({ id, text, answers, distractors }: FillInRule): Fault[] {
  const faults: Fault[] = [];
  const blanks = (text.match(/\{\d+\}/g) ?? []).sort();
  const expectedBlanks = answers.map((_, index) => `{${index + 1}}`);
  if (!isEqual(blanks, expectedBlanks)) {
    const message = `Expected blanks [${expectedBlanks}] to match answers, found [${blanks}]`;
    faults.push({ itemId: id, field: 'text', message });
  }
  const tiles = [...answers, ...distractors].map((tile) => tile.toLowerCase());
  if (uniq(tiles).length < tiles.length) {
    const message = 'answers and distractors must all be different';
    faults.push({ itemId: id, field: 'distractors', message });
  }
  return faults;
}
