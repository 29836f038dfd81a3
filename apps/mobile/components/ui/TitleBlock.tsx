import type { ReactElement } from 'react';
import { Column } from './Stack';
import { Text } from './Text';

/** The longest word of a topic name fits in a row at 320 pt up to this scale. */
const MAX_FONT_SCALE = 1.6;

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  isFlexible?: boolean;
}

export function TitleBlock({ title, subtitle, isFlexible }: TitleBlockProps): ReactElement {
  return (
    <Column gap="none" isFlexible={isFlexible}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
      {subtitle && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
