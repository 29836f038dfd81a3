import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Touchable, type TouchableProps } from './Touchable';

function useCardColors(): ViewStyle {
  const { colors } = useTheme();
  return { backgroundColor: colors.surface, borderColor: colors.border };
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, useCardColors(), style]} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  return <Touchable {...props} style={[styles.card, useCardColors(), style]} />;
}

/** The navy card that leads a screen. Its text uses the `onHero` colours. */
export function HeroCard({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View {...props} style={[styles.hero, { backgroundColor: colors.heroSurface }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.md, padding: SPACING.lg, gap: SPACING.md },
  hero: { borderRadius: RADIUS.lg, padding: SPACING.gutter, gap: SPACING.lg },
});
