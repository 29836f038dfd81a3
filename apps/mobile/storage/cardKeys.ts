import { z } from 'zod';
import type { CardMarks } from '@/domain/flashcards';
import type { StorageKey } from './storageKey';

export const CARDS_KEY: StorageKey<CardMarks> = {
  name: 'cards',
  scope: 'progress',
  schema: z.record(
    z.string(),
    z.object({ box: z.enum(['learning', 'know']), updatedAt: z.number() }),
  ),
};
