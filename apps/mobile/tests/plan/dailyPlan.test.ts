import { getDailyGoal, getPlanScope, isMockDue } from '@/domain/dailyPlan';
import { addAnswers, BANK, getDaysAgo, NOW } from './statsFactory';

function createDay(testDate, timeZone = 'Europe/London') {
  return { today: '2027-01-10', testDate, timeZone };
}

test.each([
  [null, 20],
  ['2027-01-09', 20],
  ['2027-01-10', 10],
  ['2027-01-13', 60],
  ['2027-01-17', 45],
  ['2027-01-31', 30],
  ['2027-02-01', 20],
])('on 10 January, testDate %s gives a goal of %i questions', (testDate, expectedCount) => {
  expect(getDailyGoal(createDay(testDate), {}).remainingCount).toBe(expectedCount);
});

test('subtracts the questions answered today', () => {
  const stats = addAnswers({}, BANK.slice(0, 8), NOW);

  expect(getDailyGoal(createDay(null), stats).remainingCount).toBe(12);
});

test('ignores answers from before local midnight', () => {
  const stats = addAnswers({}, BANK.slice(0, 8), Date.UTC(2027, 0, 10, 4, 59));

  expect(getDailyGoal(createDay(null, 'America/New_York'), stats).remainingCount).toBe(20);
});

test('the rest of the goal excludes questions answered earlier today', () => {
  const goal = getDailyGoal(
    createDay(null),
    addAnswers({}, [BANK[0]], NOW, () => false),
  );

  expect(getPlanScope(goal, BANK.slice(0, 2)).unlockedQuestions).toEqual([BANK[1]]);
});

test('a mock is due when none was taken', () => {
  expect(isMockDue(createDay(null), null)).toBe(true);
});

test.each([
  [null, 6, false],
  [null, 7, true],
  ['2027-01-15', 2, false],
  ['2027-01-15', 3, true],
  ['2027-01-10', 30, false],
])('with testDate %s and a mock %i days ago, isMockDue is %s', (testDate, dayCount, expected) => {
  expect(isMockDue(createDay(testDate), getDaysAgo(dayCount))).toBe(expected);
});
