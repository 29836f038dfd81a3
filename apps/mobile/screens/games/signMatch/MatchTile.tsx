import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import CheckIcon from 'react-native-heroicons/solid/CheckIcon';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Shake } from '../round/Shake';

interface MatchTileProps {
  label: string;
  isSelected: boolean;
  isMatched: boolean;
  /** Not 0 while the tile is half of the latest wrong pair. */
  mistakeNumber: number;
  onPress(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A matched tile keeps its space, so that the other tiles never move under a finger. */
export function MatchTile({
  label,
  isSelected,
  isMatched,
  mistakeNumber,
  onPress,
  style,
  children,
}: MatchTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Shake trigger={mistakeNumber} aria-hidden={isMatched} style={style}>
      <TouchableCard
        role="checkbox"
        label={label}
        aria-checked={isSelected}
        disabled={isMatched}
        onPress={onPress}
        style={[
          styles.tile,
          isMatched && styles.hidden,
          mistakeNumber > 0 && { borderColor: colors.error, backgroundColor: colors.errorSurface },
          isSelected && { borderColor: colors.primary, backgroundColor: colors.primarySurface },
        ]}
      >
        {children}
      </TouchableCard>
      {isMatched && (
        <Animated.View
          entering={ZoomIn.duration(MOTION_DURATION_MS)}
          style={[styles.matched, { backgroundColor: colors.successSurface }]}
        >
          <Icon icon={CheckIcon} color="success" />
        </Animated.View>
      )}
    </Shake>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 2,
    borderBottomWidth: 4,
  },
  hidden: { opacity: 0 },
  matched: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
