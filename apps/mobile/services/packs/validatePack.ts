import type { Pack } from '@hardhat-ready/content';
import { findPackFaults, type PackBaseline } from '@hardhat-ready/content/pack-rules';
import { z, type ZodType } from 'zod';
import type { PackId } from '@/domain/packs';
import { yieldToEventLoop } from '@/storage/yieldToEventLoop';
import { PackError } from './PackError';

const BATCH_SIZE = 50;

async function parseItems<Item>(schema: ZodType<Item>, values: unknown[]): Promise<Item[]> {
  const items: Item[] = [];
  for (const value of values) {
    if (items.length % BATCH_SIZE === 0) await yieldToEventLoop();
    items.push(schema.parse(value));
  }
  return items;
}

/** Equivalent to `packSchema.parse`, which would block the JavaScript thread for the whole pack. */
async function parsePack(text: string): Promise<Pack> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Launch must not evaluate the schemas.
  const schemas: typeof import('@hardhat-ready/content/schemas') = require('@hardhat-ready/content/schemas');
  const unparsedItems = z.array(z.unknown());
  const pack = z
    .discriminatedUnion('kind', [
      schemas.questionPackSchema.extend({ questions: unparsedItems }),
      schemas.guidePackSchema.extend({ chapters: unparsedItems }),
      schemas.translationPackSchema.extend({ items: unparsedItems }),
    ])
    .parse(JSON.parse(text));

  switch (pack.kind) {
    case 'questions':
      return { ...pack, questions: await parseItems(schemas.questionSchema, pack.questions) };
    case 'guide':
      return { ...pack, chapters: await parseItems(schemas.chapterSchema, pack.chapters) };
    case 'translation':
      return { ...pack, items: await parseItems(schemas.translatedItemSchema, pack.items) };
  }
}

/**
 * Resolves to the pack in `text` if it is `expectedId`, matches its schema and is compatible with
 * `baseline`. The server's own check is against the newest app, which can have more images.
 */
export async function validatePack(
  text: string,
  expectedId: PackId,
  baseline: PackBaseline,
): Promise<Pack> {
  function createError(reason: string): PackError {
    const { code, version } = expectedId;
    return new PackError('incompatible', `Pack "${code}" version ${version}: ${reason}`);
  }

  const pack = await parsePack(text).catch((error: unknown) => {
    throw createError(String(error));
  });
  if (pack.code !== expectedId.code || pack.version !== expectedId.version) {
    throw createError(`the file holds "${pack.code}" version ${pack.version}`);
  }
  await yieldToEventLoop();
  const [fault] = findPackFaults(pack, baseline);
  if (fault) throw createError(`${fault.itemId} (${fault.field}): ${fault.message}`);
  return pack;
}
