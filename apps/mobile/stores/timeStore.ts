import { createStore, type StoreApi } from 'zustand/vanilla';
import { getLocalDate, type LocalDate } from '@/domain/time';
import type { Clock } from '@/services/clock';

/** The time for rendering. It is refreshed each minute and on return to the foreground. */
export interface TimeState {
  now: number;
  timeZone: string;
  today: LocalDate;
  refresh(): void;
}

export function createTimeStore(clock: Clock): StoreApi<TimeState> {
  function readClock(): Omit<TimeState, 'refresh'> {
    const now = clock.now();
    const timeZone = clock.getTimeZone();
    return { now, timeZone, today: getLocalDate(now, timeZone) };
  }

  return createStore((set) => ({ ...readClock(), refresh: () => set(readClock()) }));
}
