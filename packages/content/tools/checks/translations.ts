import { difference, uniq } from 'es-toolkit';
import {
  applyTranslation,
  computeSourceHash,
  pickTextFields,
  type TranslatableItem,
  type TranslatedItem,
} from '../../src';
import { listTranslatableItems, type Content } from '../content';
import type { Fault } from '../faults';
import { checkFillInRule } from './wordGames';

const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d)[\s,.](?=\d{3}(?!\d))/g;

export function checkTranslations(content: Content): Fault[] {
  return content.languages.flatMap(({ code, items }) =>
    checkLanguageItems(content, items).map((fault) => ({
      ...fault,
      itemId: `${code}/${fault.itemId}`,
    })),
  );
}

function checkLanguageItems(content: Content, translations: TranslatedItem[]): Fault[] {
  const englishItems = listTranslatableItems(content);
  const translationById = new Map(translations.map((item) => [item.id, item]));
  const unknownIds = difference(
    [...translationById.keys()],
    englishItems.map((item) => item.id),
  );
  return [
    ...unknownIds.map((id) => ({
      itemId: id,
      field: 'id',
      message: 'No English item has this id',
    })),
    ...englishItems.flatMap((item) => checkTranslation(item, translationById.get(item.id))),
    ...content.games.rules.flatMap((rule) =>
      checkFillInRule(applyTranslation(rule, translationById.get(rule.id))),
    ),
  ];
}

function checkTranslation(
  english: TranslatableItem,
  translation: TranslatedItem | undefined,
): Fault[] {
  const itemId = english.id;
  if (!translation) return [{ itemId, field: 'id', message: 'Translation is missing' }];
  if (translation.sourceHash !== computeSourceHash(english)) {
    const message =
      'The English changed: update the text, delete sourceHash, run stamp:translation';
    return [{ itemId, field: 'sourceHash', message }];
  }

  const englishFields = pickTextFields(english);
  const unknownFields = difference(Object.keys(translation), [
    'id',
    'sourceHash',
    ...Object.keys(englishFields),
  ]);
  return [
    ...unknownFields.map((field) => ({
      itemId,
      field,
      message: 'Not a translated field of this item',
    })),
    ...Object.entries(englishFields).flatMap(([field, value]) =>
      describeFieldFaults(value, translation[field]).map((message) => ({ itemId, field, message })),
    ),
  ];
}

function describeFieldFaults(
  english: string | string[],
  translated: string | string[] | undefined,
): string[] {
  if (translated === undefined) return ['Field is not translated'];
  const englishTexts = [english].flat();
  const translatedTexts = [translated].flat();
  if (translatedTexts.length !== englishTexts.length) {
    return [
      `Expected ${englishTexts.length} entries as in English, found ${translatedTexts.length}`,
    ];
  }
  return englishTexts.flatMap((text, index) => {
    const location = Array.isArray(english) ? ` at index ${index}` : '';
    return difference(listNumbers(text), listNumbers(translatedTexts[index] ?? '')).map(
      (number) => `Number ${number} is missing${location}`,
    );
  });
}

/** Normalises separators: "1,000", "1.000" and "1 000" give 1000, and "1,5" gives 1.5. */
function listNumbers(text: string): string[] {
  const numbers = text.replace(THOUSANDS_SEPARATOR_PATTERN, '').match(/\d+([.,]\d+)?/g) ?? [];
  return uniq(numbers.map((number) => number.replace(',', '.')));
}
