import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_STYLES, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Large variants scale less, as the platforms' own text styles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  flashcard: 1.3,
  question: 1.6,
  heading: 1.8,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
