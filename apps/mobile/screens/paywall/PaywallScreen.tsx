import type { Plan } from '@hardhat-ready/api-contract';
import { StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { OFFLINE_MESSAGE } from '@/constants/messages';
import { useServices, useStores } from '@/contexts/AppContext';
import { hasPremiumAccess, type PlanId, type StoredEntitlement } from '@/domain/entitlement';
import { formatPrice } from '@/domain/format';
import type { ScreenProps } from '@/navigation/routes';
import type { BillingFailure } from '@/services/billing/BillingService';
import { showToast } from '@/services/feedback';
import type { BillingResult } from '@/stores/entitlementStore';
import { PlanOption } from './PlanOption';
import { PLAN_TEXT } from './planText';
import { PremiumBenefits } from './PremiumBenefits';

const FAILURE_MESSAGES: Record<BillingFailure, string> = {
  offline: OFFLINE_MESSAGE,
  unavailable: 'Purchases are unavailable right now. The free topics are still open.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  refused: 'That didn’t go through. Please try again.',
  timeout: 'That took too long. Please try again.',
};

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { clock } = useServices();
  const { loadPlans, purchase, restore, manageSubscription } = useStores().entitlement.getState();
  const [plansResult, setPlansResult] = useState<BillingResult<Plan[]> | null>(null);
  const [planId, setPlanId] = useState<PlanId>('lifetime');
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const requestPlans = useCallback(() => void loadPlans().then(setPlansResult), [loadPlans]);
  useEffect(requestPlans, [requestPlans]);

  async function unlockPremium(request: Promise<BillingResult<StoredEntitlement>>): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    const result = await request;
    setIsBusy(false);
    if (!result.isSuccess) return setErrorMessage(FAILURE_MESSAGES[result.failure]);
    if (!hasPremiumAccess(result.value, clock.now()))
      return setErrorMessage('We found no active plan.');
    showToast('success', 'Premium is on');
    if (!navigation.isFocused()) return;
    const next = route.params?.next;
    navigation.dispatch(next ? StackActions.replace(next.name, next.params) : StackActions.pop());
  }

  async function openManagement(): Promise<void> {
    const result = await manageSubscription();
    if (!result.isSuccess) setErrorMessage(FAILURE_MESSAGES[result.failure]);
  }

  const plans = plansResult?.isSuccess ? plansResult.value : [];
  const plan = plans.find(({ id }) => id === planId);
  const restoreButton = (
    <Button
      title="Restore"
      variant="link"
      isDisabled={isBusy}
      onPress={() => void unlockPremium(restore())}
    />
  );
  const footer = (plan || errorMessage) && (
    <>
      {errorMessage && <Notice tone="error" text={errorMessage} />}
      {plan && (
        <Button
          title={`Continue · ${formatPrice(plan.priceMinor, plan.currency)} ${PLAN_TEXT[plan.id].period}`}
          isBusy={isBusy}
          onPress={() => void unlockPremium(purchase(plan.id))}
        />
      )}
    </>
  );
  return (
    <Screen
      header={<Header title="Premium" exit="close" actions={restoreButton} />}
      footer={footer}
    >
      <PremiumBenefits />
      {!plansResult && <LoadingState message="Getting prices" />}
      {plansResult?.isSuccess === false && (
        <Notice
          tone="warning"
          text={FAILURE_MESSAGES[plansResult.failure]}
          action={{ title: 'Retry', onPress: requestPlans }}
        />
      )}
      <Column role="radiogroup" aria-label="Plans" gap="sm">
        {plans.map((option) => (
          <PlanOption
            key={option.id}
            plan={option}
            isSelected={option.id === planId}
            onSelect={() => setPlanId(option.id)}
          />
        ))}
      </Column>
      <Button
        title="Manage subscription"
        variant="link"
        size="small"
        onPress={() => void openManagement()}
      />
    </Screen>
  );
}
