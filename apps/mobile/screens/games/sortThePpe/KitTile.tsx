import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Artwork } from '@/components/Artwork';
import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ARTWORK_COLORS } from '@/constants/gameColors';
import { FIXED_AREA_FONT_SCALE, MOTION_DURATION_MS, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Point } from '@/domain/point';
import { useIsCompact } from '@/hooks/useIsCompact';

/** Less than a scroll view's touch slop, so that a drag starts before a scroll does. */
const ACTIVATION_DISTANCE = 6;
const DRAG_SCALE = 1.08;
const RETURN_TIMING = { duration: MOTION_DURATION_MS };

interface KitTileProps {
  imageId: string;
  name: string;
  artworkHeight: number;
  isSelected: boolean;
  isSorted: boolean;
  onSelect(): void;
  /** `x` and `y` are the finger's position relative to the tile's parent. */
  onDrop(x: number, y: number): void;
}

export function KitTile({
  imageId,
  name,
  artworkHeight,
  isSelected,
  isSorted,
  onSelect,
  onDrop,
}: KitTileProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useIsCompact() ? 1 : FIXED_AREA_FONT_SCALE;
  const [position, setPosition] = useState<Point>({ x: 0, y: 0 });
  const touchOrigin = useSharedValue({ x: 0, y: 0 });
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const drag = Gesture.Pan()
    .withTestId(`drag-${imageId}`)
    .enabled(!isSorted)
    .minDistance(ACTIVATION_DISTANCE)
    .onStart(({ x, y }) => {
      // The translation restarts from 0 when the pan activates.
      touchOrigin.set({ x: position.x + x, y: position.y + y });
      scheduleOnRN(onSelect);
    })
    .onUpdate(({ translationX, translationY }) => {
      translateX.set(translationX);
      translateY.set(translationY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const { x, y } = touchOrigin.get();
      if (isCompleted) scheduleOnRN(onDrop, x + translationX, y + translationY);
      translateX.set(withTiming(0, RETURN_TIMING));
      translateY.set(withTiming(0, RETURN_TIMING));
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: translateY.get() === 0 ? 1 : DRAG_SCALE },
    ],
  }));

  return (
    <View
      // A flattened view is remounted when it gains zIndex, which would cancel the drag.
      collapsable={false}
      onLayout={(event) => setPosition(event.nativeEvent.layout)}
      style={[styles.slot, isSelected && styles.raised]}
    >
      <View style={[styles.outline, { borderColor: colors.border }]} />
      <GestureDetector gesture={drag}>
        <Animated.View aria-hidden={isSorted} style={[styles.layer, dragStyle]}>
          <TouchableCard
            role="radio"
            label={name}
            aria-checked={isSelected}
            disabled={isSorted}
            onPress={onSelect}
            style={[
              styles.tile,
              isSorted && styles.hidden,
              isSelected && { borderColor: colors.primary, backgroundColor: colors.primarySurface },
            ]}
          >
            <Artwork imageId={imageId} style={[styles.artwork, { height: artworkHeight }]} />
            <Text variant="smallStrong" maxFontSizeMultiplier={maxFontScale} isCentered>
              {name}
            </Text>
          </TouchableCard>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexBasis: '30%', flexGrow: 1 },
  raised: { zIndex: 1 },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.md,
  },
  layer: { flexGrow: 1 },
  tile: { flexGrow: 1, padding: 2, gap: 2, borderWidth: 2 },
  hidden: { opacity: 0 },
  artwork: {
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: ARTWORK_COLORS.backdrop,
  },
});
