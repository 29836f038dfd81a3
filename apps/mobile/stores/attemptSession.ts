import type { Question } from '@hardhat-ready/content';
import type { StoreApi } from 'zustand/vanilla';
import { recordAnswer } from '@/domain/attempt';
import { isAttemptRecorded } from '@/domain/history';
import { getAnswerTimestamp } from '@/domain/questionStats';
import type { AttemptSession } from '@/storage/attemptKeys';
import type { StorageKey } from '@/storage/storageKey';
import type { FlagState } from './flagStore';
import type { HistoryState } from './historyStore';
import type { StoreContext } from './storeContext';

/** What the practice and mock stores depend on. `history` must load before they do. */
export interface AttemptContext extends StoreContext {
  history: StoreApi<HistoryState>;
  flags: StoreApi<FlagState>;
}

/** Resolves to null for a session that a kill left stored after its attempt was recorded. */
export async function readOpenSession<Session extends AttemptSession>(
  { storage, history }: AttemptContext,
  key: StorageKey<Session>,
): Promise<Session | null> {
  const session = await storage.read(key);
  if (!session || isAttemptRecorded(history.getState().summary, session.attempt)) return null;
  return session;
}

/** Returns `session` with the answer added, and counts today for the streak. */
export function recordSessionAnswer<Session extends AttemptSession>(
  { services, history }: AttemptContext,
  session: Session,
  question: Question,
  chosenIndex: number,
): Session {
  const { summary, recordActivity } = history.getState();
  const answeredAt = getAnswerTimestamp(summary.questionStats[question.id], services.clock.now());
  recordActivity();
  return { ...session, attempt: recordAnswer(session.attempt, question, chosenIndex, answeredAt) };
}
