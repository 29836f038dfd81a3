import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { Clock } from '@/services/clock';
import { useServices } from './AppContext';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE = 24;

type DoubleTapDetector = (event: GestureResponderEvent) => boolean;

function createDoubleTapDetector(clock: Clock): DoubleTapDetector {
  let previousTap = { time: -Infinity, x: 0, y: 0 };
  return ({ nativeEvent }) => {
    const tap = { time: clock.now(), x: nativeEvent.pageX, y: nativeEvent.pageY };
    const isDoubleTap =
      Math.abs(tap.time - previousTap.time) < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_DISTANCE;
    if (!isDoubleTap) previousTap = tap;
    return isDoubleTap;
  };
}

const DoubleTapContext = createContext<DoubleTapDetector>(() => false);

/** One detector serves the app, because a second tap can land on the next screen's button. */
export function DoubleTapProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const [detector] = useState(() => createDoubleTapDetector(clock));
  return <DoubleTapContext value={detector}>{children}</DoubleTapContext>;
}

export function useDoubleTapDetector(): DoubleTapDetector {
  return useContext(DoubleTapContext);
}
