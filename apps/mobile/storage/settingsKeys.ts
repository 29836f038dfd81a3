import { z } from 'zod';
import type { Settings } from '@/domain/settings';
import type { StorageKey } from './storageKey';

export const SETTINGS_KEY: StorageKey<Settings> = {
  name: 'settings',
  scope: 'device',
  schema: z.object({
    theme: z.enum(['light', 'dark', 'system']),
    languageCode: z.string(),
    ttsRate: z.number().positive(),
    testDate: z.iso.date().nullable(),
    isReminderOn: z.boolean(),
    reminderTime: z.iso.time({ precision: -1 }),
    hasCompletedOnboarding: z.boolean(),
  }),
};
