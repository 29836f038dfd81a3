import { MOCK_QUESTION_COUNT, type QuestionSummary } from '@hardhat-ready/content';
import { fitMarksAtRisk } from './marksAtRisk';
import { MOCK_PASS_MARK } from './mockExam';
import type { QuestionStats } from './questionStats';

export const MIN_EVIDENCE_QUESTION_COUNT = 50;
export const MIN_EVIDENCE_TOPIC_COUNT = 3;
/** A topic is covered once this many of its questions have been answered. */
const COVERED_TOPIC_QUESTION_COUNT = 5;
const READY_PASS_PROBABILITY = 0.8;
const LARGEST_RISK_COUNT = 3;
const MIN_REPORTED_LOST_MARKS = 0.2;
/** The z-score of a central 80% interval. */
const RANGE_Z_SCORE = 1.28;
/** The assumed standard deviation of a user's topic error rates, relative to their mean. */
const TOPIC_VARIATION = 0.5;
/** Scales a z-score so that the logistic function approximates the normal distribution. */
const LOGISTIC_SCALE = 1.7;

export interface TopicRisk {
  topicId: number;
  /** Distinct questions answered. */
  seenCount: number;
  /** The marks that this topic is expected to lose in a mock. */
  lostMarks: number;
}

export interface ScoreEstimate {
  expectedScore: number;
  /** Whole marks. Four mocks in five are expected to score from `lowScore` to `highScore`. */
  lowScore: number;
  highScore: number;
  passProbability: number;
  /** `unproven` is a passing score that rests on too few topics. */
  verdict: 'notReady' | 'borderline' | 'unproven' | 'ready';
}

export interface Readiness {
  seenCount: number;
  startedTopicCount: number;
  coveredTopicCount: number;
  /** Every topic, most lost marks first. */
  topicRisks: TopicRisk[];
  /** Null until there is enough evidence. */
  estimate: ScoreEstimate | null;
}

type Evidence = Omit<Readiness, 'estimate'>;

function sumTopics(topics: readonly TopicRisk[], getValue: (topic: TopicRisk) => number): number {
  return topics.reduce((sum, topic) => sum + getValue(topic), 0);
}

function getTopicRisks(
  questions: readonly QuestionSummary[],
  stats: QuestionStats,
  now: number,
): TopicRisk[] {
  const getMarksAtRisk = fitMarksAtRisk(questions, stats, now);
  const risks: Record<number, TopicRisk> = {};
  for (const question of questions) {
    const { topicId } = question;
    const risk = (risks[topicId] ??= { topicId, seenCount: 0, lostMarks: 0 });
    risk.lostMarks += getMarksAtRisk(question);
    if (stats[question.id]) risk.seenCount += 1;
  }
  return Object.values(risks).sort((first, second) => second.lostMarks - first.lostMarks);
}

/** Adds three variances: the draw of one mock, the sample of answers and the sample of topics. */
function getScoreDeviation({ seenCount, topicRisks }: Evidence, errorRate: number): number {
  const answerVariance = errorRate * (1 - errorRate);
  // 0 when the answers are spread evenly over the topics, and near 1 when they are all in one.
  const topicImbalance =
    sumTopics(topicRisks, (topic) => (topic.seenCount / seenCount) ** 2) - 1 / topicRisks.length;
  const rateVariance =
    answerVariance / MOCK_QUESTION_COUNT +
    answerVariance / seenCount +
    (TOPIC_VARIATION * errorRate) ** 2 * topicImbalance;
  return MOCK_QUESTION_COUNT * Math.sqrt(rateVariance);
}

function getVerdict(
  evidence: Evidence,
  expectedScore: number,
  passProbability: number,
): ScoreEstimate['verdict'] {
  if (Math.round(expectedScore) < MOCK_PASS_MARK) return 'notReady';
  if (evidence.coveredTopicCount < evidence.topicRisks.length) return 'unproven';
  return passProbability >= READY_PASS_PROBABILITY ? 'ready' : 'borderline';
}

function estimateScore(evidence: Evidence): ScoreEstimate {
  const lostMarks = sumTopics(evidence.topicRisks, (topic) => topic.lostMarks);
  const expectedScore = MOCK_QUESTION_COUNT - lostMarks;
  const deviation = getScoreDeviation(evidence, lostMarks / MOCK_QUESTION_COUNT);
  // Scores are whole numbers, so the continuous threshold is half a mark below the pass mark.
  const zScore = (expectedScore - (MOCK_PASS_MARK - 0.5)) / deviation;
  const passProbability = 1 / (1 + Math.exp(-LOGISTIC_SCALE * zScore));
  return {
    expectedScore,
    lowScore: Math.max(0, Math.round(expectedScore - RANGE_Z_SCORE * deviation)),
    highScore: Math.min(MOCK_QUESTION_COUNT, Math.round(expectedScore + RANGE_Z_SCORE * deviation)),
    passProbability,
    verdict: getVerdict(evidence, expectedScore, passProbability),
  };
}

/** `questions` is the whole bank, locked topics included, because the test draws on all of it. */
export function estimateReadiness(
  questions: readonly QuestionSummary[],
  stats: QuestionStats,
  now: number,
): Readiness {
  const topicRisks = getTopicRisks(questions, stats, now);
  const countTopics = (minSeenCount: number): number =>
    topicRisks.filter((topic) => topic.seenCount >= minSeenCount).length;
  const evidence = {
    seenCount: sumTopics(topicRisks, (topic) => topic.seenCount),
    startedTopicCount: countTopics(1),
    coveredTopicCount: countTopics(COVERED_TOPIC_QUESTION_COUNT),
    topicRisks,
  };
  const hasEnoughEvidence =
    evidence.seenCount >= MIN_EVIDENCE_QUESTION_COUNT &&
    evidence.startedTopicCount >= MIN_EVIDENCE_TOPIC_COUNT;
  return { ...evidence, estimate: hasEnoughEvidence ? estimateScore(evidence) : null };
}

/** Returns the covered topics that lose the most marks, for a user who is not yet ready. */
export function getLargestRisks({ estimate, topicRisks }: Readiness): TopicRisk[] {
  if (!estimate || estimate.verdict === 'ready') return [];
  return topicRisks
    .filter((topic) => topic.seenCount >= COVERED_TOPIC_QUESTION_COUNT)
    .filter((topic) => topic.lostMarks >= MIN_REPORTED_LOST_MARKS)
    .slice(0, LARGEST_RISK_COUNT);
}
