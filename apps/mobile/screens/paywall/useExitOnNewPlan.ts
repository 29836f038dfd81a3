import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { getActivePlan } from '@/domain/entitlement';
import type { PaywallDestination } from '@/hooks/useOpenPaywall';
import { useStoreState } from '@/hooks/useStoreState';
import { playResultHaptic, showToast } from '@/services/feedback';

/**
 * Leaves the Paywall, for `next` if given, when a new plan becomes active. It observes the
 * entitlement and not the purchase call, because a foreground check or a poll can see it first.
 */
export function useExitOnNewPlan(next: PaywallDestination): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const entitlement = useStoreState('entitlement', (state) => state.entitlement);
  const activePlan = useStoreState('time', (state) => getActivePlan(entitlement, state.now));
  const previousPlan = useRef(activePlan);

  useEffect(() => {
    if (!isFocused || activePlan === previousPlan.current) return;
    previousPlan.current = activePlan;
    if (activePlan === null) return;
    playResultHaptic(true);
    showToast('success', 'Premium is on');
    navigation.dispatch(next ? StackActions.replace(next.name, next.params) : StackActions.pop());
  }, [activePlan, isFocused, navigation, next]);
}
