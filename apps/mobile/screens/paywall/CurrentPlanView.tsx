import type { Plan } from '@hardhat-ready/api-contract';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { canSwitchToLifetime } from '@/domain/entitlement';
import { usePlanState } from '@/hooks/usePlanState';
import { OUTCOME_TEXT } from '../account/outcomes';
import { PlanCard } from '../account/PlanCard';
import { formatPlanPrice } from './planText';
import { PremiumBenefits } from './PremiumBenefits';
import type { PlansRequest } from './usePlans';

interface CurrentPlanViewProps {
  header: ReactElement;
  manageButton: ReactElement;
  plansRequest: PlansRequest;
  lifetimePlan: Plan | undefined;
  isBusy: boolean;
  onUpgrade(): void;
  onCheck(): void;
  onClose(): void;
}

/** For a user who already has a plan. Only a subscriber is offered anything, and only lifetime. */
export function CurrentPlanView({
  header,
  manageButton,
  plansRequest: { failure, retry },
  lifetimePlan,
  isBusy,
  onUpgrade,
  onCheck,
  onClose,
}: CurrentPlanViewProps): ReactElement {
  const planState = usePlanState();
  const canUpgrade = canSwitchToLifetime(planState);

  function renderFooter(): ReactElement {
    if (planState === 'unchecked')
      return <Button title="Check my plan" isBusy={isBusy} onPress={onCheck} />;
    if (!canUpgrade || !lifetimePlan) return <Button title="Carry on revising" onPress={onClose} />;
    const title = `Switch · ${formatPlanPrice(lifetimePlan)}`;
    return <Button title={title} isBusy={isBusy} onPress={onUpgrade} />;
  }

  return (
    <Screen header={header} footer={renderFooter()}>
      <PlanCard>{!canUpgrade && <PremiumBenefits />}</PlanCard>
      {canUpgrade && lifetimePlan && (
        <Card>
          <Text role="heading" variant="heading">
            Switch to lifetime
          </Text>
          <Text color="textSecondary">
            Pay once and keep Premium forever. We cancel your subscription for you. Its unused days
            aren’t refunded.
          </Text>
        </Card>
      )}
      {canUpgrade && failure && (
        <Notice
          tone="warning"
          icon={OUTCOME_TEXT[failure].icon}
          text={OUTCOME_TEXT[failure].message}
          action={{ title: 'Retry', onPress: retry }}
        />
      )}
      {planState !== 'lifetime' && manageButton}
    </Screen>
  );
}
