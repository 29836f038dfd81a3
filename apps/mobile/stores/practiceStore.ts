import type { Question } from '@hardhat-ready/content';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  copyFlags,
  countAnswered,
  createAttempt,
  isAnswered,
  type AttemptSetup,
} from '@/domain/attempt';
import { finishPracticeAttempt } from '@/domain/practice';
import { PRACTICE_SESSION_KEY, type AttemptSession } from '@/storage/attemptKeys';
import { readOpenSession, recordSessionAnswer, type AttemptContext } from './attemptSession';
import type { Loadable } from './storeContext';

export interface PracticeState extends Loadable {
  session: AttemptSession | null;
  /** Finishes any practice in progress first. */
  start(setup: AttemptSetup): void;
  /** Ignored unless `question` is the current one and is unanswered. */
  answer(question: Question, chosenIndex: number): void;
  /** Ignored until the current question is answered. */
  showNextQuestion(): void;
  /** Returns the record's sequence number, or null when nothing was answered. */
  finish(): number | null;
}

export function createPracticeStore(context: AttemptContext): StoreApi<PracticeState> {
  const { services, storage, history, flags } = context;
  const { clock, random } = services;

  return createStore((set, get) => {
    function saveSession(session: AttemptSession | null): void {
      set({ session });
      storage.write(PRACTICE_SESSION_KEY, session);
    }

    return {
      session: null,

      async load() {
        set({ session: await readOpenSession(context, PRACTICE_SESSION_KEY) });
      },

      start(setup) {
        get().finish();
        const startedAt = clock.now();
        const attempt = createAttempt(setup, {
          id: random.createId(),
          mode: 'practice',
          startedAt,
        });
        saveSession({ attempt, questionIndex: 0 });
      },

      answer(question, chosenIndex) {
        const { session } = get();
        const answer = session?.attempt.answers[session.questionIndex];
        if (!session || answer?.questionId !== question.id || isAnswered(answer)) return;
        saveSession(recordSessionAnswer(context, session, question, chosenIndex));
      },

      showNextQuestion() {
        const { session } = get();
        if (!session) return;
        const questionIndex = Math.min(countAnswered(session.attempt), session.attempt.total - 1);
        saveSession({ ...session, questionIndex });
      },

      finish() {
        const { session } = get();
        if (!session) return null;
        const flaggedAttempt = copyFlags(session.attempt, flags.getState().questionIds);
        const attempt = finishPracticeAttempt(flaggedAttempt, clock.now());
        const sequenceNumber = attempt.total > 0 ? history.getState().recordAttempt(attempt) : null;
        saveSession(null);
        return sequenceNumber;
      },
    };
  });
}
