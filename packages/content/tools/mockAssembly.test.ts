import { expect, it } from 'vitest';
import { checkMockDifficulty } from './checks/mockExams';
import { assembleMockExams } from './mockAssembly';
import { createContent, createQuestionBank } from './testFactories';

const questions = createQuestionBank();
const mockExams = assembleMockExams(questions);

it('returns the same mocks for the same questions', () => {
  expect(assembleMockExams(questions)).toEqual(mockExams);
});

it('makes only the first mock free', () => {
  expect(mockExams.filter((mockExam) => mockExam.isFree)).toMatchObject([{ id: 'mock-01' }]);
});

it('puts the behavioural questions last', () => {
  const firstIndexes = mockExams.map(({ questionIds }) =>
    questionIds.findIndex((id) => id.startsWith('q-15-')),
  );
  expect(firstIndexes).toEqual(Array(16).fill(44));
});

it('gives every mock a similar mix of difficulty', () => {
  expect(checkMockDifficulty(createContent({ questions, mockExams }))).toEqual([]);
});

it('throws when a topic has too few questions', () => {
  expect(() => assembleMockExams(questions.slice(40))).toThrow('Topic 1 has too few questions');
});
