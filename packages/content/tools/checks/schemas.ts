import { z } from 'zod';
import * as schemas from '../../src/schemas';
import type { Content } from '../content';
import type { Fault } from '../faults';

const versionSchema = schemas.questionPackSchema.shape.version;

const metadataSchema = z.strictObject({
  contentDate: z.iso.date(),
  questionPackVersion: versionSchema,
  guidePackVersion: versionSchema,
});

const languageSchema = schemas.translationPackSchema
  .pick({ code: true, name: true, version: true })
  .extend({ englishName: z.string().min(1), items: z.array(z.unknown()) });

const identifiedItemSchema = z.object({ id: z.union([z.string(), z.number()]) });

export function checkSchemas(content: Content): Fault[] {
  const { games } = content;
  return [
    ...checkItems('pack.json', [content.metadata], metadataSchema),
    ...checkItems('topics', content.topics, schemas.topicSchema),
    ...checkItems('sources', content.sources, schemas.sourceSchema),
    ...checkItems('questions', content.questions, schemas.questionSchema),
    ...checkItems('mockExams', content.mockExams, schemas.mockExamSchema),
    ...checkItems('chapters', content.chapters, schemas.chapterSchema),
    ...checkItems('images', content.images, schemas.imageSchema),
    ...checkItems('statements', games.statements, schemas.statementSchema),
    ...checkItems('rules', games.rules, schemas.fillInRuleSchema),
    ...checkItems('scenes', games.scenes, schemas.sceneSchema),
    ...checkItems('hazards', games.hazards, schemas.hazardSchema),
    ...checkItems('ppeItems', games.ppeItems, schemas.ppeItemSchema),
    ...checkItems('ppeJobs', games.ppeJobs, schemas.ppeJobSchema),
    ...checkItems('ppePlacements', games.ppePlacements, schemas.ppePlacementSchema),
    ...content.languages.flatMap((language) => [
      ...checkItems(`${language.code}/language.json`, [language], languageSchema),
      ...checkItems(language.code, language.items, schemas.translatedItemSchema),
    ]),
  ];
}

/** An item without an `id` is named by `collectionName` and its index. */
function checkItems(collectionName: string, items: unknown[], schema: z.ZodType): Fault[] {
  return items.flatMap((item, index) => {
    const id = identifiedItemSchema.safeParse(item).data?.id;
    const itemId = id ? `${collectionName}/${id}` : `${collectionName}[${index}]`;
    const issues = schema.safeParse(item).error?.issues ?? [];
    return issues.map(({ path, message }) => ({
      itemId,
      field: path.join('.') || 'item',
      message,
    }));
  });
}
