import { createStore, type StoreApi } from 'zustand/vanilla';
import type { GameId, GameRun } from '@/domain/gameRun';
import type { BaseRound } from '@/domain/games/round';
import type { HistoryState } from './historyStore';

export interface GameResult {
  gameRun: GameRun;
  /** Undefined for the first round of this game. */
  previousBestScore: number | undefined;
}

export type GameSession<GameRound> =
  | { phase: 'howTo' }
  | { phase: 'playing' | 'paused'; round: GameRound }
  | { phase: 'summary'; round: GameRound; result: GameResult };

export interface GameSessionState<GameRound> {
  session: GameSession<GameRound>;
  start(round: GameRound): void;
  pause(): void;
  resume(): void;
  /** Has no effect unless the phase is `playing`, so a finished round is recorded once. */
  updateRound(applyRule: (round: GameRound) => GameRound): void;
}

/** One visit to a game. Only a finished round is stored. */
export function createGameSessionStore<GameRound extends BaseRound>(
  gameId: GameId,
  history: StoreApi<HistoryState>,
): StoreApi<GameSessionState<GameRound>> {
  function recordResult({ tally }: GameRound): GameResult {
    const { summary, recordGameRun } = history.getState();
    const previousBestScore = summary.bestGameScores[gameId];
    return { previousBestScore, gameRun: recordGameRun(gameId, tally.score) };
  }

  return createStore((set, get) => ({
    session: { phase: 'howTo' },

    start: (round) => set({ session: { phase: 'playing', round } }),

    pause() {
      const { session } = get();
      if (session.phase === 'playing') set({ session: { ...session, phase: 'paused' } });
    },

    resume() {
      const { session } = get();
      if (session.phase === 'paused') set({ session: { ...session, phase: 'playing' } });
    },

    updateRound(applyRule) {
      const { session } = get();
      if (session.phase !== 'playing') return;
      const round = applyRule(session.round);
      if (round.isOver) set({ session: { phase: 'summary', round, result: recordResult(round) } });
      else if (round !== session.round) set({ session: { phase: 'playing', round } });
    },
  }));
}
