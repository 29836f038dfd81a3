import type { PlanState } from '@/domain/entitlement';
import { usePlanState } from './usePlanState';
import { useStoreState } from './useStoreState';

const PLAN_SUMMARIES: Record<PlanState, string> = {
  free: 'Free plan',
  expired: 'Free plan',
  lifetime: 'Lifetime Premium',
  renewing: 'Premium',
  cancelled: 'Premium',
  unchecked: 'Premium check due',
};

export function useAccountSummary(): string {
  const email = useStoreState('account', (state) => state.email);
  return `${PLAN_SUMMARIES[usePlanState()]} · ${email ? 'Signed in' : 'Not signed in'}`;
}
