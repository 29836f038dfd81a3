import type { LocalDate } from './time';

export const ENGLISH_LANGUAGE_CODE = 'en';

export type ThemePreference = 'light' | 'dark' | 'system';

export interface Settings {
  theme: ThemePreference;
  languageCode: string;
  ttsRate: number;
  testDate: LocalDate | null;
  isReminderOn: boolean;
  /** Local time as HH:mm. */
  reminderTime: string;
  hasCompletedOnboarding: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  languageCode: ENGLISH_LANGUAGE_CODE,
  ttsRate: 1,
  testDate: null,
  isReminderOn: false,
  reminderTime: '19:00',
  hasCompletedOnboarding: false,
};
