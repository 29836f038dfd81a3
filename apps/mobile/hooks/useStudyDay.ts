import { useMemo } from 'react';
import { useServices } from '@/contexts/AppContext';
import type { StudyDay } from '@/domain/dailyPlan';
import { useStoreState } from './useStoreState';
import { useToday } from './useToday';

export function useStudyDay(): StudyDay {
  const { clock } = useServices();
  const today = useToday();
  const testDate = useStoreState('settings', (state) => state.settings.testDate);
  return useMemo(
    () => ({ today, testDate, timeZone: clock.getTimeZone() }),
    [clock, today, testDate],
  );
}
