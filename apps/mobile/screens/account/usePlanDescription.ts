import type { PlanState } from '@/domain/entitlement';
import { formatLongDate } from '@/domain/format';
import { usePlanState } from '@/hooks/usePlanState';
import { useStoreState } from '@/hooks/useStoreState';
import { PLAN_TEXT } from '../paywall/planText';

interface PlanDescription {
  state: PlanState;
  title: string;
  detail: string;
}

export function usePlanDescription(): PlanDescription {
  const state = usePlanState();
  const { plan, expiresAt } = useStoreState('entitlement', (store) => store.entitlement);
  const date = expiresAt === null ? '' : formatLongDate(expiresAt);
  const details: Record<PlanState, string> = {
    free: 'Premium opens every topic and mock',
    lifetime: 'Yours forever. Nothing to renew',
    renewing: `Renews on ${date}`,
    cancelled: `Ends on ${date}`,
    unchecked: 'Locked until we check your plan online',
    expired: `Ended on ${date}`,
  };
  const title = plan === 'none' ? 'Free plan' : `${PLAN_TEXT[plan].name} Premium`;
  return { state, title, detail: details[state] };
}
