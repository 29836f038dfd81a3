import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import HeartOutlineIcon from 'react-native-heroicons/outline/HeartIcon';
import FireIcon from 'react-native-heroicons/solid/FireIcon';
import HeartIcon from 'react-native-heroicons/solid/HeartIcon';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GAME_COLORS } from '@/constants/gameColors';
import { FIXED_AREA_FONT_SCALE, MOTION_DURATION_MS, SPACING } from '@/constants/theme';
import type { GameId } from '@/domain/gameRun';
import { getMultiplier, type ComboScoring, type Tally } from '@/domain/games/round';

const ZOOM_IN = ZoomIn.duration(MOTION_DURATION_MS);

interface StatusStripProps {
  gameId: GameId;
  text: string;
  /** Shown on the right. */
  children: ReactNode;
}

/** The band under the header, in the game's colour. */
export function StatusStrip({ gameId, text, children }: StatusStripProps): ReactElement {
  return (
    <Row style={[styles.strip, { backgroundColor: GAME_COLORS[gameId] }]}>
      <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

export function ComboBadge({
  tally,
  scoring,
}: {
  tally: Tally;
  scoring: ComboScoring;
}): ReactElement {
  const multiplier = getMultiplier(tally, scoring);
  return (
    <View accessible role="img" aria-label={`Combo times ${multiplier}`}>
      <Animated.View key={multiplier} entering={ZOOM_IN}>
        <Badge
          tone={multiplier > 1 ? 'accent' : 'neutral'}
          icon={FireIcon}
          text={`×${multiplier}`}
        />
      </Animated.View>
    </View>
  );
}

export function LifeRow({
  lifeCount,
  maxCount,
}: {
  lifeCount: number;
  maxCount: number;
}): ReactElement {
  return (
    <Row accessible role="img" aria-label={`${lifeCount} of ${maxCount} lives left`} gap="none">
      {Array.from({ length: maxCount }, (_, index) => (
        <Animated.View key={`${index}-${index < lifeCount}`} entering={ZOOM_IN}>
          <Icon icon={index < lifeCount ? HeartIcon : HeartOutlineIcon} color="onHero" />
        </Animated.View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 40,
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
  },
});
