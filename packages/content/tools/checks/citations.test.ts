import { expect, it } from 'vitest';
import { createChapter, createContent, createQuestion } from '../testFactories';
import { checkCitationSources, checkNumberedProvisions } from './citations';

it('accepts a listed title followed by a provision', () => {
  expect(checkCitationSources(createContent({ questions: [createQuestion()] }))).toEqual([]);
});

it('reports a citation of an unlisted source', () => {
  const chapters = [createChapter({ ruleCitations: ['Work at Height Regulations 2015'] })];
  expect(checkCitationSources(createContent({ chapters }))).toMatchObject([{ itemId: 'ch-1' }]);
});

it('does not count the year in a title as a numbered provision', () => {
  const questions = [createQuestion({ ruleCitation: 'Work at Height Regulations 2005' })];
  expect(checkNumberedProvisions(createContent({ questions }))).toMatchObject([
    { message: 'Expected at least 50, found 0' },
  ]);
});
