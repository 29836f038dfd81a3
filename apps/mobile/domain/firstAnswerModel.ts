import type { QuestionSummary } from '@hardhat-ready/content';
import type { QuestionStats } from './questionStats';

/** Pseudo-counts of errors that pull a factor towards its prior until there is evidence. */
const PRIOR_ERROR_COUNT = 4;
/** The first-answer error rate that is assumed of a new user. */
const PRIOR_ERROR_RATE = 0.25;
/** The error rate of a blind guess among four options. */
const MAX_ERROR_RATE = 0.75;
/** The error factor that is assumed of each `difficulty`, from easy to hard. */
const PRIOR_DIFFICULTY_FACTORS: Factors = { 1: 0.75, 2: 1, 3: 1.25 };
const FIT_ITERATION_COUNT = 10;

/** The first answers to the questions of one topic and difficulty. */
interface Cell {
  topicId: number;
  difficulty: number;
  answerCount: number;
  errorCount: number;
}

/** Keyed by topic id or by difficulty. A missing factor is 1. */
type Factors = Record<number, number>;

export interface ErrorTally {
  observed: number;
  expected: number;
}

/** Returns observed ÷ expected errors, shrunk towards `priorFactor`. */
export function getErrorFactor({ observed, expected }: ErrorTally, priorFactor: number): number {
  return (observed + PRIOR_ERROR_COUNT * priorFactor) / (expected + PRIOR_ERROR_COUNT);
}

function countFirstAnswers(questions: readonly QuestionSummary[], stats: QuestionStats): Cell[] {
  const cellsByTopic: Record<number, Record<number, Cell>> = {};
  for (const { id, topicId, difficulty } of questions) {
    const stat = stats[id];
    if (!stat) continue;
    const topicCells = (cellsByTopic[topicId] ??= {});
    const cell = (topicCells[difficulty] ??= {
      topicId,
      difficulty,
      answerCount: 0,
      errorCount: 0,
    });
    cell.answerCount += 1;
    if (!stat.review.isFirstCorrect) cell.errorCount += 1;
  }
  return Object.values(cellsByTopic).flatMap((topicCells) => Object.values(topicCells));
}

function fitFactors(
  cells: readonly Cell[],
  field: 'topicId' | 'difficulty',
  priorFactors: Factors,
  getExpectedRate: (cell: Cell) => number,
): Factors {
  const tallies = new Map<number, ErrorTally>();
  for (const cell of cells) {
    const tally = tallies.get(cell[field]) ?? { observed: 0, expected: 0 };
    tally.observed += cell.errorCount;
    tally.expected += cell.answerCount * getExpectedRate(cell);
    tallies.set(cell[field], tally);
  }
  const factors = { ...priorFactors };
  for (const [key, tally] of tallies) factors[key] = getErrorFactor(tally, priorFactors[key] ?? 1);
  return factors;
}

/**
 * Fits `base rate × topic factor × difficulty factor` to the user's first answers, one term at a
 * time, so that practising mostly weak topics or hard questions does not bias the result.
 * The returned function gives the probability of a wrong first answer.
 */
export function fitFirstAnswerModel(
  questions: readonly QuestionSummary[],
  stats: QuestionStats,
): (question: QuestionSummary) => number {
  const cells = countFirstAnswers(questions, stats);
  let baseRate = PRIOR_ERROR_RATE;
  let topicFactors: Factors = {};
  let difficultyFactors = PRIOR_DIFFICULTY_FACTORS;
  const getTopicFactor = (item: Pick<Cell, 'topicId'>): number => topicFactors[item.topicId] ?? 1;
  const getDifficultyFactor = (item: Pick<Cell, 'difficulty'>): number =>
    difficultyFactors[item.difficulty] ?? 1;

  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const total = { observed: 0, expected: 0 };
    for (const cell of cells) {
      total.observed += cell.errorCount;
      total.expected += cell.answerCount * getTopicFactor(cell) * getDifficultyFactor(cell);
    }
    baseRate = getErrorFactor(total, PRIOR_ERROR_RATE);
    topicFactors = fitFactors(cells, 'topicId', {}, (cell) => baseRate * getDifficultyFactor(cell));
    difficultyFactors = fitFactors(
      cells,
      'difficulty',
      PRIOR_DIFFICULTY_FACTORS,
      (cell) => baseRate * getTopicFactor(cell),
    );
  }
  return (question) =>
    Math.min(MAX_ERROR_RATE, baseRate * getTopicFactor(question) * getDifficultyFactor(question));
}
