import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Badge } from '@/components/ui/Badge';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { CardBox } from '@/domain/flashcards';
import { BOX_APPEARANCES } from './boxAppearances';
import { SWIPE_DISTANCE } from './useCardSwipe';

interface SwipeStampProps {
  box: CardBox;
  translationX: SharedValue<number>;
}

/** An outline and label that fade in over a card as it is dragged towards `box`. */
export function SwipeStamp({ box, translationX }: SwipeStampProps): ReactElement {
  const { colors } = useTheme();
  const { title, tone, icon, direction } = BOX_APPEARANCES[box];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(translationX.get() * direction, [0, SWIPE_DISTANCE], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles[box], { borderColor: colors[tone] }, fadeStyle]}
    >
      <Badge text={title} tone={tone} icon={icon} />
    </Animated.View>
  );
}

const outline = {
  justifyContent: 'flex-end',
  padding: SPACING.gutter,
  paddingBottom: 2 * SPACING.xxl,
  borderWidth: 2,
  borderRadius: RADIUS.lg,
  pointerEvents: 'none',
} as const;

// Each label is on the edge that stays on screen during its swipe.
const styles = StyleSheet.create({
  learning: { ...outline, alignItems: 'flex-end' },
  know: { ...outline, alignItems: 'flex-start' },
});
