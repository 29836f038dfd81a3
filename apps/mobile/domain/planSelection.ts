import type { QuestionSummary } from '@hardhat-ready/content';
import { fitMarksAtRisk } from './marksAtRisk';
import { groupByCaseStudy } from './practice';
import {
  isLatestAnswerWrong,
  isRecentlyAnswered,
  type QuestionStat,
  type QuestionStats,
} from './questionStats';
import { shuffleItems, type RandomFunction } from './random';
import { isReviewDue } from './reviewState';

/** The share of a plan that is reserved for due mistakes. */
const MISTAKE_SHARE = 1 / 4;
/** The share drawn at random, so that a topic that began with lucky answers is tested again. */
const SAMPLE_SHARE = 1 / 4;
/** A priority is scaled at random by 1 to 1 + this, so that one topic does not fill the plan. */
const PRIORITY_JITTER = 1;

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
  isDueMistake: boolean;
}

function getRank(stat: QuestionStat | undefined, now: number): number {
  if (!stat) return RANKS.unseenOrDue;
  if (isRecentlyAnswered(stat, now)) return RANKS.recentlyAnswered;
  return isReviewDue(stat.review, now) ? RANKS.unseenOrDue : RANKS.notDue;
}

function rankCandidates(request: PlanRequest): Candidate[] {
  const { questions, unlockedQuestions, stats, now, random } = request;
  const getMarksAtRisk = fitMarksAtRisk(questions, stats, now);
  return groupByCaseStudy(unlockedQuestions)
    .map((group) => {
      let rank = RANKS.recentlyAnswered;
      let marksAtRisk = 0;
      let hasMistake = false;
      for (const question of group) {
        rank = Math.min(rank, getRank(stats[question.id], now));
        marksAtRisk += getMarksAtRisk(question);
        hasMistake ||= isLatestAnswerWrong(stats[question.id]);
      }
      return {
        questionIds: group.map((question) => question.id),
        rank,
        priority: (marksAtRisk / group.length) * (1 + PRIORITY_JITTER * random()),
        isDueMistake: hasMistake && rank === RANKS.unseenOrDue,
      };
    })
    .sort((first, second) => first.rank - second.rank || second.priority - first.priority);
}

/** Selects due mistakes, a random sample, then the questions with the most marks at risk. */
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

  const dueMistakes = candidates.filter((candidate) => candidate.isDueMistake);
  const unseenOrDue = candidates.filter((candidate) => candidate.rank === RANKS.unseenOrDue);
  fillSelection(dueMistakes, Math.ceil(questionCount * MISTAKE_SHARE));
  fillSelection(
    shuffleItems(unseenOrDue, random),
    selectedCount + Math.floor(questionCount * SAMPLE_SHARE),
  );
  fillSelection(candidates, questionCount);
  return shuffleItems([...selection], random).flatMap(({ questionIds }) => questionIds);
}
