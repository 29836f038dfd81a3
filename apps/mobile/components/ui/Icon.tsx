import type { ComponentType, ReactElement } from 'react';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** A Heroicon, imported by its own path, or a component with the same props. */
export type IconComponent = ComponentType<{ size: number; color: string; 'aria-hidden': boolean }>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ icon: Glyph, size = 24, color = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph aria-hidden size={size} color={colors[color]} />;
}
