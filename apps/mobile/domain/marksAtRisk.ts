import {
  MOCK_BEHAVIOURAL_QUESTION_COUNT,
  MOCK_CORE_QUESTION_COUNT,
  type QuestionSummary,
} from '@hardhat-ready/content';
import { fitFirstAnswerModel, getErrorFactor, type ErrorTally } from './firstAnswerModel';
import type { QuestionStats } from './questionStats';
import { getRetention, WRONG_OUTCOME, type ReviewState } from './reviewState';

/** The weight of a question's own first answer against the rate of similar questions. */
const FIRST_ANSWER_WEIGHT = 1 / 3;
/** The share of errors assumed to remain after study, until the user's own reviews show it. */
const PRIOR_REVIEW_FACTOR = 0.6;

/** Questions are grouped by their first answer and by their latest spaced answer. */
type ReviewGroup = 'known' | 'lapsed' | 'learned' | 'missed';
type ErrorRateFunction = (question: QuestionSummary) => number;

/** Returns the group that a question was in after the answer at `outcomeIndex`. */
function getReviewGroup(review: ReviewState, outcomeIndex: number): ReviewGroup {
  const isWrong = review.outcomes[outcomeIndex] === WRONG_OUTCOME;
  if (review.isFirstCorrect) return isWrong ? 'lapsed' : 'known';
  return isWrong ? 'missed' : 'learned';
}

/** Returns the error rate of an answered question once its feedback is wholly forgotten. */
function getUnstudiedRate(firstAnswerRate: number, review: ReviewState): number {
  const ownRate = review.isFirstCorrect ? 0 : 1;
  return firstAnswerRate + FIRST_ANSWER_WEIGHT * (ownRate - firstAnswerRate);
}

/** The questions that have the same `isFirstCorrect` and `outcomes` as `review`. */
interface OutcomePattern {
  review: ReviewState;
  questionCount: number;
  unstudiedRateSum: number;
}

/** Few patterns occur, so tallying them takes about as long for any length of history. */
function groupByOutcomes(
  questions: readonly QuestionSummary[],
  stats: QuestionStats,
  getFirstAnswerRate: ErrorRateFunction,
): OutcomePattern[] {
  const firstCorrectPatterns = new Map<string, OutcomePattern>();
  const firstWrongPatterns = new Map<string, OutcomePattern>();
  for (const question of questions) {
    const review = stats[question.id]?.review;
    if (!review) continue;
    const patterns = review.isFirstCorrect ? firstCorrectPatterns : firstWrongPatterns;
    let pattern = patterns.get(review.outcomes);
    if (!pattern) {
      pattern = { review, questionCount: 0, unstudiedRateSum: 0 };
      patterns.set(review.outcomes, pattern);
    }
    pattern.questionCount += 1;
    pattern.unstudiedRateSum += getUnstudiedRate(getFirstAnswerRate(question), review);
  }
  return [...firstCorrectPatterns.values(), ...firstWrongPatterns.values()];
}

/** Compares the errors in each group's spaced reviews with those expected without study. */
function tallyReviews(
  questions: readonly QuestionSummary[],
  stats: QuestionStats,
  getFirstAnswerRate: ErrorRateFunction,
): Record<ReviewGroup, ErrorTally> {
  const tallies = {
    known: { observed: 0, expected: 0 },
    lapsed: { observed: 0, expected: 0 },
    learned: { observed: 0, expected: 0 },
    missed: { observed: 0, expected: 0 },
  };
  for (const pattern of groupByOutcomes(questions, stats, getFirstAnswerRate)) {
    const { review, questionCount, unstudiedRateSum } = pattern;
    for (let index = 1; index < review.outcomes.length; index++) {
      const tally = tallies[getReviewGroup(review, index - 1)];
      tally.expected += unstudiedRateSum;
      if (review.outcomes[index] === WRONG_OUTCOME) tally.observed += questionCount;
    }
  }
  return tallies;
}

/** Returns a function that gives the probability that a mock draws a question from `questions`. */
export function createMockWeightFunction(
  questions: readonly QuestionSummary[],
): (question: QuestionSummary) => number {
  const behaviouralCount = questions.filter((question) => question.caseStudyId).length;
  const behaviouralWeight = MOCK_BEHAVIOURAL_QUESTION_COUNT / behaviouralCount;
  const coreWeight = MOCK_CORE_QUESTION_COUNT / (questions.length - behaviouralCount);
  return (question) => (question.caseStudyId ? behaviouralWeight : coreWeight);
}

/**
 * Returns a function that gives the marks a question is expected to lose in a mock at `now`: the
 * probability that it is drawn from `questions`, times the probability of a wrong answer.
 */
export function fitMarksAtRisk(
  questions: readonly QuestionSummary[],
  stats: QuestionStats,
  now: number,
): (question: QuestionSummary) => number {
  const getFirstAnswerRate = fitFirstAnswerModel(questions, stats);
  const reviewTallies = tallyReviews(questions, stats, getFirstAnswerRate);
  const getMockWeight = createMockWeightFunction(questions);

  return (question) => {
    const weight = getMockWeight(question);
    const firstAnswerRate = getFirstAnswerRate(question);
    const review = stats[question.id]?.review;
    if (!review) return weight * firstAnswerRate;
    const tally = reviewTallies[getReviewGroup(review, review.outcomes.length - 1)];
    const studyGain = Math.max(0, 1 - getErrorFactor(tally, PRIOR_REVIEW_FACTOR));
    const retainedGain = studyGain * getRetention(review, now);
    return weight * getUnstudiedRate(firstAnswerRate, review) * (1 - retainedGain);
  };
}
