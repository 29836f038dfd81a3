import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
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
  if (isMatched) {
    return (
      <View style={style}>
        <Animated.View
          entering={ZoomIn.duration(MOTION_DURATION_MS)}
          style={[styles.tile, styles.matched, { backgroundColor: colors.successSurface }]}
        >
          <Icon icon={CheckIcon} color="success" />
        </Animated.View>
      </View>
    );
  }
  return (
    <Shake trigger={mistakeNumber} style={style}>
      <TouchableCard
        role="checkbox"
        label={label}
        aria-checked={isSelected}
        onPress={onPress}
        style={[
          styles.tile,
          styles.raised,
          mistakeNumber > 0 && { borderColor: colors.error, backgroundColor: colors.errorSurface },
          isSelected && { borderColor: colors.primary, backgroundColor: colors.primarySurface },
        ]}
      >
        {children}
      </TouchableCard>
    </Shake>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xs },
  raised: { borderWidth: 2, borderBottomWidth: 4 },
  matched: { borderRadius: RADIUS.md },
});
