import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const OFFSETS = [-8, 8, -5, 0];
const STEP_TIMING = { duration: 60 };

interface ShakeProps extends ViewProps {
  /** The view shakes whenever this changes to a value other than 0. */
  trigger: number;
}

export function Shake({ trigger, style, ...props }: ShakeProps): ReactElement {
  const translateX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  useEffect(() => {
    if (trigger === 0) return;
    translateX.set(withSequence(...OFFSETS.map((offset) => withTiming(offset, STEP_TIMING))));
  }, [trigger, translateX]);
  return <Animated.View {...props} style={[style, shakeStyle]} />;
}
