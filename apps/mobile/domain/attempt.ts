import type { Question } from '@hardhat-ready/content';
import { createSeededRandom, shuffleItems } from './random';

export type AttemptMode = 'practice' | 'mock';
export type FinishedState = 'submitted' | 'expired' | 'abandoned';

export interface Answer {
  questionId: string;
  /** Index into the content's options, not the shuffled ones. Null until answered. */
  chosenIndex: number | null;
  correct: boolean;
  /** Whether the question was flagged when the attempt finished. */
  flagged: boolean;
  answeredAt: number | null;
}

export interface Attempt {
  id: string;
  mode: AttemptMode;
  title: string;
  mockExamId: string | null;
  topicId: number | null;
  startedAt: number;
  submittedAt: number | null;
  durationSec: number;
  score: number;
  total: number;
  passed: boolean | null;
  state: 'inProgress' | FinishedState;
  /** One entry for each question, in presentation order. */
  answers: Answer[];
}

export type AttemptSetup = Pick<Attempt, 'title'> &
  Partial<Pick<Attempt, 'mockExamId' | 'topicId'>> & { questionIds: string[] };

export function createAttempt(
  { title, mockExamId = null, topicId = null, questionIds }: AttemptSetup,
  { id, mode, startedAt }: Pick<Attempt, 'id' | 'mode' | 'startedAt'>,
): Attempt {
  return {
    id,
    mode,
    title,
    mockExamId,
    topicId,
    startedAt,
    submittedAt: null,
    durationSec: 0,
    score: 0,
    total: questionIds.length,
    passed: null,
    state: 'inProgress',
    answers: questionIds.map((questionId) => ({
      questionId,
      chosenIndex: null,
      correct: false,
      flagged: false,
      answeredAt: null,
    })),
  };
}

export function isAnswered(answer: Answer): answer is Answer & { answeredAt: number } {
  return answer.answeredAt !== null;
}

export function countAnswered(attempt: Attempt): number {
  return attempt.answers.filter(isAnswered).length;
}

export function recordAnswer(
  attempt: Attempt,
  question: Pick<Question, 'id' | 'correctIndex'>,
  chosenIndex: number,
  answeredAt: number,
): Attempt {
  const correct = chosenIndex === question.correctIndex;
  const answers = attempt.answers.map((answer) =>
    answer.questionId === question.id ? { ...answer, chosenIndex, correct, answeredAt } : answer,
  );
  return { ...attempt, answers, score: answers.filter((answer) => answer.correct).length };
}

export function copyFlags(attempt: Attempt, flaggedQuestionIds: readonly string[]): Attempt {
  const flaggedIds = new Set(flaggedQuestionIds);
  const answers = attempt.answers.map((answer) => ({
    ...answer,
    flagged: flaggedIds.has(answer.questionId),
  }));
  return { ...attempt, answers };
}

/** Returns the content's option indexes in display order, which is fixed for one `seed`. */
export function getOptionOrder(seed: string, question: Pick<Question, 'id' | 'options'>): number[] {
  return shuffleItems([...question.options.keys()], createSeededRandom(seed + question.id));
}
