import type { Hazard } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import CheckIcon from 'react-native-heroicons/mini/CheckIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/mini/ExclamationTriangleIcon';
import XMarkIcon from 'react-native-heroicons/mini/XMarkIcon';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Artwork } from '@/components/Artwork';
import { Icon } from '@/components/ui/Icon';
import { ARTWORK_COLORS } from '@/constants/gameColors';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/constants/theme';
import type { SceneSearch } from '@/domain/games/hazardSpot';
import type { Point } from '@/domain/point';
import { useTranslate } from '@/hooks/useTranslate';

const MAX_WIDTH = 520;
const MAX_TAP_MOVEMENT = 12;
const MARKER_SIZE = 24;
const ZOOM_IN = ZoomIn.duration(MOTION_DURATION_MS);

interface ScenePictureProps {
  search: SceneSearch;
  onTap(point: Point): void;
}

/** Spans the screen's gutters, so that the hazards are as large as the phone allows. */
export function ScenePicture({ search, onTap }: ScenePictureProps): ReactElement {
  const translate = useTranslate();
  const { scene, foundHazards, missedHazards, wrongTaps, explainedHazard } = search;
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH);
  const scale = width / scene.width;
  const size = { width, height: scene.height * scale };
  const tap = Gesture.Tap()
    .withTestId('scene-tap')
    .maxDistance(MAX_TAP_MOVEMENT)
    .runOnJS(true)
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted) onTap({ x: x / scale, y: y / scale });
    });

  function getCircleStyle({ x, y }: Point, diameter: number): ViewStyle {
    const radius = diameter / 2;
    return { left: x * scale - radius, top: y * scale - radius, width: diameter, height: diameter };
  }

  function renderRing(hazard: Hazard): ReactElement {
    const isFound = foundHazards.includes(hazard);
    const color = isFound ? ARTWORK_COLORS.foundHazard : ARTWORK_COLORS.missedHazard;
    const borderWidth = hazard === explainedHazard ? 5 : 3;
    return (
      <Animated.View
        key={hazard.id}
        entering={ZOOM_IN}
        style={[styles.ring, getCircleStyle(hazard, hazard.radius * scale * 2)]}
      >
        <View style={[styles.innerRing, { borderColor: color, borderWidth }]} />
        <View style={[styles.marker, styles.ringMarker, { backgroundColor: color }]}>
          <Icon icon={isFound ? CheckIcon : ExclamationTriangleIcon} size={16} color="onHero" />
        </View>
      </Animated.View>
    );
  }

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false} style={[styles.picture, size]}>
        <Artwork imageId={scene.id} label={translate(scene).description} style={size} />
        {[...foundHazards, ...missedHazards].map(renderRing)}
        {wrongTaps.map((point, index) => (
          <Animated.View
            key={index}
            entering={ZOOM_IN}
            style={[styles.marker, styles.wrongTap, getCircleStyle(point, MARKER_SIZE)]}
          >
            <Icon icon={XMarkIcon} size={18} color="onHero" />
          </Animated.View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', marginTop: -SPACING.lg, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: RADIUS.full,
    borderColor: ARTWORK_COLORS.markerOutline,
  },
  innerRing: { flex: 1, borderRadius: RADIUS.full },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  ringMarker: { top: 0, left: 0, width: MARKER_SIZE, height: MARKER_SIZE },
  wrongTap: { backgroundColor: ARTWORK_COLORS.wrongTap },
});
