import type { Statement } from '@hardhat-ready/content';
import { shuffleItems } from '../random';
import { SECOND_MS } from '../time';
import {
  addComboAnswer,
  NEW_ROUND,
  type ComboScoring,
  type BaseRound,
  type RoundSetup,
} from './round';
import { getItemAt } from '../collections';

export const SPRINT_DURATION_MS = 60 * SECOND_MS;
export const UNTIMED_STATEMENT_COUNT = 18;
export const SPRINT_SCORING: ComboScoring = { basePoints: 10, comboStep: 3, penalty: 20 };

export interface SprintRound extends BaseRound {
  statements: Statement[];
  statementIndex: number;
  /** Null in an untimed round. */
  remainingMs: number | null;
  /** True after a wrong answer, until the next statement. The timer is stopped. */
  isRevealed: boolean;
  missedStatements: Statement[];
}

export function createSprintRound(
  statements: Statement[],
  { random, isUntimed }: RoundSetup,
): SprintRound {
  const shuffledStatements = shuffleItems(statements, random);
  return {
    ...NEW_ROUND,
    statements: isUntimed
      ? shuffledStatements.slice(0, UNTIMED_STATEMENT_COUNT)
      : shuffledStatements,
    statementIndex: 0,
    remainingMs: isUntimed ? null : SPRINT_DURATION_MS,
    isRevealed: false,
    missedStatements: [],
  };
}

export function showNextStatement(round: SprintRound): SprintRound {
  if (round.statementIndex === round.statements.length - 1) return { ...round, isOver: true };
  return { ...round, statementIndex: round.statementIndex + 1, isRevealed: false };
}

export function answerStatement(round: SprintRound, isTrue: boolean): SprintRound {
  if (round.isRevealed) return round;
  const statement = getItemAt(round.statements, round.statementIndex);
  const isCorrect = statement.isTrue === isTrue;
  const tally = addComboAnswer(round.tally, isCorrect, SPRINT_SCORING);
  if (isCorrect) return showNextStatement({ ...round, tally });
  const missedStatements = [...round.missedStatements, statement];
  return { ...round, tally, missedStatements, isRevealed: true };
}

export function advanceSprintTimer(round: SprintRound, elapsedMs: number): SprintRound {
  if (round.remainingMs === null || round.isRevealed) return round;
  const remainingMs = Math.max(0, round.remainingMs - elapsedMs);
  return { ...round, remainingMs, isOver: remainingMs === 0 };
}
