import { useEffect } from 'react';
import { useServices } from '@/contexts/AppContext';
import { getReminderDates } from '@/domain/reminder';
import { showToast } from '@/services/feedback';
import { useStoreState } from './useStoreState';
import { useToday } from './useToday';

/** Keeps the pending notifications in step with the reminder setting and today's activity. */
export function useReminderSchedule(): void {
  const { reminders, clock } = useServices();
  const today = useToday();
  const isReminderOn = useStoreState('settings', (state) => state.settings.isReminderOn);
  const time = useStoreState('settings', (state) => state.settings.reminderTime);
  const isTodayStudied = useStoreState(
    'history',
    (state) => isReminderOn && state.summary.recentActiveDates.includes(today),
  );

  useEffect(() => {
    const dates = isReminderOn
      ? getReminderDates({ time, today, now: clock.now(), isTodayStudied })
      : [];
    reminders.schedule(dates).catch(() => {
      if (isReminderOn) showToast('error', 'We couldn’t set your daily reminder.');
    });
  }, [reminders, clock, isReminderOn, time, today, isTodayStudied]);
}
