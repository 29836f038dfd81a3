import { selectPlanQuestions } from '@/domain/planSelection';
import { createSeededRandom } from '@/domain/random';
import { library } from '../support/device';
import { addAnswers, addHistory, BANK, getDaysAgo, NOW, sampleTopics } from './statsFactory';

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

test('includes the mistakes of the previous day when no other review is due', () => {
  const mistakes = BANK.slice(0, 5);
  const stats = addAnswers({}, mistakes, getDaysAgo(1), () => false);

  expect(selectPlan(stats)).toEqual(expect.arrayContaining(mistakes));
});

test('includes unseen questions when more mistakes are due than fit', () => {
  const stats = addAnswers({}, sampleTopics(10), getDaysAgo(1), (index) => index % 2 === 0);

  expect(selectPlan(stats).filter(({ id }) => !stats[id]).length).toBeGreaterThanOrEqual(5);
});

test('includes unseen questions when every due review has a higher priority', () => {
  const questions = sampleTopics(10);
  const stats = addAnswers({}, questions, getDaysAgo(10), (index) => index % 4 > 0);

  expect(selectPlan(stats).filter(({ id }) => !stats[id]).length).toBeGreaterThanOrEqual(6);
});

describe('of two due reviews', () => {
  const [first, second] = BANK.filter((item) => item.topicId === 1 && item.difficulty === 2);

  function selectReview(firstAnswers, secondAnswers) {
    const stats = addHistory(addHistory({}, first, firstAnswers), second, secondAnswers);
    return selectPlan(stats, { unlockedQuestions: [first, second], questionCount: 1 })[0];
  }

  test('selects a mistake from 7 days ago before one from the previous day', () => {
    expect(selectReview([[1, false]], [[7, false]])).toEqual(second);
  });

  test('selects a corrected mistake before a question that was always correct', () => {
    const alwaysCorrect = [
      [40, true],
      [30, true],
    ];
    const corrected = [
      [40, false],
      [30, true],
    ];

    expect(selectReview(alwaysCorrect, corrected)).toEqual(second);
  });

  test('selects the shorter correct streak when the error counts are equal', () => {
    const streakOf3 = [
      [50, false],
      [40, true],
      [30, true],
      [14, true],
    ];
    const streakOf1 = [
      [50, true],
      [40, true],
      [30, false],
      [14, true],
    ];

    expect(selectReview(streakOf3, streakOf1)).toEqual(second);
  });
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
