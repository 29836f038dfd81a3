import type { Plan } from '@hardhat-ready/api-contract';
import type { ReactElement } from 'react';
import { AppLogo } from '@/components/AppLogo';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { PlanId } from '@/domain/entitlement';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { usePlanState } from '@/hooks/usePlanState';
import { OUTCOME_TEXT } from '../account/outcomes';
import { PlanOption } from './PlanOption';
import { describeRenewal, formatPlanPrice } from './planText';
import { PremiumBenefits } from './PremiumBenefits';
import type { PlansRequest } from './usePlans';

interface OfferViewProps {
  header: ReactElement;
  manageButton: ReactElement;
  plansRequest: PlansRequest;
  selectedPlan: Plan | undefined;
  isPurchasing: boolean;
  onSelectPlan(planId: PlanId): void;
  onContinue(): void;
}

/** The plans, for a user who has none. */
export function OfferView({
  header,
  manageButton,
  plansRequest,
  selectedPlan,
  isPurchasing,
  onSelectPlan,
  onContinue,
}: OfferViewProps): ReactElement {
  const { plans, isLoading, failure, retry } = plansRequest;
  const planState = usePlanState();
  const isCompact = useIsCompact();
  const isTallWindow = useIsTallWindow();
  const footer = selectedPlan ? (
    <Button
      title={`Continue · ${formatPlanPrice(selectedPlan)}`}
      isBusy={isPurchasing}
      onPress={onContinue}
    />
  ) : (
    failure && <Button title="Try again" onPress={retry} />
  );
  // On a short screen the plans come first, so that the selected one is in view of Continue.
  const benefitsCard = (
    <HeroCard>
      <Row gap="lg">
        {!isCompact && <AppLogo size={56} />}
        <Text role="heading" variant="title" color="onHero">
          Revise every topic
        </Text>
      </Row>
      <PremiumBenefits />
    </HeroCard>
  );
  return (
    <Screen header={header} footer={footer}>
      {failure && (
        <Notice
          tone="warning"
          icon={OUTCOME_TEXT[failure].icon}
          text={OUTCOME_TEXT[failure].message}
        />
      )}
      {planState === 'expired' && (
        <Notice
          icon={OUTCOME_TEXT.expired.icon}
          text="Your Premium has ended. Your progress is safe: choose a plan to carry on."
        />
      )}
      {isTallWindow && benefitsCard}
      {isLoading && <LoadingState message="Getting prices" />}
      {selectedPlan && (
        <>
          <Column role="radiogroup" aria-label="Plans" gap="sm">
            {plans.map((plan) => (
              <PlanOption
                key={plan.id}
                plan={plan}
                isSelected={plan.id === selectedPlan.id}
                onSelect={() => onSelectPlan(plan.id)}
              />
            ))}
          </Column>
          <Text variant="caption" color="textSecondary" isCentered>
            {describeRenewal(selectedPlan)}
          </Text>
        </>
      )}
      {!isTallWindow && benefitsCard}
      {manageButton}
    </Screen>
  );
}
