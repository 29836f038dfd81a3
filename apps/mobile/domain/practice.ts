import type { QuestionSummary } from '@hardhat-ready/content';
import { isAnswered, type Attempt } from './attempt';
import { groupItems } from './collections';
import type { QuestionStats } from './questionStats';
import { shuffleItems, type RandomFunction } from './random';
import { SECOND_MS } from './time';

/** Returns one group for each case study, and a group of one for every other question. */
export function groupByCaseStudy(questions: readonly QuestionSummary[]): QuestionSummary[][] {
  return [...groupItems(questions, (question) => question.caseStudyId ?? question.id).values()];
}

/**
 * Selects up to `maxCount` questions: unseen first, then the least recently answered.
 * A case study is never split, so the result can be shorter than `maxCount`.
 */
export function selectPracticeQuestions(
  questions: readonly QuestionSummary[],
  questionStats: QuestionStats,
  maxCount: number,
  random: RandomFunction,
): string[] {
  const groups = shuffleItems(groupByCaseStudy(questions), random)
    .map((group) => ({
      ids: group.map((question) => question.id),
      lastAnsweredAt: Math.min(...group.map(({ id }) => questionStats[id]?.lastAnsweredAt ?? 0)),
    }))
    .sort((first, second) => first.lastAnsweredAt - second.lastAnsweredAt);

  const questionIds: string[] = [];
  for (const { ids } of groups) {
    if (questionIds.length + ids.length <= maxCount) questionIds.push(...ids);
  }
  return questionIds;
}

/** Closes a practice attempt. Unanswered questions are removed and do not count as wrong. */
export function finishPracticeAttempt(attempt: Attempt, now: number): Attempt {
  const answers = attempt.answers.filter(isAnswered);
  const lastAnsweredAt = answers.at(-1)?.answeredAt ?? attempt.startedAt;
  return {
    ...attempt,
    answers,
    total: answers.length,
    state: 'submitted',
    submittedAt: now,
    durationSec: Math.max(0, Math.round((lastAnsweredAt - attempt.startedAt) / SECOND_MS)),
  };
}
