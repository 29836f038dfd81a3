import { createStore, type StoreApi } from 'zustand/vanilla';
import { getLocalDate, type LocalDate } from '@/domain/time';
import type { Clock } from '@/services/clock';

/** The time for rendering. It is refreshed each minute and on return to the foreground. */
export interface TimeState {
  now: number;
  today: LocalDate;
  refresh(): void;
}

export function createTimeStore(clock: Clock): StoreApi<TimeState> {
  function readClock(): Pick<TimeState, 'now' | 'today'> {
    const now = clock.now();
    return { now, today: getLocalDate(now, clock.getTimeZone()) };
  }

  return createStore((set) => ({ ...readClock(), refresh: () => set(readClock()) }));
}
