import type { ReactElement } from 'react';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import { Icon } from './ui/Icon';
import { Column, Row } from './ui/Stack';
import { Text } from './ui/Text';

/** A ticked list for a `HeroCard`. */
export function BenefitList({ benefits }: { benefits: readonly string[] }): ReactElement {
  return (
    <Column gap="sm">
      {benefits.map((benefit) => (
        <Row key={benefit} gap="sm">
          <Icon icon={CheckCircleIcon} size={20} color="accent" />
          <Text color="onHero">{benefit}</Text>
        </Row>
      ))}
    </Column>
  );
}
