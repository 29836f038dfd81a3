import { expect, it } from 'vitest';
import { createChapter, createContent, createQuestion } from '../testFactories';
import { checkRules } from '.';

const message = 'Text starts or ends with whitespace';

it('reports a stem with a trailing space', () => {
  const questions = [createQuestion({ stem: 'How high? ' })];
  expect(checkRules(createContent({ questions }))).toContainEqual({
    itemId: 'q-1',
    field: 'stem',
    message,
  });
});

it('reports a paragraph with a leading newline', () => {
  const chapters = [createChapter({ body: ['First.', '\nSecond.'] })];
  expect(checkRules(createContent({ chapters }))).toContainEqual({
    itemId: 'ch-1',
    field: 'body',
    message,
  });
});
