import type { QuestionSummary } from '@hardhat-ready/content';
import { isAnswered, type Answer } from './attempt';
import {
  applyRepeatedAnswer,
  applySpacedAnswer,
  createReviewState,
  MIN_SPACING_MS,
  type ReviewState,
} from './reviewState';

export const WEAK_ACCURACY_LIMIT = 0.8;
export const WEAK_TOPIC_MIN_QUESTION_COUNT = 10;

export interface QuestionStat {
  seen: number;
  correct: number;
  lastAnsweredAt: number;
  lastWrongAt: number | null;
  review: ReviewState;
}

/** Keyed by question id. A question that was never answered has no entry. */
export type QuestionStats = Record<string, QuestionStat>;

/** Whether an answer at `now` would only repeat a question that was just seen. */
export function isRecentlyAnswered(stat: QuestionStat, now: number): boolean {
  return now - stat.lastAnsweredAt < MIN_SPACING_MS;
}

function getNextReview(
  stat: QuestionStat | undefined,
  isCorrect: boolean,
  answeredAt: number,
): ReviewState {
  if (!stat) return createReviewState(isCorrect, answeredAt);
  if (isRecentlyAnswered(stat, answeredAt)) return applyRepeatedAnswer(stat.review, isCorrect);
  return applySpacedAnswer(stat.review, isCorrect, answeredAt);
}

function applyAnswer(
  stat: QuestionStat | undefined,
  isCorrect: boolean,
  answeredAt: number,
): QuestionStat {
  // Attempts overlap, so answers do not always arrive in time order.
  const lastWrongAt = stat?.lastWrongAt ?? null;
  return {
    seen: (stat?.seen ?? 0) + 1,
    correct: (stat?.correct ?? 0) + (isCorrect ? 1 : 0),
    lastAnsweredAt: Math.max(stat?.lastAnsweredAt ?? 0, answeredAt),
    lastWrongAt: isCorrect ? lastWrongAt : Math.max(lastWrongAt ?? 0, answeredAt),
    review: getNextReview(stat, isCorrect, answeredAt),
  };
}

export function applyAnswers(stats: QuestionStats, answers: readonly Answer[]): QuestionStats {
  const updatedStats = { ...stats };
  for (const { questionId, correct, answeredAt } of answers.filter(isAnswered)) {
    updatedStats[questionId] = applyAnswer(updatedStats[questionId], correct, answeredAt);
  }
  return updatedStats;
}

/** Returns `now`, raised if needed so that a new answer is the latest after a clock rollback. */
export function getAnswerTimestamp(stat: QuestionStat | undefined, now: number): number {
  return Math.max(now, (stat?.lastAnsweredAt ?? 0) + 1);
}

export function isLatestAnswerWrong(stat: QuestionStat | undefined): boolean {
  return stat !== undefined && stat.lastWrongAt === stat.lastAnsweredAt;
}

export function isWeakQuestion(stat: QuestionStat | undefined): boolean {
  if (!stat) return false;
  return isLatestAnswerWrong(stat) || stat.correct / stat.seen < WEAK_ACCURACY_LIMIT;
}

export interface TopicProgress {
  questionCount: number;
  /** Distinct questions answered. */
  seenCount: number;
  /** Null when `seenCount` is 0. */
  accuracy: number | null;
  isWeak: boolean;
}

export function getTopicProgress(
  topicQuestions: readonly QuestionSummary[],
  stats: QuestionStats,
): TopicProgress {
  let seenCount = 0;
  let answerCount = 0;
  let correctCount = 0;
  for (const question of topicQuestions) {
    const stat = stats[question.id];
    if (!stat) continue;
    seenCount += 1;
    answerCount += stat.seen;
    correctCount += stat.correct;
  }
  const accuracy = answerCount > 0 ? correctCount / answerCount : null;
  const isWeak =
    accuracy !== null &&
    accuracy < WEAK_ACCURACY_LIMIT &&
    seenCount >= WEAK_TOPIC_MIN_QUESTION_COUNT;
  return { questionCount: topicQuestions.length, seenCount, accuracy, isWeak };
}
