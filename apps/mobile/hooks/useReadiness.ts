import { getHourlyReadiness } from '@/domain/hourlyReadiness';
import type { Readiness } from '@/domain/readiness';
import { useFocusedStoreState } from './useFocusedStoreState';
import { useLibrary } from './useLibrary';
import { useProgress } from './useProgress';

export function useReadiness(): Readiness {
  const { questionSummaries } = useLibrary();
  const { questionStats } = useProgress();
  const now = useFocusedStoreState('time', (state) => state.now);
  return getHourlyReadiness(questionSummaries, questionStats, now);
}
