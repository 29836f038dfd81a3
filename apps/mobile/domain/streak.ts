import { countDaysBetween, type LocalDate } from './time';

export interface Streak {
  streakDays: number;
  lastActiveDate: LocalDate | null;
}

export function extendStreak(streak: Streak, activeDate: LocalDate): Streak {
  if (streak.lastActiveDate === null) return { streakDays: 1, lastActiveDate: activeDate };
  const elapsedDays = countDaysBetween(streak.lastActiveDate, activeDate);
  // elapsedDays is negative after travel west across midnight.
  if (elapsedDays <= 0) return streak;
  return { streakDays: elapsedDays === 1 ? streak.streakDays + 1 : 1, lastActiveDate: activeDate };
}

/** Returns 0 once a whole day has passed with no activity. */
export function getCurrentStreakDays(streak: Streak, today: LocalDate): number {
  if (streak.lastActiveDate === null) return 0;
  return countDaysBetween(streak.lastActiveDate, today) > 1 ? 0 : streak.streakDays;
}
