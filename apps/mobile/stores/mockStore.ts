import type { Question } from '@hardhat-ready/content';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { copyFlags, createAttempt, type AttemptSetup, type FinishedState } from '@/domain/attempt';
import {
  advanceMockTimer,
  createMockTimer,
  finishMockAttempt,
  getRemainingSeconds,
} from '@/domain/mockExam';
import { MOCK_SESSION_KEY, type MockSession } from '@/storage/attemptKeys';
import { readOpenSession, recordSessionAnswer, type AttemptContext } from './attemptSession';
import type { Loadable } from './storeContext';

const TIMER_SAVE_INTERVAL_MS = 10_000;

export interface MockState extends Loadable {
  session: MockSession | null;
  /** The record of a submitted or expired mock whose result has not been shown. */
  unseenSequenceNumber: number | null;
  /** Ignored while a mock is in progress. */
  start(setup: AttemptSetup): void;
  /** Reads the clock, and finishes the mock as expired when no time is left. */
  updateTimer(): void;
  answer(question: Question, chosenIndex: number): void;
  showQuestion(questionIndex: number): void;
  submit(): void;
  abandon(): void;
  markResultSeen(): void;
}

export function createMockStore(context: AttemptContext): StoreApi<MockState> {
  const { services, storage, history, flags } = context;
  const { clock, random } = services;
  let savedAt = 0;

  return createStore((set, get) => {
    function saveSession(session: MockSession | null): void {
      set({ session });
      storage.write(MOCK_SESSION_KEY, session);
      savedAt = clock.now();
    }

    function finishSession(session: MockSession, state: FinishedState): void {
      const flaggedAttempt = copyFlags(session.attempt, flags.getState().questionIds);
      const attempt = finishMockAttempt(flaggedAttempt, session.timer, state);
      const sequenceNumber = history.getState().recordAttempt(attempt);
      saveSession(null);
      if (state !== 'abandoned') set({ unseenSequenceNumber: sequenceNumber });
    }

    /** Returns the session with its timer advanced, or null when there is none or it expired. */
    function advanceSession(): MockSession | null {
      const { session } = get();
      if (!session) return null;
      const advancedSession = { ...session, timer: advanceMockTimer(session.timer, clock.now()) };
      if (getRemainingSeconds(advancedSession.timer) > 0) return advancedSession;
      finishSession(advancedSession, 'expired');
      return null;
    }

    return {
      session: null,
      unseenSequenceNumber: null,

      async load() {
        const session = await readOpenSession(context, MOCK_SESSION_KEY);
        set({ session, unseenSequenceNumber: null });
      },

      start(setup) {
        if (get().session) return;
        const startedAt = clock.now();
        const attempt = createAttempt(setup, { id: random.createId(), mode: 'mock', startedAt });
        saveSession({ attempt, questionIndex: 0, timer: createMockTimer(startedAt) });
      },

      updateTimer() {
        const session = advanceSession();
        if (!session) return;
        if (Math.abs(clock.now() - savedAt) >= TIMER_SAVE_INTERVAL_MS) saveSession(session);
        else set({ session });
      },

      answer(question, chosenIndex) {
        const session = advanceSession();
        if (!session) return;
        saveSession(recordSessionAnswer(context, session, question, chosenIndex));
      },

      showQuestion(questionIndex) {
        const session = advanceSession();
        if (session?.attempt.answers[questionIndex]) saveSession({ ...session, questionIndex });
      },

      submit() {
        const session = advanceSession();
        if (!session) return;
        history.getState().recordActivity();
        finishSession(session, 'submitted');
      },

      abandon() {
        const session = advanceSession();
        if (session) finishSession(session, 'abandoned');
      },

      markResultSeen: () => set({ unseenSequenceNumber: null }),
    };
  });
}
