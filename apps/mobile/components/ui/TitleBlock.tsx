import type { ReactElement } from 'react';
import { Text } from './Text';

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
      <Text variant="bodyStrong">{title}</Text>
      {subtitle && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </>
  );
}
