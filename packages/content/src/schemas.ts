import { z } from 'zod';
import { MOCK_QUESTION_COUNT } from './mockRules';

const textSchema = z.string().trim().min(1);
const idSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);
const topicIdSchema = z.int().min(1).max(21);

export const topicSchema = z.strictObject({
  id: topicIdSchema,
  name: textSchema,
  slug: idSchema,
  order: z.int(),
  isFree: z.boolean(),
});

export const sourceSchema = z.strictObject({
  title: textSchema,
  kind: z.enum(['law', 'guidance']),
  url: z.url({ protocol: /^https$/ }),
});

export const questionSchema = z
  .strictObject({
    id: idSchema,
    topicId: topicIdSchema,
    kind: z.enum(['core', 'behavioural']),
    caseStudyId: idSchema.optional(),
    chapterId: idSchema,
    difficulty: z.int().min(1).max(3),
    stem: textSchema,
    options: z.array(textSchema).min(2).max(4),
    correctIndex: z.int().min(0),
    explanation: textSchema,
    ruleCitation: textSchema,
    imageRef: idSchema.optional(),
    packVersion: z.int().min(1),
  })
  .refine((question) => question.correctIndex < question.options.length, {
    path: ['correctIndex'],
    message: 'correctIndex must be less than options.length',
  });

export const mockExamSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  questionIds: z.array(idSchema).length(MOCK_QUESTION_COUNT),
  isFree: z.boolean(),
});

export const chapterSchema = z.strictObject({
  id: idSchema,
  topicId: topicIdSchema,
  title: textSchema,
  isFree: z.boolean(),
  body: z.array(textSchema).min(1),
  keyPoints: z.array(textSchema).min(1),
  ruleCitations: z.array(textSchema).min(1),
  imageRef: idSchema.optional(),
});

export const signSchema = z.strictObject({
  id: idSchema,
  kind: z.literal('sign'),
  category: z.enum(['mandatory', 'prohibition', 'warning', 'safeCondition', 'fire', 'substance']),
  description: textSchema,
  meaning: textSchema,
  guidance: textSchema,
});

export const imageSchema = z.discriminatedUnion('kind', [
  signSchema,
  z.strictObject({ id: idSchema, kind: z.literal('diagram'), description: textSchema }),
]);

export const statementSchema = z.strictObject({
  id: idSchema,
  topicId: topicIdSchema,
  statement: textSchema,
  isTrue: z.boolean(),
  reason: textSchema,
  ruleCitation: textSchema,
});

/** `text` holds the blanks `{1}`, `{2}`, …; `answers[0]` fills `{1}`. */
export const fillInRuleSchema = z.strictObject({
  id: idSchema,
  topicId: topicIdSchema,
  text: textSchema,
  answers: z.array(textSchema).min(1).max(3),
  distractors: z.array(textSchema).min(2),
  ruleCitation: textSchema,
});

/** The artwork is `images/<id>.svg`, with the viewBox `0 0 <width> <height>`. */
export const sceneSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  description: textSchema,
  width: z.number().positive(),
  height: z.number().positive(),
});

/** `x`, `y` and `radius` are in the scene's viewBox units. */
export const hazardSchema = z.strictObject({
  id: idSchema,
  sceneId: idSchema,
  x: z.number(),
  y: z.number(),
  radius: z.number().positive(),
  label: textSchema,
  explanation: textSchema,
  ruleCitation: textSchema,
});

/** The artwork is `images/<id>.svg`. */
export const ppeItemSchema = z.strictObject({ id: idSchema, name: textSchema });

export const ppeJobSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  description: textSchema,
  ruleCitation: textSchema,
});

export const ppePlacementSchema = z.strictObject({
  id: idSchema,
  jobId: idSchema,
  itemId: idSchema,
  isWorn: z.boolean(),
  reason: textSchema,
});

export const gameContentSchema = z.strictObject({
  statements: z.array(statementSchema),
  rules: z.array(fillInRuleSchema),
  scenes: z.array(sceneSchema),
  hazards: z.array(hazardSchema),
  ppeItems: z.array(ppeItemSchema),
  ppeJobs: z.array(ppeJobSchema),
  ppePlacements: z.array(ppePlacementSchema),
});

/** Holds `id`, `sourceHash` and the item's fields that `TRANSLATED_FIELDS` lists. */
export const translatedItemSchema = z
  .object({ id: idSchema, sourceHash: textSchema })
  .catchall(z.union([textSchema, z.array(textSchema)]));

const packHeaderShape = {
  formatVersion: z.literal(1),
  name: textSchema,
  version: z.int().min(1).max(2_000_000_000),
};

export const questionPackSchema = z.strictObject({
  ...packHeaderShape,
  kind: z.literal('questions'),
  code: z.literal('en-questions'),
  questions: z.array(questionSchema),
  mockExams: z.array(mockExamSchema),
});

export const guidePackSchema = z.strictObject({
  ...packHeaderShape,
  kind: z.literal('guide'),
  code: z.literal('en-guide'),
  chapters: z.array(chapterSchema),
});

export const translationPackSchema = z.strictObject({
  ...packHeaderShape,
  kind: z.literal('translation'),
  /** ISO 639 language code. */
  code: z.string().regex(/^(?!en$)[a-z]{2,3}$/),
  items: z.array(translatedItemSchema),
});

export const packSchema = z.discriminatedUnion('kind', [
  questionPackSchema,
  guidePackSchema,
  translationPackSchema,
]);
