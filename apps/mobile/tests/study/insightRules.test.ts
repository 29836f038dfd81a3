import { getMonthWeeks } from '@/domain/calendar';
import { EMPTY_SUMMARY } from '@/domain/history';
import { getAverageMockScore, getLowestTopics, getScoreTicks } from '@/domain/insights';
import { library } from '../support/device';

test('getAverageMockScore returns null with no mocks', () => {
  expect(getAverageMockScore(EMPTY_SUMMARY)).toBeNull();
});

test('getAverageMockScore returns 0.8 for two mocks that total 80', () => {
  expect(getAverageMockScore({ ...EMPTY_SUMMARY, mockCount: 2, mockScoreSum: 80 })).toBe(0.8);
});

test('getLowestTopics returns the three lowest answered topics, lowest first', () => {
  const stats = {
    'q-01-001': { seen: 10, correct: 9 },
    'q-02-001': { seen: 10, correct: 10 },
    'q-03-001': { seen: 10, correct: 5 },
    'q-04-001': { seen: 1, correct: 0 },
  };
  expect(getLowestTopics(library, stats).map(({ topic }) => topic.id)).toEqual([4, 3, 1]);
});

test.each([
  { scores: [50], expectedTicks: [30, 40, 50] },
  { scores: [29, 45], expectedTicks: [20, 30, 40, 50] },
  { scores: [0], expectedTicks: [0, 10, 20, 30, 40, 50] },
])('getScoreTicks returns $expectedTicks for $scores', ({ scores, expectedTicks }) => {
  expect(getScoreTicks(scores)).toEqual(expectedTicks);
});

test('getMonthWeeks starts January 2027 on a Friday', () => {
  const [firstWeek] = getMonthWeeks(new Date(2027, 0, 10));
  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

test('getMonthWeeks returns four weeks for February 2027', () => {
  expect(getMonthWeeks(new Date(2027, 1, 1))).toHaveLength(4);
});
