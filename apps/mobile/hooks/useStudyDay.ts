import type { StudyDay } from '@/domain/dailyPlan';
import { useStoreState } from './useStoreState';
import { useToday } from './useToday';

export function useStudyDay(): StudyDay {
  const today = useToday();
  const timeZone = useStoreState('time', (state) => state.timeZone);
  const testDate = useStoreState('settings', (state) => state.settings.testDate);
  return { today, testDate, timeZone };
}
