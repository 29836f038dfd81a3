import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { toLocalDate, type LocalDate } from './time';

/** Returns the weeks of the month of `date`, Monday first. A day of another month is null. */
export function getMonthWeeks(date: Date): (LocalDate | null)[][] {
  const month = { start: startOfMonth(date), end: endOfMonth(date) };
  return eachWeekOfInterval(month, { weekStartsOn: 1 }).map((monday) =>
    eachDayOfInterval({ start: monday, end: endOfISOWeek(monday) }).map((day) =>
      isSameMonth(day, date) ? toLocalDate(day) : null,
    ),
  );
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(-2));
}
