import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;

/** Returns the calendar date of `date` in the device's time zone. */
export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getLocalDate(timestamp: number, timeZone: string): LocalDate {
  return toLocalDate(toZonedTime(timestamp, timeZone));
}

export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}
