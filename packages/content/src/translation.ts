import hashText from '@emotion/hash';
import type { TranslatedItem } from './types';

/** Every field that holds user-facing text, in any kind of content item. */
export const TRANSLATED_FIELDS = [
  'title',
  'name',
  'label',
  'stem',
  'options',
  'explanation',
  'body',
  'keyPoints',
  'description',
  'meaning',
  'guidance',
  'statement',
  'reason',
  'text',
  'answers',
  'distractors',
] as const;

export type TextFields = Partial<Record<(typeof TRANSLATED_FIELDS)[number], string | string[]>>;

export type TranslatableItem = TextFields & { id: string };

export function pickTextFields(item: TranslatableItem): TextFields {
  return Object.fromEntries(
    TRANSLATED_FIELDS.filter((field) => field in item).map((field) => [field, item[field]]),
  );
}

export function computeSourceHash(item: TranslatableItem): string {
  return hashText(JSON.stringify(pickTextFields(item)));
}

/** Returns `item` itself when `translation` is missing or was made from other English text. */
export function applyTranslation<Item extends TranslatableItem>(
  item: Item,
  translation: TranslatedItem | undefined,
): Item {
  if (!translation || translation.sourceHash !== computeSourceHash(item)) return item;
  return { ...item, ...pickTextFields(translation) };
}
