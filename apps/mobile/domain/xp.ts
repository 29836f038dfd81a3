import type { Attempt } from './attempt';

const PRACTICE_ANSWER_XP = 10;
const MOCK_PASS_XP = 100;
export const MAX_GAME_XP = 50;

export function getAttemptXp(attempt: Attempt): number {
  if (attempt.mode === 'practice') return attempt.score * PRACTICE_ANSWER_XP;
  return attempt.passed ? MOCK_PASS_XP : 0;
}

export function getGameXp(score: number): number {
  return Math.min(MAX_GAME_XP, Math.floor(score / 10));
}
