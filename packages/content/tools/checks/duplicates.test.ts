import { expect, it } from 'vitest';
import { createContent, createQuestion } from '../testFactories';
import { checkNearDuplicates, checkRepeatedExplanations, checkRepeatedOptions } from './duplicates';

it('reports a reworded question', () => {
  const questions = [
    createQuestion(),
    createQuestion({ id: 'q-2', stem: 'A top guard rail should be at least how high?' }),
  ];
  expect(checkNearDuplicates(createContent({ questions }))).toMatchObject([
    { itemId: 'q-2', field: 'stem' },
  ]);
});

it('accepts the same stem about different images', () => {
  const questions = [
    createQuestion({ imageRef: 'sign-1' }),
    createQuestion({ id: 'q-2', imageRef: 'sign-2' }),
  ];
  expect(checkNearDuplicates(createContent({ questions }))).toEqual([]);
});

it('reports an explanation repeated with other punctuation', () => {
  const questions = [
    createQuestion({ explanation: 'Keep off it.' }),
    createQuestion({ id: 'q-2', explanation: 'keep off it!' }),
  ];
  expect(checkRepeatedExplanations(createContent({ questions }))).toMatchObject([
    { itemId: 'q-2' },
  ]);
});

it('reports identical options', () => {
  const questions = [createQuestion({ options: ['Red', 'Blue', 'Red'] })];
  expect(checkRepeatedOptions(createContent({ questions }))).toMatchObject([{ itemId: 'q-1' }]);
});
