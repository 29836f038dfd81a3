import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import CheckIcon from 'react-native-heroicons/mini/CheckIcon';
import XMarkIcon from 'react-native-heroicons/mini/XMarkIcon';
import Animated, {
  clamp,
  SlideOutLeft,
  SlideOutRight,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  ZoomIn,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { TopicEmblem } from '../round/TopicEmblem';

const ACTIVATION_DISTANCE = 10;
const SWIPE_DISTANCE = 80;
const DEGREES_PER_POINT = 0.05;

interface StatementCardProps {
  text: string;
  topicId: number;
  /** Sets the side that the card leaves by. */
  isTrue: boolean;
  isMissed: boolean;
  onAnswer(isTrue: boolean): void;
}

/** Memoised, because its board renders on every timer tick. */
export const StatementCard = memo(function StatementCard({
  text,
  topicId,
  isTrue,
  isMissed,
  onAnswer,
}: StatementCardProps): ReactElement {
  const { colors } = useTheme();
  const isTallWindow = useIsTallWindow();
  const translateX = useSharedValue(0);
  const swipe = Gesture.Pan()
    .withTestId('statement-swipe')
    .enabled(!isMissed)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => translateX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      translateX.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onAnswer, translationX > 0);
      }
    });
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { rotate: `${translateX.get() * DEGREES_PER_POINT}deg` },
    ],
  }));
  const trueStampStyle = useAnimatedStyle(() => ({
    opacity: clamp(translateX.get() / SWIPE_DISTANCE, 0, 1),
  }));
  const falseStampStyle = useAnimatedStyle(() => ({
    opacity: clamp(-translateX.get() / SWIPE_DISTANCE, 0, 1),
  }));

  return (
    <Animated.View
      entering={ZoomIn.duration(MOTION_DURATION_MS)}
      exiting={(isTrue ? SlideOutRight : SlideOutLeft).duration(MOTION_DURATION_MS)}
      style={styles.layer}
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.layer, cardStyle]}>
          <Card style={[styles.card, isMissed && { borderColor: colors.error }]}>
            <TopicEmblem gameId="trueFalseSprint" topicId={topicId} />
            <Text
              role="heading"
              variant="question"
              isCentered
              style={isTallWindow && styles.statement}
            >
              {text}
            </Text>
            <Row aria-hidden style={styles.stamps}>
              <Animated.View style={trueStampStyle}>
                <Badge tone="success" icon={CheckIcon} text="True" />
              </Animated.View>
              <Animated.View style={falseStampStyle}>
                <Badge tone="error" icon={XMarkIcon} text="False" />
              </Animated.View>
            </Row>
          </Card>
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    borderWidth: 2,
    borderRadius: RADIUS.lg,
  },
  statement: { fontSize: 24, lineHeight: 32 },
  stamps: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    justifyContent: 'space-between',
  },
});
