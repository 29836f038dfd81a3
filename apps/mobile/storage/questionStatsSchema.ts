import { z } from 'zod';
import type { QuestionStats } from '@/domain/questionStats';

export const questionStatsSchema: z.ZodType<QuestionStats> = z.record(
  z.string(),
  z.object({
    seen: z.number(),
    correct: z.number(),
    lastAnsweredAt: z.number(),
    lastWrongAt: z.number().nullable(),
    review: z.object({
      stability: z.number(),
      difficulty: z.number(),
      reviewedAt: z.number(),
      isFirstCorrect: z.boolean(),
      outcomes: z.string(),
    }),
  }),
);
