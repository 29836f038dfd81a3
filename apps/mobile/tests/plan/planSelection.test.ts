import { selectPlanQuestions } from '@/domain/planSelection';
import { createSeededRandom } from '@/domain/random';
import { library } from '../support/device';
import { addAnswers, BANK, getDaysAgo, NOW, sampleTopics } from './statsFactory';

const FREE_QUESTIONS = library.getUnlockedQuestions(false);

function selectPlan(stats, overrides = {}) {
  const request = { questions: BANK, unlockedQuestions: BANK, stats, questionCount: 30, now: NOW };
  return selectPlanQuestions({ ...request, random: createSeededRandom('plan'), ...overrides }).map(
    library.getQuestionSummary,
  );
}

test.each([1, 2, 10, 30, 60])('selects %i distinct questions', (questionCount) => {
  expect(new Set(selectPlan({}, { questionCount })).size).toBe(questionCount);
});

test('selects only unlocked questions', () => {
  const plan = selectPlan({}, { unlockedQuestions: FREE_QUESTIONS });

  expect(new Set(plan.map(({ topicId }) => topicId))).toEqual(new Set([1, 2, 3]));
});

test('includes the mistakes of the previous day', () => {
  const mistakes = BANK.slice(0, 5);
  const stats = addAnswers({}, mistakes, getDaysAgo(1), () => false);

  expect(selectPlan(stats)).toEqual(expect.arrayContaining(mistakes));
});

test('includes unseen questions when more mistakes are due than fit', () => {
  const stats = addAnswers({}, sampleTopics(10), getDaysAgo(1), (index) => index % 2 === 0);

  expect(selectPlan(stats).filter(({ id }) => !stats[id]).length).toBeGreaterThanOrEqual(5);
});

test('takes at least a third of the plan from the one weak topic', () => {
  const questions = sampleTopics(10);
  const stats = addAnswers({}, questions, NOW, (index) => questions[index].topicId !== 7);

  expect(selectPlan(stats).filter(({ topicId }) => topicId === 7).length).toBeGreaterThan(9);
});

test('leaves out questions that were just answered', () => {
  const stats = addAnswers({}, FREE_QUESTIONS.slice(0, 120), NOW, () => false);
  const plan = selectPlan(stats, { unlockedQuestions: FREE_QUESTIONS });

  expect(plan.filter(({ id }) => stats[id])).toEqual([]);
});

test('fills the plan when every unlocked question was just answered', () => {
  const stats = addAnswers({}, FREE_QUESTIONS, NOW);

  expect(selectPlan(stats, { unlockedQuestions: FREE_QUESTIONS })).toHaveLength(30);
});

test('keeps the three questions of a case study together', () => {
  const plan = selectPlan({}, { unlockedQuestions: library.getTopicQuestions(15) });

  expect(plan.slice(0, 3)).toEqual(BANK.filter((item) => item.caseStudyId === plan[0].caseStudyId));
});
