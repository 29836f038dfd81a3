import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TONES, type ColorPair } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: TONES.solid,
  secondary: TONES.primary,
  accent: TONES.accent,
  success: TONES.success,
  warning: TONES.warning,
  danger: TONES.error,
  link: { foreground: 'primary', background: 'transparent' },
} as const satisfies Record<string, ColorPair>;

const DISABLED_COLORS: ColorPair = { foreground: 'textSecondary', background: 'border' };

export interface ButtonProps {
  title: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** For screen readers, when `title` alone is ambiguous. */
  label?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  label = title,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  const backgroundColor = colors[variant === 'link' ? 'transparent' : background];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} size={20} color={foreground} />}
      <Text
        variant={size === 'small' ? 'captionStrong' : 'bodyStrong'}
        color={foreground}
        maxFontSizeMultiplier={1.5}
        isCentered
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.lg },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
});
