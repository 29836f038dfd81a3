import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import NoSymbolIcon from 'react-native-heroicons/solid/NoSymbolIcon';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Artwork } from '@/components/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ARTWORK_COLORS } from '@/constants/gameColors';
import {
  FIXED_AREA_FONT_SCALE,
  MOTION_DURATION_MS,
  RADIUS,
  SPACING,
  TONES,
} from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { KitEntry } from '@/domain/games/sortThePpe';

export function getBoxTitle(isWorn: boolean): string {
  return isWorn ? 'Wear it' : 'Not for this job';
}

interface KitBoxProps {
  isWorn: boolean;
  /** The box shows those that belong in it, wherever they were dropped. */
  sortedEntries: KitEntry[];
  isEnabled: boolean;
  onPress(): void;
}

export function KitBox({ isWorn, sortedEntries, isEnabled, onPress }: KitBoxProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[isWorn ? 'success' : 'warning'];
  const title = getBoxTitle(isWorn);
  const entries = sortedEntries.filter(({ placement }) => placement.isWorn === isWorn);
  return (
    <Touchable
      label={title}
      disabled={!isEnabled}
      onPress={onPress}
      style={[
        styles.box,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
        !isEnabled && styles.idle,
      ]}
    >
      <Text
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
        isCentered
      >
        {title}
      </Text>
      <Row gap="none" style={styles.contents}>
        {entries.length === 0 && (
          <Icon icon={isWorn ? CheckCircleIcon : NoSymbolIcon} size={28} color={foreground} />
        )}
        {entries.map(({ item }) => (
          <Animated.View key={item.id} entering={ZoomIn.duration(MOTION_DURATION_MS)}>
            <Artwork imageId={item.id} style={styles.artwork} />
          </Animated.View>
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.lg,
  },
  idle: { borderStyle: 'dashed' },
  contents: { flexWrap: 'wrap', justifyContent: 'center' },
  artwork: {
    width: 36,
    height: 36,
    margin: 1,
    padding: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: ARTWORK_COLORS.backdrop,
  },
});
