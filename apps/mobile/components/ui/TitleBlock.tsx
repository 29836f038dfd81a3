import type { ReactElement } from 'react';
import { Text } from './Text';

/** The longest word of a topic name fits in a row at 320 pt up to this scale. */
const MAX_FONT_SCALE = 1.6;

/** A row's title and subtitle. The parent stacks them. */
export function TitleBlock({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}): ReactElement {
  return (
    <>
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
      {subtitle && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </Text>
      )}
    </>
  );
}
