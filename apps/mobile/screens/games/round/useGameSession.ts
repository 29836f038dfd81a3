import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '@/contexts/AppContext';
import { countAnswers, type BaseRound } from '@/domain/games/round';
import { playResultHaptic } from '@/services/feedback';
import {
  createGameSessionStore,
  type GameSession,
  type GameSessionState,
} from '@/stores/gameSessionStore';
import type { GameDefinition } from './gameDefinition';

export const TIMER_INTERVAL_MS = 250;
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function playAnswerHaptic(previous: GameSession<BaseRound>, next: GameSession<BaseRound>): void {
  if (previous.phase !== 'playing' || next.phase === 'howTo') return;
  const { tally } = next.round;
  if (countAnswers(tally) > countAnswers(previous.round.tally)) {
    playResultHaptic(tally.comboLength > 0);
  }
}

/** Runs the timer. Pauses on going back, on losing focus and on leaving the foreground. */
export function useGameSession<GameRound extends BaseRound>({
  id,
  advanceTimer,
}: GameDefinition<GameRound>): GameSessionState<GameRound> {
  const navigation = useNavigation();
  const { clock, lifecycle } = useServices();
  const { history } = useStores();
  const [store] = useState(() => createGameSessionStore<GameRound>(id, history));
  const state = useStore(store);
  const { pause, updateRound } = state;
  const isPlaying = state.session.phase === 'playing';

  usePreventRemove(isPlaying, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) pause();
    else navigation.dispatch(action);
  });

  useEffect(() => navigation.addListener('blur', pause), [navigation, pause]);

  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) pause();
      }),
    [lifecycle, pause],
  );

  useEffect(
    () => store.subscribe((next, previous) => playAnswerHaptic(previous.session, next.session)),
    [store],
  );

  useEffect(() => {
    if (!isPlaying || !advanceTimer) return;
    let previousTime = clock.now();
    const intervalId = setInterval(() => {
      const time = clock.now();
      // The difference is negative after the device's clock is set back.
      const elapsedMs = Math.max(0, time - previousTime);
      previousTime = time;
      updateRound((round) => advanceTimer(round, elapsedMs));
    }, TIMER_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isPlaying, advanceTimer, clock, updateRound]);

  return state;
}
