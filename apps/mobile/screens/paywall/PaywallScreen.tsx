import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { useStores } from '@/contexts/AppContext';
import { isPlanOwned, type PlanId } from '@/domain/entitlement';
import { usePlanState } from '@/hooks/usePlanState';
import { useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { CheckoutView } from './CheckoutView';
import { ConfirmingView } from './ConfirmingView';
import { CurrentPlanView } from './CurrentPlanView';
import { OfferView } from './OfferView';
import { OutcomeView } from './OutcomeView';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useExitOnNewPlan } from './useExitOnNewPlan';
import { usePaywallActions } from './usePaywallActions';
import { usePlans } from './usePlans';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { pollConfirmation, dismissConfirmation } = useStores().entitlement.getState();
  const confirmation = useStoreState('entitlement', (state) => state.confirmation);
  const isSignedIn = useIsSignedIn();
  const planState = usePlanState();
  const plansRequest = usePlans();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>('lifetime');
  const [isCheckoutOpen, setIsCheckoutOpen] = useState(false);
  const hasPlan = isPlanOwned(planState);
  const planId = hasPlan ? 'lifetime' : chosenPlanId;
  const plan = plansRequest.plans.find(({ id }) => id === planId);
  const { runningAction, result, startPaywallAction, dismissResult } = usePaywallActions(
    planId,
    () => setIsCheckoutOpen(true),
  );
  useExitOnNewPlan(route.params?.next);
  useAndroidBack(!confirmation && (result !== null || isCheckoutOpen), showPlans);

  function startPurchase(): void {
    if (isSignedIn) startPaywallAction('purchase');
    else setIsCheckoutOpen(true);
  }

  function showPlans(): void {
    dismissResult();
    dismissConfirmation();
    setIsCheckoutOpen(false);
  }

  const restoreButton = !confirmation && !hasPlan && (
    <Button
      title="Restore"
      variant="link"
      isBusy={runningAction === 'restore'}
      onPress={() => startPaywallAction('restore')}
    />
  );
  const header = <Header title="Premium" exit="close" actions={restoreButton} />;
  const manageButton = (
    <Button
      title="Manage subscription"
      variant="link"
      size="small"
      isBusy={runningAction === 'manage'}
      onPress={() =>
        isSignedIn
          ? startPaywallAction('manage')
          : navigation.navigate('Account', undefined, { pop: true })
      }
    />
  );

  if (confirmation === 'polling')
    return <ConfirmingView header={header} onClose={navigation.goBack} />;
  if (confirmation === 'delayed') {
    return (
      <OutcomeView
        header={header}
        outcome="pending"
        retryTitle="Check again"
        onRetry={() => void pollConfirmation()}
        onBack={showPlans}
      />
    );
  }
  if (result) {
    return (
      <OutcomeView
        header={header}
        outcome={result.outcome}
        isRetrying={runningAction !== null}
        onRetry={() => startPaywallAction(result.actionName)}
        onBack={showPlans}
      />
    );
  }
  if (isCheckoutOpen && plan) {
    return (
      <CheckoutView
        header={header}
        plan={plan}
        isBusy={runningAction !== null}
        onSignIn={() => startPaywallAction('signIn')}
        onPurchase={startPurchase}
        onBack={showPlans}
      />
    );
  }
  if (hasPlan) {
    return (
      <CurrentPlanView
        header={header}
        manageButton={manageButton}
        plansRequest={plansRequest}
        lifetimePlan={plan}
        isBusy={runningAction !== null}
        onUpgrade={startPurchase}
        onCheck={() => startPaywallAction('restore')}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <OfferView
      header={header}
      manageButton={manageButton}
      plansRequest={plansRequest}
      selectedPlan={plan}
      isPurchasing={runningAction === 'purchase'}
      onSelectPlan={setChosenPlanId}
      onContinue={startPurchase}
    />
  );
}
