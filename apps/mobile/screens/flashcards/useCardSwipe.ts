import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '@/constants/theme';
import type { CardBox } from '@/domain/flashcards';
import { BOX_APPEARANCES } from './boxAppearances';

/** A card that has been marked is off screen, on the side of its box. */
export type CardPosition = 'next' | 'current' | CardBox;

export const SWIPE_DISTANCE = 96;
export const CARD_TIMING = { duration: MOTION_DURATION_MS };
export const TOUCH_SLOP = 12;

/** Release velocity is projected over this time, so a short, fast swipe counts. */
const PROJECTION_SEC = 0.1;
/** In window widths. More than 1, because the card is also rotated. */
const EXIT_DISTANCE = 1.5;

interface CardSwipe {
  gesture: PanGesture;
  translationX: SharedValue<number>;
}

/** `translationX` follows the finger on the UI thread, and animates when `position` changes. */
export function useCardSwipe(position: CardPosition, onMark: (box: CardBox) => void): CardSwipe {
  const exitX = useWindowDimensions().width * EXIT_DISTANCE;
  const isMarked = position === 'know' || position === 'learning';
  const restingX = isMarked ? BOX_APPEARANCES[position].direction * exitX : 0;
  const translationX = useSharedValue(restingX);

  useEffect(() => translationX.set(withTiming(restingX, CARD_TIMING)), [restingX, translationX]);

  const gesture = Gesture.Pan()
    .withTestId(`${position}-card-swipe`)
    .enabled(position === 'current')
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-2 * TOUCH_SLOP, 2 * TOUCH_SLOP])
    .onUpdate((event) => translationX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const projectedX = event.translationX + event.velocityX * PROJECTION_SEC;
      // A card flicked back towards the centre can project past it, which is not a swipe.
      const outwardDistance = projectedX * Math.sign(event.translationX);
      if (isCompleted && outwardDistance >= SWIPE_DISTANCE) {
        translationX.set(withTiming(Math.sign(projectedX) * exitX, CARD_TIMING));
        scheduleOnRN(onMark, projectedX > 0 ? 'know' : 'learning');
      } else {
        translationX.set(withTiming(0, CARD_TIMING));
      }
    });

  return { gesture, translationX };
}
