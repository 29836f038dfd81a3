import { z } from 'zod';
import { GAME_IDS } from '@/domain/gameRun';
import type { HistoryRecord, HistorySummary } from '@/domain/history';
import { MAX_GAME_XP } from '@/domain/xp';
import { attemptSchema } from './attemptKeys';
import { questionStatsSchema } from './questionStatsSchema';
import type { StorageKey } from './storageKey';

export const historyRecordSchema: z.ZodType<HistoryRecord> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('attempt'), attempt: attemptSchema }),
  z.object({
    type: z.literal('gameRun'),
    gameRun: z.object({
      id: z.string(),
      gameId: z.enum(GAME_IDS),
      score: z.int(),
      xpEarned: z.int().min(0).max(MAX_GAME_XP),
      playedAt: z.number(),
    }),
  }),
  z.object({ type: z.literal('activeDate'), date: z.iso.date() }),
]);

export function getRecordKey(sequenceNumber: number): StorageKey<HistoryRecord> {
  return { name: `record/${sequenceNumber}`, scope: 'progress', schema: historyRecordSchema };
}

export const SUMMARY_KEY: StorageKey<HistorySummary> = {
  name: 'summary',
  scope: 'progress',
  schema: z.object({
    lastSequenceNumber: z.int(),
    lastAttemptIds: z.object({ practice: z.string().optional(), mock: z.string().optional() }),
    totalXp: z.int(),
    streak: z.object({ streakDays: z.int(), lastActiveDate: z.iso.date().nullable() }),
    recentActiveDates: z.array(z.string()),
    questionStats: questionStatsSchema,
    mockCount: z.int(),
    mockScoreSum: z.int(),
    recentMockResults: z.array(
      z.object({
        sequenceNumber: z.int(),
        title: z.string(),
        score: z.int(),
        total: z.int(),
        finishedAt: z.number(),
      }),
    ),
    bestMockScores: z.record(z.string(), z.int()),
    bestGameScores: z.partialRecord(z.enum(GAME_IDS), z.int()),
  }),
};
