import { countAnswered, type Attempt, type AttemptMode } from './attempt';
import type { GameId, GameRun } from './gameRun';
import { applyAnswers, type QuestionStats } from './questionStats';
import { extendStreak, type Streak } from './streak';
import type { LocalDate } from './time';
import { getAttemptXp } from './xp';

export const RECENT_MOCK_LIMIT = 20;
const RECENT_ACTIVE_DATE_LIMIT = 400;

/** An entry in the append-only history. The first has sequence number 1. */
export type HistoryRecord =
  | { type: 'attempt'; attempt: Attempt }
  | { type: 'gameRun'; gameRun: GameRun }
  | { type: 'activeDate'; date: LocalDate };

export interface MockResult {
  sequenceNumber: number;
  title: string;
  score: number;
  total: number;
  finishedAt: number;
}

/** Totals of the records up to `lastSequenceNumber`. Its size is bounded by the content's size. */
export interface HistorySummary {
  lastSequenceNumber: number;
  /** Detects an attempt that is in the history but is also still stored as in progress. */
  lastAttemptIds: Partial<Record<AttemptMode, string>>;
  totalXp: number;
  streak: Streak;
  recentActiveDates: LocalDate[];
  questionStats: QuestionStats;
  mockCount: number;
  mockScoreSum: number;
  /** Oldest first. */
  recentMockResults: MockResult[];
  /** Keyed by mock exam id. */
  bestMockScores: Record<string, number>;
  bestGameScores: Partial<Record<GameId, number>>;
}

export const EMPTY_SUMMARY: HistorySummary = {
  lastSequenceNumber: 0,
  lastAttemptIds: {},
  totalXp: 0,
  streak: { streakDays: 0, lastActiveDate: null },
  recentActiveDates: [],
  questionStats: {},
  mockCount: 0,
  mockScoreSum: 0,
  recentMockResults: [],
  bestMockScores: {},
  bestGameScores: {},
};

export function isScoredMock(attempt: Attempt): boolean {
  return attempt.mode === 'mock' && (attempt.state === 'submitted' || attempt.state === 'expired');
}

export function createMockResult(attempt: Attempt, sequenceNumber: number): MockResult {
  const { title, score, total, submittedAt, startedAt } = attempt;
  return { sequenceNumber, title, score, total, finishedAt: submittedAt ?? startedAt };
}

function applyMock(summary: HistorySummary, attempt: Attempt): HistorySummary {
  const { mockExamId, score } = attempt;
  const result = createMockResult(attempt, summary.lastSequenceNumber);
  const bestMockScores = { ...summary.bestMockScores };
  if (mockExamId) bestMockScores[mockExamId] = Math.max(bestMockScores[mockExamId] ?? 0, score);
  return {
    ...summary,
    bestMockScores,
    mockCount: summary.mockCount + 1,
    mockScoreSum: summary.mockScoreSum + score,
    recentMockResults: [...summary.recentMockResults, result].slice(-RECENT_MOCK_LIMIT),
  };
}

function applyAttempt(summary: HistorySummary, attempt: Attempt): HistorySummary {
  const lastAttemptIds = { ...summary.lastAttemptIds, [attempt.mode]: attempt.id };
  if (attempt.state === 'abandoned') return { ...summary, lastAttemptIds };
  const updatedSummary = {
    ...summary,
    lastAttemptIds,
    totalXp: summary.totalXp + getAttemptXp(attempt),
    questionStats: applyAnswers(summary.questionStats, attempt.answers),
  };
  return isScoredMock(attempt) ? applyMock(updatedSummary, attempt) : updatedSummary;
}

function applyGameRun(summary: HistorySummary, gameRun: GameRun): HistorySummary {
  const bestScore = Math.max(summary.bestGameScores[gameRun.gameId] ?? 0, gameRun.score);
  return {
    ...summary,
    totalXp: summary.totalXp + gameRun.xpEarned,
    bestGameScores: { ...summary.bestGameScores, [gameRun.gameId]: bestScore },
  };
}

function applyActiveDate(summary: HistorySummary, date: LocalDate): HistorySummary {
  return {
    ...summary,
    streak: extendStreak(summary.streak, date),
    recentActiveDates: [...summary.recentActiveDates, date].slice(-RECENT_ACTIVE_DATE_LIMIT),
  };
}

/** Applies the next record. A null `record` is an unreadable one, which keeps its number. */
export function applyRecord(summary: HistorySummary, record: HistoryRecord | null): HistorySummary {
  const nextSummary = { ...summary, lastSequenceNumber: summary.lastSequenceNumber + 1 };
  switch (record?.type) {
    case 'attempt':
      return applyAttempt(nextSummary, record.attempt);
    case 'gameRun':
      return applyGameRun(nextSummary, record.gameRun);
    case 'activeDate':
      return applyActiveDate(nextSummary, record.date);
    case undefined:
      return nextSummary;
  }
}

export function isAttemptRecorded(summary: HistorySummary, attempt: Attempt): boolean {
  return summary.lastAttemptIds[attempt.mode] === attempt.id;
}

/** Returns `summary` with the answers and XP of the practice in progress added. */
export function includePractice(summary: HistorySummary, practice: Attempt | null): HistorySummary {
  if (!practice || isAttemptRecorded(summary, practice)) return summary;
  // Returning the same object avoids a re-render when a practice starts.
  if (countAnswered(practice) === 0) return summary;
  return applyAttempt(summary, practice);
}
