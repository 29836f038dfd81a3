import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Attempt } from '@/domain/attempt';
import type { GameId, GameRun } from '@/domain/gameRun';
import {
  applyRecord,
  createMockResult,
  EMPTY_SUMMARY,
  isScoredMock,
  RECENT_MOCK_LIMIT,
  type HistoryRecord,
  type HistorySummary,
  type MockResult,
} from '@/domain/history';
import { getLocalDate } from '@/domain/time';
import { getGameXp } from '@/domain/xp';
import { getRecordKey, SUMMARY_KEY } from '@/storage/historyKeys';
import type { Loadable, StoreContext } from './storeContext';

export interface HistoryState extends Loadable {
  summary: HistorySummary;
  /** Lets a result screen render without a storage read. */
  latestAttempt: { sequenceNumber: number; attempt: Attempt } | null;
  /** Counts today for the streak. */
  recordActivity(): void;
  /** Returns the record's sequence number. */
  recordAttempt(attempt: Attempt): number;
  recordGameRun(gameId: GameId, score: number): GameRun;
  readAttempt(sequenceNumber: number): Promise<Attempt | null>;
  /** Resolves to one page of the results before `sequenceNumber`, newest first. */
  readMockResultsBefore(sequenceNumber: number): Promise<MockResult[]>;
}

export function createHistoryStore({ services, storage }: StoreContext): StoreApi<HistoryState> {
  const { clock, random } = services;

  return createStore((set, get) => {
    function appendRecord(record: HistoryRecord): number {
      const summary = applyRecord(get().summary, record);
      set({ summary });
      storage.write(getRecordKey(summary.lastSequenceNumber), record);
      storage.write(SUMMARY_KEY, summary);
      return summary.lastSequenceNumber;
    }

    return {
      summary: EMPTY_SUMMARY,
      latestAttempt: null,

      async load() {
        let summary = (await storage.read(SUMMARY_KEY)) ?? EMPTY_SUMMARY;
        // A kill between the two writes of appendRecord leaves a record that the summary lacks.
        let record = await storage.read(getRecordKey(summary.lastSequenceNumber + 1));
        while (record !== undefined) {
          summary = applyRecord(summary, record);
          record = await storage.read(getRecordKey(summary.lastSequenceNumber + 1));
        }
        set({ summary, latestAttempt: null });
      },

      recordActivity() {
        const date = getLocalDate(clock.now(), clock.getTimeZone());
        if (get().summary.recentActiveDates.includes(date)) return;
        appendRecord({ type: 'activeDate', date });
      },

      recordAttempt(attempt) {
        const sequenceNumber = appendRecord({ type: 'attempt', attempt });
        set({ latestAttempt: { sequenceNumber, attempt } });
        return sequenceNumber;
      },

      recordGameRun(gameId, score) {
        const xpEarned = getGameXp(score);
        const gameRun = { id: random.createId(), gameId, score, xpEarned, playedAt: clock.now() };
        get().recordActivity();
        appendRecord({ type: 'gameRun', gameRun });
        return gameRun;
      },

      async readAttempt(sequenceNumber) {
        const record = await storage.read(getRecordKey(sequenceNumber));
        return record?.type === 'attempt' ? record.attempt : null;
      },

      async readMockResultsBefore(sequenceNumber) {
        const results: MockResult[] = [];
        for (let recordNumber = sequenceNumber - 1; recordNumber > 0; recordNumber--) {
          const attempt = await get().readAttempt(recordNumber);
          if (attempt && isScoredMock(attempt)) {
            results.push(createMockResult(attempt, recordNumber));
          }
          if (results.length === RECENT_MOCK_LIMIT) break;
        }
        return results;
      },
    };
  });
}
