import type { Question } from '@hardhat-ready/content';
import type { ContentLibrary } from '../contentLibrary';
import { shuffleItems, type RandomFunction } from '../random';
import { SECOND_MS } from '../time';
import {
  addCorrectAnswer,
  addWrongAnswer,
  NEW_ROUND,
  type BaseRound,
  type RoundSetup,
} from './round';
import { getItemAt } from '../collections';

export const QUICK_FIRE_QUESTION_COUNT = 15;
export const LIFE_COUNT = 3;

const CANDIDATE_COUNT = 60;
const FIRST_TIME_LIMIT_MS = 22 * SECOND_MS;
const TIME_LIMIT_STEP_MS = SECOND_MS;
const FIRST_QUESTION_POINTS = 15;
const POINTS_STEP = 3;

export interface QuickFireRound extends BaseRound {
  questions: Question[];
  questionIndex: number;
  /** Fixes the order of each question's options. */
  shuffleSeed: string;
  /** For the current question. Null in an untimed round. */
  remainingMs: number | null;
  /** Set when a life is lost, until the next question. `chosenIndex` is null after a timeout. */
  mistake: { chosenIndex: number | null } | null;
  missedQuestions: Question[];
}

function getTextLength({ stem, options }: Question): number {
  return stem.length + options.join('').length;
}

/** Returns the shortest of a random sample of unlocked questions with no picture or case study. */
export function selectShortQuestions(
  library: ContentLibrary,
  isPremium: boolean,
  random: RandomFunction,
): Question[] {
  const summaries = library.getUnlockedQuestions(isPremium).filter((item) => !item.caseStudyId);
  const shortQuestions = shuffleItems(summaries, random)
    .slice(0, CANDIDATE_COUNT)
    .map(({ id }) => library.getQuestion(id))
    .filter(({ imageRef }) => !imageRef)
    .sort((first, second) => getTextLength(first) - getTextLength(second))
    .slice(0, QUICK_FIRE_QUESTION_COUNT);
  return shuffleItems(shortQuestions, random);
}

export function getTimeLimitMs(questionIndex: number): number {
  return FIRST_TIME_LIMIT_MS - questionIndex * TIME_LIMIT_STEP_MS;
}

export function getQuestionPoints(questionIndex: number): number {
  return FIRST_QUESTION_POINTS + questionIndex * POINTS_STEP;
}

export function countLives(round: QuickFireRound): number {
  return LIFE_COUNT - round.tally.wrongCount;
}

export function hasNextQuestion(round: QuickFireRound): boolean {
  return countLives(round) > 0 && round.questionIndex < round.questions.length - 1;
}

export function createQuickFireRound(
  questions: Question[],
  { random, isUntimed }: RoundSetup,
): QuickFireRound {
  return {
    ...NEW_ROUND,
    questions,
    questionIndex: 0,
    shuffleSeed: String(random()),
    remainingMs: isUntimed ? null : getTimeLimitMs(0),
    mistake: null,
    missedQuestions: [],
  };
}

export function showNextQuestion(round: QuickFireRound): QuickFireRound {
  if (!hasNextQuestion(round)) return { ...round, isOver: true };
  const questionIndex = round.questionIndex + 1;
  const remainingMs = round.remainingMs === null ? null : getTimeLimitMs(questionIndex);
  return { ...round, questionIndex, remainingMs, mistake: null };
}

/** A null `chosenIndex` is a timeout. */
export function answerQuestion(round: QuickFireRound, chosenIndex: number | null): QuickFireRound {
  if (round.mistake) return round;
  const question = getItemAt(round.questions, round.questionIndex);
  if (chosenIndex === question.correctIndex) {
    const tally = addCorrectAnswer(round.tally, getQuestionPoints(round.questionIndex));
    return showNextQuestion({ ...round, tally });
  }
  return {
    ...round,
    tally: addWrongAnswer(round.tally, 0),
    mistake: { chosenIndex },
    missedQuestions: [...round.missedQuestions, question],
  };
}

export function advanceQuickFireTimer(round: QuickFireRound, elapsedMs: number): QuickFireRound {
  if (round.remainingMs === null || round.mistake) return round;
  const remainingMs = Math.max(0, round.remainingMs - elapsedMs);
  const nextRound = { ...round, remainingMs };
  return remainingMs === 0 ? answerQuestion(nextRound, null) : nextRound;
}
