import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...props }: StackProps): ReactElement {
  const gapStyle = gap !== 'none' && { gap: SPACING[gap] };
  return <View {...props} style={[gapStyle, isFlexible && styles.flexible, style]} />;
}

export function Row({ style, ...props }: StackProps): ReactElement {
  return <Column {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
});
