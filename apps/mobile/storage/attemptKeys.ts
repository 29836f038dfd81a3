import { z } from 'zod';
import type { Attempt } from '@/domain/attempt';
import type { MockTimer } from '@/domain/mockExam';
import { timestampSchema } from './serialization';
import type { StorageKey } from './storageKey';

export const attemptSchema: z.ZodType<Attempt> = z
  .object({
    id: z.string(),
    mode: z.enum(['practice', 'mock']),
    title: z.string(),
    mockExamId: z.string().nullable(),
    topicId: z.int().nullable(),
    startedAt: timestampSchema,
    submittedAt: timestampSchema.nullable(),
    durationSec: z.number().min(0),
    score: z.int(),
    total: z.int(),
    passed: z.boolean().nullable(),
    state: z.enum(['inProgress', 'submitted', 'expired', 'abandoned']),
    answers: z.array(
      z.object({
        questionId: z.string(),
        chosenIndex: z.int().nullable(),
        correct: z.boolean(),
        flagged: z.boolean(),
        answeredAt: timestampSchema.nullable(),
      }),
    ),
  })
  .refine(
    ({ score, total, answers }) =>
      total > 0 &&
      total === answers.length &&
      score === answers.filter(({ correct }) => correct).length,
    'score and total must match answers',
  );

/** An attempt in progress, with the index of the question on screen. */
export interface AttemptSession {
  attempt: Attempt;
  questionIndex: number;
}

export interface MockSession extends AttemptSession {
  timer: MockTimer;
}

const sessionSchema = z.object({ attempt: attemptSchema, questionIndex: z.int().min(0) });

export const PRACTICE_SESSION_KEY: StorageKey<AttemptSession> = {
  name: 'practiceSession',
  scope: 'progress',
  schema: sessionSchema,
};

export const MOCK_SESSION_KEY: StorageKey<MockSession> = {
  name: 'mockSession',
  scope: 'progress',
  schema: sessionSchema.extend({
    timer: z.object({ deadlineAt: z.number(), observedAt: z.number() }),
  }),
};
