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
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { useTranslate } from '@/hooks/useTranslate';

export function getBoxTitle(isWorn: boolean): string {
  return isWorn ? 'Wear it' : 'Not for this job';
}

interface KitBoxProps {
  isWorn: boolean;
  /** The box shows those that belong in it, wherever they were dropped. */
  sortedEntries: KitEntry[];
  /** Shows larger artwork, with the items' names. */
  isExpanded: boolean;
  isEnabled: boolean;
  onPress(): void;
}

export function KitBox({
  isWorn,
  sortedEntries,
  isExpanded,
  isEnabled,
  onPress,
}: KitBoxProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[isWorn ? 'success' : 'warning'];
  const translate = useTranslate();
  const isTallWindow = useIsTallWindow();
  const artworkSize = (isTallWindow ? 60 : 28) + (isExpanded ? 20 : 0);
  const title = getBoxTitle(isWorn);
  const entries = sortedEntries.filter(({ placement }) => placement.isWorn === isWorn);
  const itemNames = entries.map(({ item }) => translate(item).name);
  return (
    <Touchable
      label={isExpanded ? `${title}: ${itemNames.join(', ')}` : title}
      disabled={!isEnabled}
      onPress={onPress}
      style={[
        styles.box,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
        !isEnabled && !isExpanded && styles.idle,
      ]}
    >
      <Text
        variant={isTallWindow ? 'heading' : 'captionStrong'}
        color={foreground}
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
        isCentered
      >
        {title}
      </Text>
      <Row gap="none" style={styles.contents}>
        {entries.length === 0 && (
          <Icon
            icon={isWorn ? CheckCircleIcon : NoSymbolIcon}
            size={artworkSize}
            color={foreground}
          />
        )}
        {entries.map(({ item }) => (
          <Animated.View
            key={item.id}
            entering={ZoomIn.duration(MOTION_DURATION_MS)}
            style={[styles.item, isExpanded && styles.expandedItem]}
          >
            <Artwork
              imageId={item.id}
              style={[styles.artwork, { width: artworkSize, height: artworkSize }]}
            />
            {isExpanded && (
              <Text variant="smallStrong" maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE} isCentered>
                {translate(item).name}
              </Text>
            )}
          </Animated.View>
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: RADIUS.lg,
  },
  idle: { borderStyle: 'dashed' },
  contents: { flexGrow: 1, alignContent: 'center', flexWrap: 'wrap', justifyContent: 'center' },
  item: { alignItems: 'center', padding: 1 },
  expandedItem: { width: '100%', paddingVertical: SPACING.xs },
  artwork: {
    padding: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: ARTWORK_COLORS.backdrop,
  },
});
