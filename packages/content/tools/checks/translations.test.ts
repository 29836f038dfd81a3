import { expect, it } from 'vitest';
import {
  computeSourceHash,
  pickTextFields,
  type TextFields,
  type TranslatableItem,
  type TranslatedItem,
} from '../../src';
import type { Content } from '../content';
import { createChapter, createContent, createGames, createQuestion } from '../testFactories';
import { checkTranslations } from './translations';

const question = createQuestion();

function createTranslation(english: TranslatableItem, fields: TextFields = {}): TranslatedItem {
  return {
    id: english.id,
    sourceHash: computeSourceHash(english),
    ...pickTextFields(english),
    ...fields,
  };
}

function checkRomanian(english: Partial<Content>, items: TranslatedItem[]) {
  const languages = [{ code: 'ro', name: 'Română', englishName: 'Romanian', version: 1, items }];
  return checkTranslations(createContent({ ...english, languages }));
}

it('reports a missing translation', () => {
  expect(checkRomanian({ questions: [question] }, [])).toMatchObject([
    { itemId: 'ro/q-1', message: 'Translation is missing' },
  ]);
});

it('reports a translation of an unknown id', () => {
  expect(checkRomanian({}, [createTranslation(question)])).toMatchObject([
    { message: 'No English item has this id' },
  ]);
});

it('reports a stale sourceHash', () => {
  const questions = [createQuestion({ stem: 'A corrected stem?' })];
  expect(checkRomanian({ questions }, [createTranslation(question)])).toMatchObject([
    { field: 'sourceHash' },
  ]);
});

it('reports a missing field', () => {
  const translation = createTranslation(question, { stem: undefined });
  expect(checkRomanian({ questions: [question] }, [translation])).toMatchObject([
    { field: 'stem' },
  ]);
});

it('reports merged paragraphs', () => {
  const chapter = createChapter();
  const translation = createTranslation(chapter, { body: ['Un paragraf.'] });
  expect(checkRomanian({ chapters: [chapter] }, [translation])).toMatchObject([{ field: 'body' }]);
});

it('reports a blank that lost its braces', () => {
  const rule = {
    id: 'rf-1',
    topicId: 1,
    text: 'Wear a {1}.',
    answers: ['helmet'],
    distractors: ['cap', 'hood'],
    ruleCitation: 'HSE guidance',
  };
  const translation = createTranslation(rule, { text: 'Poartă o 1.' });
  expect(checkRomanian({ games: createGames({ rules: [rule] }) }, [translation])).toMatchObject([
    { field: 'text' },
  ]);
});

it('reports a changed number', () => {
  const translation = createTranslation(question, {
    options: ['590 mm', '750 mm', '850 mm', '650 mm'],
  });
  expect(checkRomanian({ questions: [question] }, [translation])).toMatchObject([
    { message: 'Number 950 is missing at index 0' },
  ]);
});

it.each([
  ['2.5', '2,5'],
  ['5,000', '5.000'],
  ['5,000', '5 000'],
  ['5,000', '5000'],
])('accepts %s written as %s', (englishStem, translatedStem) => {
  const english = createQuestion({ stem: englishStem });
  expect(
    checkRomanian({ questions: [english] }, [createTranslation(english, { stem: translatedStem })]),
  ).toEqual([]);
});
