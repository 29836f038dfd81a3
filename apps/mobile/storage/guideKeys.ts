import { z } from 'zod';
import type { GuideProgress } from '@/domain/guide';
import { MAX_HIGHLIGHT_COUNT, type Highlight } from '@/domain/highlights';
import type { StorageKey } from './storageKey';

const indexSchema = z.int().min(0);

export const GUIDE_PROGRESS_KEY: StorageKey<GuideProgress> = {
  name: 'guideProgress',
  scope: 'progress',
  schema: z.object({
    readChapterIds: z.array(z.string()),
    paragraphIndexes: z.record(z.string(), indexSchema),
    lastChapterId: z.string().nullable(),
  }),
};

export const HIGHLIGHTS_KEY: StorageKey<Highlight[]> = {
  name: 'highlights',
  scope: 'progress',
  schema: z
    .array(
      z.object({
        id: z.string(),
        chapterId: z.string(),
        languageCode: z.string(),
        paragraphIndex: indexSchema,
        start: indexSchema,
        end: indexSchema,
        text: z.string(),
        createdAt: z.number(),
      }),
    )
    .max(MAX_HIGHLIGHT_COUNT),
};
