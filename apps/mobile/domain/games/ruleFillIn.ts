import type { FillInRule } from '@hardhat-ready/content';
import { shuffleItems } from '../random';
import {
  addComboAnswer,
  NEW_ROUND,
  type ComboScoring,
  type BaseRound,
  type RoundSetup,
} from './round';
import { getItemAt } from '../collections';

const RULES_PER_ROUND = 6;
const BLANK_PATTERN = /\{(\d)\}/g;

export const FILL_IN_SCORING: ComboScoring = { basePoints: 30, comboStep: 1, penalty: 20 };

/** A tile is an index into `getTileTexts`, so it is the same in every language. */
export interface RulePuzzle {
  rule: FillInRule;
  tileOrder: number[];
}

export interface FillInRound extends BaseRound {
  puzzles: RulePuzzle[];
  puzzleIndex: number;
  /** The tile in each blank. Blank n is right when it holds tile n. */
  blankTiles: (number | null)[];
  isRevealed: boolean;
  missedRules: FillInRule[];
}

export type RuleToken = { word: string } | { blankIndex: number };

export function getTileTexts(rule: FillInRule): string[] {
  return [...rule.answers, ...rule.distractors];
}

export function fillRuleText(rule: FillInRule, blankTexts: readonly string[]): string {
  return rule.text.replace(BLANK_PATTERN, (_, number) => getItemAt(blankTexts, Number(number) - 1));
}

/** Splits `text` at spaces. A group holds a blank together with its punctuation. */
export function splitRuleText(text: string): RuleToken[][] {
  return text.split(' ').map((group) =>
    group.split(BLANK_PATTERN).flatMap((part, partIndex): RuleToken[] => {
      // split() puts the captured blank numbers at odd indexes.
      if (partIndex % 2 === 1) return [{ blankIndex: Number(part) - 1 }];
      return part ? [{ word: part }] : [];
    }),
  );
}

function createEmptyBlanks({ rule }: RulePuzzle): null[] {
  return rule.answers.map(() => null);
}

export function createFillInRound(rules: FillInRule[], { random }: RoundSetup): FillInRound {
  const puzzles = shuffleItems(rules, random)
    .slice(0, RULES_PER_ROUND)
    .map((rule) => ({ rule, tileOrder: shuffleItems([...getTileTexts(rule).keys()], random) }));
  return {
    ...NEW_ROUND,
    puzzles,
    puzzleIndex: 0,
    blankTiles: createEmptyBlanks(getItemAt(puzzles, 0)),
    isRevealed: false,
    missedRules: [],
  };
}

/** Returns the empty blank that comes first in `text`. A translation may reorder the blanks. */
export function findNextBlank(round: FillInRound, text: string): number | undefined {
  return [...text.matchAll(BLANK_PATTERN)]
    .map(([, number]) => Number(number) - 1)
    .find((blankIndex) => round.blankTiles[blankIndex] === null);
}

/** A null `tile` empties the blank. */
export function setBlank(round: FillInRound, blankIndex: number, tile: number | null): FillInRound {
  if (round.isRevealed || (tile !== null && round.blankTiles.includes(tile))) return round;
  const blankTiles = round.blankTiles.map((currentTile, index) =>
    index === blankIndex ? tile : currentTile,
  );
  return { ...round, blankTiles };
}

export function checkRule(round: FillInRound): FillInRound {
  if (round.isRevealed || round.blankTiles.includes(null)) return round;
  const { rule } = getItemAt(round.puzzles, round.puzzleIndex);
  const isCorrect = round.blankTiles.every((tile, blankIndex) => tile === blankIndex);
  return {
    ...round,
    isRevealed: true,
    tally: addComboAnswer(round.tally, isCorrect, FILL_IN_SCORING),
    missedRules: isCorrect ? round.missedRules : [...round.missedRules, rule],
  };
}

export function showNextRule(round: FillInRound): FillInRound {
  const puzzleIndex = round.puzzleIndex + 1;
  const puzzle = round.puzzles[puzzleIndex];
  if (!puzzle) return { ...round, isOver: true };
  return { ...round, puzzleIndex, blankTiles: createEmptyBlanks(puzzle), isRevealed: false };
}
