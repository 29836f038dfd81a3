import type { Plan } from '@hardhat-ready/api-contract';
import type { ReactElement } from 'react';
import { RadioCard } from '@/components/ui/RadioCard';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/domain/format';
import { useIsCompact } from '@/hooks/useIsCompact';
import { PLAN_TEXT } from './planText';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanOption({ plan, isSelected, onSelect }: PlanOptionProps): ReactElement {
  const isCompact = useIsCompact();
  const { name, terms } = PLAN_TEXT[plan.id];
  const price = formatPrice(plan.priceMinor, plan.currency);
  const priceText = <Text variant="heading">{price}</Text>;
  return (
    <RadioCard label={`${name}, ${price}, ${terms}`} isSelected={isSelected} onSelect={onSelect}>
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong">{name}</Text>
        {isCompact && priceText}
        <Text variant="caption" color="textSecondary">
          {terms}
        </Text>
      </Column>
      {!isCompact && priceText}
    </RadioCard>
  );
}
