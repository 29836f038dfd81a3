import { z } from 'zod';
import type { StorageKey } from './storageKey';

export const FLAGS_KEY: StorageKey<string[]> = {
  name: 'flags',
  scope: 'progress',
  schema: z.array(z.string()),
};
