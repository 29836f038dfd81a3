import {
  CASE_STUDY_QUESTION_COUNT,
  MOCK_BEHAVIOURAL_QUESTION_COUNT,
  MOCK_CORE_QUESTION_COUNT,
  type QuestionSummary,
} from '@hardhat-ready/content';
import type { AttemptSetup } from './attempt';
import { groupItems } from './collections';
import { groupByCaseStudy } from './practice';
import type { QuestionStats } from './questionStats';
import { shuffleItems, type RandomFunction } from './random';

export const FRESH_MOCK_TITLE = 'Fresh mock';
/** Keeps the mock broad when the least seen questions are all in a few topics. */
const MAX_TOPIC_QUESTION_COUNT = 4;

/** Sorts groups of questions by their answer count, breaking ties at random. */
function sortByExposure(
  groups: readonly QuestionSummary[][],
  stats: QuestionStats,
  random: RandomFunction,
): { questionIds: string[]; answerCount: number }[] {
  return shuffleItems(groups, random)
    .map((group) => ({
      questionIds: group.map(({ id }) => id),
      answerCount: group.reduce((sum, { id }) => sum + (stats[id]?.seen ?? 0), 0),
    }))
    .sort((first, second) => first.answerCount - second.answerCount);
}

function selectCoreQuestions(
  questions: readonly QuestionSummary[],
  stats: QuestionStats,
  random: RandomFunction,
): string[] {
  const topics = [...groupItems(questions, (question) => question.topicId).values()];
  const candidates = shuffleItems(topics, random).flatMap((topicQuestions) =>
    sortByExposure(groupByCaseStudy(topicQuestions), stats, random)
      .slice(0, MAX_TOPIC_QUESTION_COUNT)
      .map((candidate, topicRank) => ({ ...candidate, topicRank })),
  );
  return candidates
    .sort(
      (first, second) =>
        first.answerCount - second.answerCount || first.topicRank - second.topicRank,
    )
    .slice(0, MOCK_CORE_QUESTION_COUNT)
    .flatMap(({ questionIds }) => questionIds);
}

/** Assembles 44 core questions, then two whole case studies, from those answered least often. */
export function assembleFreshMock(
  questions: readonly QuestionSummary[],
  stats: QuestionStats,
  random: RandomFunction,
): AttemptSetup {
  const coreQuestions = questions.filter((question) => !question.caseStudyId);
  const caseStudies = groupByCaseStudy(questions.filter((question) => question.caseStudyId));
  const coreIds = shuffleItems(selectCoreQuestions(coreQuestions, stats, random), random);
  const behaviouralIds = sortByExposure(caseStudies, stats, random)
    .slice(0, MOCK_BEHAVIOURAL_QUESTION_COUNT / CASE_STUDY_QUESTION_COUNT)
    .flatMap(({ questionIds }) => questionIds);
  return { title: FRESH_MOCK_TITLE, questionIds: [...coreIds, ...behaviouralIds] };
}
