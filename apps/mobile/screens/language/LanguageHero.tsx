import type { ReactElement } from 'react';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import { HeroCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsCompact } from '@/hooks/useIsCompact';

export function LanguageHero(): ReactElement {
  const isCompact = useIsCompact();
  return (
    <HeroCard>
      <Row gap="lg">
        {!isCompact && <IconTile icon={LanguageIcon} tone="accent" />}
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="heading" color="onHero">
            Revise in your language
          </Text>
          <Text variant="caption" color="onHero">
            The real test is in English, so the English is always one tap away.
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
