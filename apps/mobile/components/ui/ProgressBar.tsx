import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: adjacent text must give the value. */
export function ProgressBar({
  fraction,
  color = 'primary',
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }, style]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.full, overflow: 'hidden' },
});
