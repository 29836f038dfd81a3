import { expect, it } from 'vitest';
import { applyTranslation, type TranslatedItem } from '../src';
import { stampTranslations } from './stamping';
import { createQuestion } from './testFactories';

const question = createQuestion();

it('sets a sourceHash that applyTranslation accepts', () => {
  const [stamped] = stampTranslations([{ id: 'q-1', stem: 'Translated' }], [question]);
  expect(applyTranslation(question, stamped as TranslatedItem).stem).toBe('Translated');
});

it('keeps a stale sourceHash', () => {
  expect(stampTranslations([{ id: 'q-1', sourceHash: 'stale' }], [question])).toEqual([
    { id: 'q-1', sourceHash: 'stale' },
  ]);
});

it('throws on an id that has no English item', () => {
  expect(() => stampTranslations([{ id: 'q-2' }], [question])).toThrow('"q-2"');
});
