import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  text: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ text, tone = 'primary', icon, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.lg,
  },
});
