import { useMemo } from 'react';
import { estimateReadiness, type Readiness } from '@/domain/readiness';
import { MINUTE_MS } from '@/domain/time';
import { useFocusedStoreState } from './useFocusedStoreState';
import { useLibrary } from './useLibrary';
import { useProgress } from './useProgress';

const HOUR_MS = 60 * MINUTE_MS;

/** The estimate changes slowly with time, so it is recomputed hourly and after new answers. */
export function useReadiness(): Readiness {
  const { questionSummaries } = useLibrary();
  const { questionStats } = useProgress();
  const hourStartedAt = useFocusedStoreState('time', ({ now }) => now - (now % HOUR_MS));
  return useMemo(
    () => estimateReadiness(questionSummaries, questionStats, hourStartedAt),
    [questionSummaries, questionStats, hourStartedAt],
  );
}
