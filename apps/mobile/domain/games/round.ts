import type { RandomFunction } from '../random';

export interface Tally {
  score: number;
  correctCount: number;
  wrongCount: number;
  /** Right answers since the last wrong one. */
  comboLength: number;
  /** The latest answer's change to `score`. */
  lastPoints: number;
}

/** The state that every game's round has. */
export interface BaseRound {
  tally: Tally;
  isOver: boolean;
}

export interface RoundOptions {
  isUntimed: boolean;
  /** Hazard Spot gives each hazard in words, for screen readers. */
  isDescribed: boolean;
}

export interface RoundSetup extends RoundOptions {
  random: RandomFunction;
}

export interface ComboScoring {
  basePoints: number;
  /** Right answers in a row that raise the multiplier by 1. */
  comboStep: number;
  penalty: number;
}

const MAX_MULTIPLIER = 4;
const STAR_SCORES = [100, 275, 450];

export const MAX_STAR_COUNT = STAR_SCORES.length;

export const NEW_ROUND: BaseRound = {
  tally: { score: 0, correctCount: 0, wrongCount: 0, comboLength: 0, lastPoints: 0 },
  isOver: false,
};

export function countAnswers(tally: Tally): number {
  return tally.correctCount + tally.wrongCount;
}

export function addCorrectAnswer(tally: Tally, points: number): Tally {
  return {
    ...tally,
    score: tally.score + points,
    correctCount: tally.correctCount + 1,
    comboLength: tally.comboLength + 1,
    lastPoints: points,
  };
}

/** The score stops at 0. */
export function addWrongAnswer(tally: Tally, penalty: number): Tally {
  const score = Math.max(0, tally.score - penalty);
  return {
    ...tally,
    score,
    wrongCount: tally.wrongCount + 1,
    comboLength: 0,
    lastPoints: score - tally.score,
  };
}

/** Returns the multiplier that the next right answer gets. */
export function getMultiplier(tally: Tally, scoring: ComboScoring): number {
  return Math.min(MAX_MULTIPLIER, 1 + Math.floor(tally.comboLength / scoring.comboStep));
}

export function addComboAnswer(tally: Tally, isCorrect: boolean, scoring: ComboScoring): Tally {
  return isCorrect
    ? addCorrectAnswer(tally, scoring.basePoints * getMultiplier(tally, scoring))
    : addWrongAnswer(tally, scoring.penalty);
}

export function countStars(score: number): number {
  return STAR_SCORES.filter((starScore) => score >= starScore).length;
}
