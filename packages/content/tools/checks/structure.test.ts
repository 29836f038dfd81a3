import { expect, it } from 'vitest';
import {
  createChapter,
  createContent,
  createGames,
  createQuestion,
  createQuestionBank,
} from '../testFactories';
import { checkFreeItems } from './access';
import { checkImageCounts, checkTopicCounts } from './counts';
import { checkLengths } from './lengths';
import { checkMockDifficulty } from './mockExams';
import { checkArtwork } from './references';
import { checkSchemas } from './schemas';

it('reports a schema violation by item id and field', () => {
  const questions = [createQuestion({ correctIndex: 4 })];
  expect(checkSchemas(createContent({ questions }))).toMatchObject([
    { itemId: 'questions/q-1', field: 'correctIndex' },
  ]);
});

it('reports an item that is not an object by its index', () => {
  const questions = JSON.parse('[null]');
  expect(checkSchemas(createContent({ questions }))).toMatchObject([{ itemId: 'questions[0]' }]);
});

it('reports a core topic of 49 questions', () => {
  const questions = createQuestionBank().slice(1);
  expect(checkTopicCounts(createContent({ questions }))).toContainEqual({
    itemId: 'topic 1',
    field: 'question count',
    message: 'Expected 50, found 49',
  });
});

it('reports fewer than 100 questions with an image', () => {
  const questions = [createQuestion({ imageRef: 'sign-1' })];
  expect(checkImageCounts(createContent({ questions }))).toContainEqual({
    itemId: 'questions',
    field: 'imageRef count',
    message: 'Expected at least 100, found 1',
  });
});

it('reports a free second chapter', () => {
  const chapters = [createChapter(), createChapter({ id: 'ch-2' })];
  expect(checkFreeItems(createContent({ chapters }))).toMatchObject([{ itemId: 'ch-2' }]);
});

it.each([
  [24, 1],
  [25, 0],
  [60, 0],
  [61, 1],
])('gives an explanation of %i words %i faults', (wordCount, faultCount) => {
  const questions = [createQuestion({ explanation: 'word '.repeat(wordCount) })];
  expect(checkLengths(createContent({ questions }))).toHaveLength(faultCount);
});

it.each([
  [449, 1],
  [450, 0],
  [700, 0],
  [701, 1],
])('gives a chapter of %i words %i faults', (wordCount, faultCount) => {
  const chapters = [createChapter({ body: ['word '.repeat(wordCount)] })];
  expect(checkLengths(createContent({ chapters }))).toHaveLength(faultCount);
});

it('reports a mock that is harder than the others', () => {
  const questions = createQuestionBank();
  const mockExams = [1, 3].map((difficulty) => ({
    id: `mock-${difficulty}`,
    title: 'Mock exam',
    isFree: false,
    questionIds: questions
      .filter((question) => question.difficulty === difficulty)
      .slice(0, 50)
      .map(({ id }) => id),
  }));
  expect(checkMockDifficulty(createContent({ questions, mockExams }))).toContainEqual({
    itemId: 'mock-3',
    field: 'questions of difficulty 3',
    message: 'Expected 23 to 27, found 50',
  });
});

it('reports an item without an SVG file', () => {
  const games = createGames({ ppeItems: [{ id: 'ppe-gloves', name: 'Gloves' }] });
  expect(checkArtwork(createContent({ games }))).toMatchObject([{ itemId: 'ppe-gloves' }]);
});
