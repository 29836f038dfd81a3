import fc from 'fast-check';
import { assembleFreshMock } from '@/domain/freshMock';
import { createSeededRandom } from '@/domain/random';
import { library } from '../support/device';
import { addAnswers, BANK, NOW, sampleTopics } from './statsFactory';

function assembleQuestions(stats, seed = 'mock') {
  const { questionIds } = assembleFreshMock(BANK, stats, createSeededRandom(seed));
  return questionIds.map(library.getQuestion);
}

test('has 44 distinct core and 6 behavioural questions for any history', () => {
  const property = fc.property(fc.subarray(BANK), fc.string(), (seenQuestions, seed) => {
    const questions = [...new Set(assembleQuestions(addAnswers({}, seenQuestions, NOW), seed))];
    expect(questions.map(({ kind }) => kind)).toEqual([
      ...Array(44).fill('core'),
      ...Array(6).fill('behavioural'),
    ]);
  });

  fc.assert(property, { seed: 1, numRuns: 25 });
});

test('has two whole case studies', () => {
  const caseStudyIds = assembleQuestions({}).flatMap(({ caseStudyId }) => caseStudyId ?? []);

  expect(new Set(caseStudyIds).size).toBe(2);
});

test('covers all 21 topics for a new user', () => {
  expect(new Set(assembleQuestions({}).map(({ topicId }) => topicId)).size).toBe(21);
});

test('takes only unseen questions while each topic has enough', () => {
  const stats = addAnswers({}, sampleTopics(45), NOW);

  expect(assembleQuestions(stats).filter(({ id }) => stats[id])).toEqual([]);
});

test('takes 4 questions from the only unseen topic', () => {
  const seenQuestions = BANK.filter(({ topicId }) => topicId !== 7);
  const questions = assembleQuestions(addAnswers({}, seenQuestions, NOW));

  expect(questions.filter(({ topicId }) => topicId === 7)).toHaveLength(4);
});
