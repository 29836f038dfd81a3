import type { ReminderScheduler } from '@/services/reminders';

export class FakeReminderScheduler implements ReminderScheduler {
  /** The user's answer to the permission prompt. */
  isAllowed = true;
  promptCount = 0;
  pendingDates: readonly Date[] = [];

  async hasPermission(): Promise<boolean> {
    return this.isAllowed;
  }

  async requestPermission(): Promise<boolean> {
    this.promptCount += 1;
    return this.isAllowed;
  }

  async schedule(dates: readonly Date[]): Promise<void> {
    this.pendingDates = dates;
  }
}
