import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FIXED_AREA_FONT_SCALE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatCount, formatDuration } from '@/domain/format';
import { SECOND_MS } from '@/domain/time';
import { announceText, playTapHaptic } from '@/services/feedback';
import { TIMER_INTERVAL_MS } from './useGameSession';

const WARNING_SECONDS = 5;
const TIMING = { duration: TIMER_INTERVAL_MS, easing: Easing.linear };

interface TimerBarProps {
  remainingMs: number;
  durationMs: number;
  color: string;
}

export function TimerBar({ remainingMs, durationMs, color }: TimerBarProps): ReactElement {
  const { colors } = useTheme();
  const remainingSeconds = Math.ceil(remainingMs / SECOND_MS);
  const isTimeLow = remainingSeconds <= WARNING_SECONDS;
  const fraction = remainingMs / durationMs;
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction, TIMING) }],
  }));

  useEffect(() => {
    if (remainingSeconds === WARNING_SECONDS) announceText(`${WARNING_SECONDS} seconds left`);
    if (remainingSeconds > 0 && remainingSeconds <= WARNING_SECONDS) playTapHaptic();
  }, [remainingSeconds]);

  return (
    <Row accessible role="timer" aria-label={`${formatCount(remainingSeconds, 'second')} left`}>
      <Text
        variant="timer"
        color={isTimeLow ? 'error' : 'text'}
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
      >
        {formatDuration(remainingSeconds)}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <Animated.View
          style={[styles.fill, { backgroundColor: isTimeLow ? colors.error : color }, fillStyle]}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 10, borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
