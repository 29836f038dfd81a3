import { hasPremiumAccess } from '@/domain/entitlement';
import { useStoreState } from './useStoreState';

export function useIsPremium(): boolean {
  const entitlement = useStoreState('entitlement', (state) => state.entitlement);
  return useStoreState('time', (state) => hasPremiumAccess(entitlement, state.now));
}
