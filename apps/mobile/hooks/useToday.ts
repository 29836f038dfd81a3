import type { LocalDate } from '@/domain/time';
import { useStoreState } from './useStoreState';

export function useToday(): LocalDate {
  return useStoreState('time', (state) => state.today);
}
