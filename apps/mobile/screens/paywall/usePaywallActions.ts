import { useState } from 'react';
import { useStores } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { PlanId } from '@/domain/entitlement';
import { showOutcomeToast } from '../account/accountToasts';
import { getOutcome, type Outcome } from '../account/outcomes';
import { useSingleAction } from '../account/useSingleAction';

type ActionName = 'signIn' | 'purchase' | 'restore' | 'manage';

interface PaywallActions {
  runningAction: ActionName | null;
  /** The last action and how it ended, when that needs its own view. */
  result: { actionName: ActionName; outcome: Outcome } | null;
  startPaywallAction(name: ActionName): void;
  dismissResult(): void;
}

export function usePaywallActions(planId: PlanId, onSignInRequired: () => void): PaywallActions {
  const stores = useStores();
  const { signIn, restorePurchases } = stores.account.getState();
  const { purchase, manageSubscription } = stores.entitlement.getState();
  const theme = useTheme().name;
  const { runningAction, runExclusiveAction } = useSingleAction<ActionName>();
  const [result, setResult] = useState<PaywallActions['result']>(null);

  const actions: Record<ActionName, () => Promise<Outcome | null>> = {
    async signIn() {
      const signInResult = await signIn(theme);
      // Only the restore that follows can have failed once `email` is set, and checkout repeats it.
      const isSignedIn = stores.account.getState().email !== null;
      return signInResult.isSuccess || isSignedIn ? null : signInResult.failure;
    },
    async purchase() {
      const outcome = getOutcome(await purchase(planId, theme));
      if (outcome === 'signInRequired') onSignInRequired();
      return outcome;
    },
    restore: () => restorePurchases(theme).then(getOutcome),
    async manage() {
      const manageResult = await manageSubscription(theme);
      const outcome = manageResult.isSuccess ? null : manageResult.failure;
      if (outcome === 'signInRequired') showOutcomeToast(outcome);
      return outcome;
    },
  };

  function startPaywallAction(actionName: ActionName): void {
    runExclusiveAction(actionName, async () => {
      const outcome = await actions[actionName]();
      // `signInRequired` is handled by each action, and `pending` is shown from `confirmation`.
      const hasView = outcome !== null && outcome !== 'signInRequired' && outcome !== 'pending';
      setResult(hasView ? { actionName, outcome } : null);
    });
  }

  return { runningAction, result, startPaywallAction, dismissResult: () => setResult(null) };
}
