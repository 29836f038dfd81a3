import type { QuestionSummary } from '@hardhat-ready/content';
import { fitFirstAnswerModel } from './firstAnswerModel';
import { createMockWeightFunction } from './marksAtRisk';
import { groupByCaseStudy } from './practice';
import { isRecentlyAnswered, type QuestionStat, type QuestionStats } from './questionStats';
import { shuffleItems, type RandomFunction } from './random';
import { getElapsedDays, isReviewDue, WRONG_OUTCOME, type ReviewState } from './reviewState';

/** The share of a plan that is reserved for due reviews. */
const REVIEW_SHARE = 1 / 5;
/** The share of random unseen questions, which retests a topic that began with correct guesses. */
const SAMPLE_SHARE = 1 / 5;
/** A priority is scaled at random by 1 to 1 + this, so that one topic does not fill the plan. */
const PRIORITY_JITTER = 0.5;
/** The error rate of similar questions counts as this many of a question's own answers. */
const PRIOR_ANSWER_COUNT = 2;
/** A review has its full effect this long after a mistake. Each correct answer doubles it. */
const FULL_EFFECT_DAYS = 7;

/** A lower rank is always selected first. */
const RANKS = { unseenOrDue: 0, notDue: 1, recentlyAnswered: 2 };

export interface PlanRequest {
  /** The whole bank. */
  questions: readonly QuestionSummary[];
  unlockedQuestions: readonly QuestionSummary[];
  stats: QuestionStats;
  questionCount: number;
  now: number;
  random: RandomFunction;
}

/** One question, or the questions of one case study. */
interface Candidate {
  questionIds: string[];
  rank: number;
  priority: number;
  isUnseen: boolean;
}

function getRank(stat: QuestionStat | undefined, now: number): number {
  if (!stat) return RANKS.unseenOrDue;
  if (isRecentlyAnswered(stat, now)) return RANKS.recentlyAnswered;
  return isReviewDue(stat.review, now) ? RANKS.unseenOrDue : RANKS.notDue;
}

/**
 * Returns the error rate over the spaced answers, discounted while the latest is recent: a question
 * that was often missed is likely to be forgotten again, but an early review adds little.
 */
function getReviewGain(review: ReviewState, firstAnswerRate: number, now: number): number {
  const { outcomes } = review;
  const wrongCount = outcomes.split(WRONG_OUTCOME).length - 1;
  const errorRate =
    (wrongCount + PRIOR_ANSWER_COUNT * firstAnswerRate) / (outcomes.length + PRIOR_ANSWER_COUNT);
  const correctStreak = outcomes.length - 1 - outcomes.lastIndexOf(WRONG_OUTCOME);
  const fullEffectDays = FULL_EFFECT_DAYS * 2 ** correctStreak;
  return errorRate * Math.min(1, getElapsedDays(review, now) / fullEffectDays);
}

function rankCandidates(request: PlanRequest): Candidate[] {
  const { questions, unlockedQuestions, stats, now, random } = request;
  const getFirstAnswerRate = fitFirstAnswerModel(questions, stats);
  const getMockWeight = createMockWeightFunction(questions);
  return groupByCaseStudy(unlockedQuestions)
    .map((group) => {
      let rank = RANKS.recentlyAnswered;
      let marksToGain = 0;
      for (const question of group) {
        const stat = stats[question.id];
        const firstAnswerRate = getFirstAnswerRate(question);
        const gain = stat ? getReviewGain(stat.review, firstAnswerRate, now) : firstAnswerRate;
        marksToGain += getMockWeight(question) * gain;
        rank = Math.min(rank, getRank(stat, now));
      }
      return {
        questionIds: group.map((question) => question.id),
        rank,
        priority: (marksToGain / group.length) * (1 + PRIORITY_JITTER * random()),
        isUnseen: group.some((question) => !stats[question.id]),
      };
    })
    .sort((first, second) => first.rank - second.rank || second.priority - first.priority);
}

/** Selects due reviews, random unseen questions, then those with the most marks to gain. */
export function selectPlanQuestions(request: PlanRequest): string[] {
  const { questionCount, random } = request;
  const candidates = rankCandidates(request);
  const selection = new Set<Candidate>();
  let selectedCount = 0;

  function fillSelection(source: readonly Candidate[], maxCount: number): void {
    for (const candidate of source) {
      if (selectedCount === maxCount) return;
      const nextCount = selectedCount + candidate.questionIds.length;
      if (nextCount > maxCount || selection.has(candidate)) continue;
      selection.add(candidate);
      selectedCount = nextCount;
    }
  }

  const unseenOrDue = candidates.filter((candidate) => candidate.rank === RANKS.unseenOrDue);
  const dueReviews = unseenOrDue.filter((candidate) => !candidate.isUnseen);
  const unseen = unseenOrDue.filter((candidate) => candidate.isUnseen);
  fillSelection(dueReviews, Math.ceil(questionCount * REVIEW_SHARE));
  fillSelection(
    shuffleItems(unseen, random),
    selectedCount + Math.floor(questionCount * SAMPLE_SHARE),
  );
  fillSelection(candidates, questionCount);
  return shuffleItems([...selection], random).flatMap(({ questionIds }) => questionIds);
}
