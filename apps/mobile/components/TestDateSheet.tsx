import type { ReactElement } from 'react';
import { addLocalDays, parseLocalDate, toLocalDate } from '@/domain/time';
import { useStoreState } from '@/hooks/useStoreState';
import { useToday } from '@/hooks/useToday';
import { DateTimeSheet } from './DateTimeSheet';

const DEFAULT_LEAD_DAYS = 14;

export function TestDateSheet({ onClose }: { onClose(): void }): ReactElement {
  const today = useToday();
  const testDate = useStoreState('settings', (state) => state.settings.testDate);
  const updateSettings = useStoreState('settings', (state) => state.update);
  const isUpcoming = testDate !== null && testDate >= today;
  return (
    <DateTimeSheet
      title="When is your test?"
      mode="date"
      initialValue={parseLocalDate(isUpcoming ? testDate : addLocalDays(today, DEFAULT_LEAD_DAYS))}
      minimumDate={parseLocalDate(today)}
      onSave={(date) => updateSettings({ testDate: toLocalDate(date) })}
      onClose={onClose}
    />
  );
}
