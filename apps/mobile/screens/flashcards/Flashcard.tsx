import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import ArrowPathRoundedSquareIcon from 'react-native-heroicons/outline/ArrowPathRoundedSquareIcon';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { CardBox } from '@/domain/flashcards';
import { useLibrary } from '@/hooks/useLibrary';
import { useTranslate } from '@/hooks/useTranslate';
import { CARD_BOXES } from './boxAppearances';
import { CardBack, CardFront } from './CardFaces';
import { SwipeStamp } from './SwipeStamp';
import { CARD_TIMING, TOUCH_SLOP, useCardSwipe, type CardPosition } from './useCardSwipe';

const TILT_DEGREES_PER_POINT = 0.04;

interface FlashcardProps {
  questionId: string;
  position: CardPosition;
  isFlipped: boolean;
  onFlip(): void;
  onMark(box: CardBox): void;
}

export function Flashcard({
  questionId,
  position,
  isFlipped,
  onFlip,
  onMark,
}: FlashcardProps): ReactElement {
  const { colors } = useTheme();
  const question = useTranslate()(useLibrary().getQuestion(questionId));
  const isCurrent = position === 'current';
  const { gesture: swipeGesture, translationX } = useCardSwipe(position, onMark);
  const tapGesture = Gesture.Tap()
    .withTestId(`${position}-card-tap`)
    .maxDistance(TOUCH_SLOP)
    .runOnJS(true)
    .onStart(onFlip);

  const flipAngle = useDerivedValue(() => withTiming(isFlipped ? 180 : 0, CARD_TIMING));
  const depth = useDerivedValue(() => withTiming(position === 'next' ? 1 : 0, CARD_TIMING));
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translationX.get() },
      { translateY: depth.get() * SPACING.sm },
      { scale: 1 - depth.get() * 0.06 },
      { rotateZ: `${translationX.get() * TILT_DEGREES_PER_POINT}deg` },
    ],
  }));
  const flipStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: 1200 },
      // The faces swap at 90°. Subtracting 180° from there keeps the back unmirrored.
      { rotateY: `${flipAngle.get() > 90 ? flipAngle.get() - 180 : flipAngle.get()}deg` },
    ],
  }));
  const frontStyle = useAnimatedStyle(() => ({ opacity: flipAngle.get() > 90 ? 0 : 1 }));
  const backStyle = useAnimatedStyle(() => ({ opacity: flipAngle.get() > 90 ? 1 : 0 }));
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View
        testID="flashcard"
        aria-hidden={!isCurrent}
        style={[styles.frame, !isCurrent && styles.inert, swipeStyle]}
      >
        {/* On iOS a view rotated in 3D cuts through its siblings, so the flip has its own parent. */}
        <Animated.View style={[styles.card, colorStyle, flipStyle]}>
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={styles.faces}>
              <Animated.View
                aria-hidden={isFlipped}
                style={[StyleSheet.absoluteFill, isFlipped && styles.inert, frontStyle]}
              >
                <CardFront question={question} />
              </Animated.View>
              <Animated.View
                aria-hidden={!isFlipped}
                style={[StyleSheet.absoluteFill, !isFlipped && styles.inert, backStyle]}
              >
                <CardBack question={question} />
              </Animated.View>
            </View>
          </GestureDetector>
          <Button
            title="Tap to flip"
            label={isFlipped ? 'Flip to the question' : 'Flip to the answer'}
            icon={ArrowPathRoundedSquareIcon}
            variant="link"
            size="small"
            isDisabled={!isCurrent}
            onPress={onFlip}
            style={[styles.flipButton, { borderColor: colors.border }]}
          />
        </Animated.View>
        {CARD_BOXES.map((box) => (
          <SwipeStamp key={box} box={box} translationX={translationX} />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.gutter,
    left: SPACING.gutter,
    right: SPACING.gutter,
    transformOrigin: 'bottom',
  },
  card: { flex: 1, borderWidth: 1, borderRadius: RADIUS.lg },
  flipButton: { borderTopWidth: 1, borderRadius: 0 },
  faces: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
