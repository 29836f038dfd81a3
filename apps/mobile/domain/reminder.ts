import { parseISO } from 'date-fns/parseISO';
import { addLocalDays, type LocalDate } from './time';

/** iOS keeps at most 64 pending notifications. */
const REMINDER_DAY_COUNT = 30;

interface ReminderSchedule {
  /** Local time as HH:mm. */
  time: string;
  today: LocalDate;
  now: number;
  isTodayStudied: boolean;
}

export function getReminderDate(date: LocalDate, time: string): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns one date for each coming day, since a repeating trigger cannot skip a studied day. */
export function getReminderDates({ time, today, now, isTodayStudied }: ReminderSchedule): Date[] {
  return Array.from({ length: REMINDER_DAY_COUNT }, (_, dayOffset) =>
    getReminderDate(addLocalDays(today, dayOffset), time),
  )
    .slice(isTodayStudied ? 1 : 0)
    .filter((date) => date.getTime() > now);
}
