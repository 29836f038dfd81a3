import { getPlanState, type PlanState } from '@/domain/entitlement';
import { useStoreState } from './useStoreState';

export function usePlanState(): PlanState {
  const entitlement = useStoreState('entitlement', (state) => state.entitlement);
  return useStoreState('time', (state) => getPlanState(entitlement, state.now));
}
