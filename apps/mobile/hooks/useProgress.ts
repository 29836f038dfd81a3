import type { HistorySummary } from '@/domain/history';
import { useFocusedStoreState } from './useFocusedStoreState';

/** Returns XP, streak and statistics, including the practice in progress. */
export function useProgress(): HistorySummary {
  return useFocusedStoreState('progress', (progress) => progress);
}
