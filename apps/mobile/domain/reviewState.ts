import { default_w, forgetting_curve, fsrs, Rating, type FSRSState } from 'ts-fsrs';
import { computeOnce } from './computeOnce';
import { DAY_MS } from './time';

/** An answer is spaced when its question was not answered in this period before it. */
export const MIN_SPACING_MS = DAY_MS / 2;
/** FSRS defines `stability` as the days until recall falls to this probability. */
const DUE_RECALL_PROBABILITY = 0.9;
/** Revision lasts weeks, and FSRS would schedule a known question for months later. */
const MAX_STABILITY_DAYS = 14;
const OUTCOME_LIMIT = 8;

const CORRECT_OUTCOME = '1';
export const WRONG_OUTCOME = '0';

/** The FSRS memory state of one question, with the results of its spaced answers. */
export interface ReviewState extends FSRSState {
  /** The time of the latest spaced answer. */
  reviewedAt: number;
  isFirstCorrect: boolean;
  /** One character for each of the latest spaced answers, oldest first. */
  outcomes: string;
}

const getScheduler = computeOnce(() => fsrs());

/** Rounds to three significant digits, which keeps the stored summary small. */
function getNextMemory(memory: FSRSState | null, elapsedDays: number, rating: Rating): FSRSState {
  const { stability, difficulty } = getScheduler().next_state(memory, elapsedDays, rating);
  return {
    stability: Math.min(MAX_STABILITY_DAYS, Number(stability.toPrecision(3))),
    difficulty: Number(difficulty.toPrecision(3)),
  };
}

export function getElapsedDays(review: ReviewState, now: number): number {
  return (now - review.reviewedAt) / DAY_MS;
}

/** A correct first answer is rated Easy, because it was known without any teaching. */
export function createReviewState(isCorrect: boolean, answeredAt: number): ReviewState {
  return {
    ...getNextMemory(null, 0, isCorrect ? Rating.Easy : Rating.Again),
    reviewedAt: answeredAt,
    isFirstCorrect: isCorrect,
    outcomes: isCorrect ? CORRECT_OUTCOME : WRONG_OUTCOME,
  };
}

export function applySpacedAnswer(
  review: ReviewState,
  isCorrect: boolean,
  answeredAt: number,
): ReviewState {
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const outcomes = review.outcomes + (isCorrect ? CORRECT_OUTCOME : WRONG_OUTCOME);
  return {
    ...getNextMemory(review, getElapsedDays(review, answeredAt), rating),
    reviewedAt: answeredAt,
    isFirstCorrect: review.isFirstCorrect,
    outcomes: outcomes.slice(-OUTCOME_LIMIT),
  };
}

/** A correct repeat is no evidence of learning. A wrong one brings the next review forward. */
export function applyRepeatedAnswer(review: ReviewState, isCorrect: boolean): ReviewState {
  return isCorrect ? review : { ...review, ...getNextMemory(review, 0, Rating.Again) };
}

export function isReviewDue(review: ReviewState, now: number): boolean {
  return getElapsedDays(review, now) >= review.stability;
}

/** Returns 1 until the review is due, then falls along the FSRS forgetting curve. */
export function getRetention(review: ReviewState, now: number): number {
  if (!isReviewDue(review, now)) return 1;
  const recall = forgetting_curve(default_w, getElapsedDays(review, now), review.stability);
  return recall / DUE_RECALL_PROBABILITY;
}
