import { groupBy, meanBy } from 'es-toolkit';
import type { Question } from '../../src';
import type { Content } from '../content';
import { checkValue, type Fault } from '../faults';

export const OPTION_INDEXES = [0, 1, 2, 3];

const POSITION_PERCENT = { min: 20, max: 30 };
const BANK_LENGTH_PERCENT = { min: 18, max: 32 };
const TOPIC_LENGTH_PERCENT_LIMIT = 40;
const CUE_PERCENT = { min: 15, max: 35 };
const CUE_PATTERN = /\b(supervisor|stop|report)/i;

/** Returns the options that a guessing strategy chooses between. */
type Strategy = (options: string[]) => string[];

export const LENGTH_STRATEGIES: Record<'longest' | 'shortest', Strategy> = {
  longest: (options) => filterByLength(options, Math.max),
  shortest: (options) => filterByLength(options, Math.min),
};

export function checkPositionBias({ questions }: Content): Fault[] {
  return OPTION_INDEXES.flatMap((index) =>
    checkValue(
      'questions',
      `% with correctIndex ${index}`,
      scorePosition(questions, index),
      POSITION_PERCENT,
    ),
  );
}

export function checkLengthBias({ questions }: Content): Fault[] {
  return Object.entries(LENGTH_STRATEGIES).flatMap(([name, strategy]) => {
    const field = `% scored by the ${name} option`;
    const topicFaults = scoreTopics(questions, strategy)
      .filter(({ percent }) => percent >= TOPIC_LENGTH_PERCENT_LIMIT)
      .map(({ topicId, percent }) => ({
        itemId: `topic ${topicId}`,
        field,
        message: `Expected under ${TOPIC_LENGTH_PERCENT_LIMIT}, found ${percent.toFixed(1)}`,
      }));
    const bankPercent = scoreStrategy(questions, strategy);
    return [...checkValue('questions', field, bankPercent, BANK_LENGTH_PERCENT), ...topicFaults];
  });
}

export function checkCueBias({ questions }: Content): Fault[] {
  const { percent, questionCount } = scoreCue(questions);
  if (questionCount === 0) return [];
  return checkValue('questions', '% scored by supervisor/stop/report', percent, CUE_PERCENT);
}

export function scorePosition(questions: Question[], optionIndex: number): number {
  return scoreStrategy(questions, (options) => options.slice(optionIndex, optionIndex + 1));
}

/** Scores only the questions that have a cue word in an option; the rest would dilute a bias. */
export function scoreCue(questions: Question[]): { percent: number; questionCount: number } {
  const cuedQuestions = questions.filter(({ options }) => filterByCue(options).length > 0);
  return {
    percent: scoreStrategy(cuedQuestions, filterByCue),
    questionCount: cuedQuestions.length,
  };
}

export function scoreTopics(
  questions: Question[],
  strategy: Strategy,
): { topicId: number; percent: number }[] {
  return Object.entries(groupBy(questions, (question) => question.topicId)).map(
    ([topicId, topicQuestions]) => ({
      topicId: Number(topicId),
      percent: scoreStrategy(topicQuestions, strategy),
    }),
  );
}

/** Returns the expected score in per cent, with ties broken at random. */
export function scoreStrategy(questions: Question[], strategy: Strategy): number {
  return meanBy(questions, ({ options, correctIndex }) => {
    const choices = strategy(options);
    return choices.some((choice) => choice === options[correctIndex]) ? 100 / choices.length : 0;
  });
}

function filterByLength(
  options: string[],
  selectLength: (...lengths: number[]) => number,
): string[] {
  const length = selectLength(...options.map((option) => option.length));
  return options.filter((option) => option.length === length);
}

function filterByCue(options: string[]): string[] {
  return options.filter((option) => CUE_PATTERN.test(option));
}
