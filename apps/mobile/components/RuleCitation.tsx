import type { ReactElement } from 'react';
import ScaleIcon from 'react-native-heroicons/outline/ScaleIcon';
import { Icon } from './ui/Icon';
import { Row } from './ui/Stack';
import { Text } from './ui/Text';

export function RuleCitation({ citation }: { citation: string }): ReactElement {
  return (
    <Row gap="sm">
      <Icon icon={ScaleIcon} size={18} color="textSecondary" />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {citation}
      </Text>
    </Row>
  );
}
