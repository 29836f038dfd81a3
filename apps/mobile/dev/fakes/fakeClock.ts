import { systemClock, type Clock } from '@/services/clock';
import type { DevSettingsStore } from '../devSettings';

export function createFakeClock(devSettings: DevSettingsStore): Clock {
  return {
    now: () => systemClock.now() + devSettings.getState().clockOffsetMs,
    getTimeZone: () => devSettings.getState().timeZone ?? systemClock.getTimeZone(),
  };
}
