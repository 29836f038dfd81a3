import { MOCK_QUESTION_COUNT } from '@hardhat-ready/content';
import type { Attempt, FinishedState } from './attempt';
import { groupItems } from './collections';
import type { ContentLibrary } from './contentLibrary';
import { SECOND_MS } from './time';

export const MOCK_DURATION_MINUTES = 45;
export const MOCK_DURATION_SEC = MOCK_DURATION_MINUTES * 60;
export const MOCK_PASS_MARK = 45;
export const MOCK_PASS_FRACTION = MOCK_PASS_MARK / MOCK_QUESTION_COUNT;

export function isPassingScore(score: number): boolean {
  return score >= MOCK_PASS_MARK;
}

export interface MockTimer {
  deadlineAt: number;
  /** The latest clock reading. An earlier reading means that the clock was set back. */
  observedAt: number;
}

export function createMockTimer(startedAt: number): MockTimer {
  return { deadlineAt: startedAt + MOCK_DURATION_SEC * SECOND_MS, observedAt: startedAt };
}

/** When the clock was set back, moves `deadlineAt` back equally, so that no time is gained. */
export function advanceMockTimer(timer: MockTimer, now: number): MockTimer {
  const rollbackMs = Math.max(0, timer.observedAt - now);
  return { deadlineAt: timer.deadlineAt - rollbackMs, observedAt: now };
}

export function getRemainingSeconds(timer: MockTimer): number {
  return Math.max(0, Math.ceil((timer.deadlineAt - timer.observedAt) / SECOND_MS));
}

export function finishMockAttempt(
  attempt: Attempt,
  timer: MockTimer,
  state: FinishedState,
): Attempt {
  return {
    ...attempt,
    state,
    submittedAt: Math.min(timer.observedAt, timer.deadlineAt),
    durationSec: MOCK_DURATION_SEC - getRemainingSeconds(timer),
    passed: state === 'abandoned' ? null : isPassingScore(attempt.score),
  };
}

export interface TopicScore {
  topicId: number;
  score: number;
  total: number;
}

/** Returns the score of each topic in `attempt`, lowest ratio of `score` to `total` first. */
export function getTopicScores(attempt: Attempt, library: ContentLibrary): TopicScore[] {
  const answersByTopic = groupItems(
    attempt.answers.filter(({ questionId }) => library.hasQuestion(questionId)),
    ({ questionId }) => library.getQuestionSummary(questionId).topicId,
  );
  return [...answersByTopic]
    .map(([topicId, answers]) => ({
      topicId,
      score: answers.filter((answer) => answer.correct).length,
      total: answers.length,
    }))
    .sort(
      (first, second) =>
        first.score / first.total - second.score / second.total || first.topicId - second.topicId,
    );
}
