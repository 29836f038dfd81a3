import { getRemainingSeconds } from '@/domain/mockExam';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { launchStores } from '../support/device';
import {
  answerMockQuestions,
  completeFreeMock,
  getLatestAttempt,
  startFreeMock,
} from '../support/storeActions';

async function launchWithMock() {
  const app = await launchStores();
  startFreeMock(app.stores);
  return app;
}

test('44 correct fails', async () => {
  const { stores } = await launchStores();
  completeFreeMock(stores, 44);
  expect(getLatestAttempt(stores).passed).toBe(false);
});

test('a failed mock gives no XP', async () => {
  const { stores } = await launchStores();
  completeFreeMock(stores, 44);
  expect(stores.progress.getState().totalXp).toBe(0);
});

test('an expired mock with 45 correct passes', async () => {
  const { stores, moveClock } = await launchWithMock();
  answerMockQuestions(stores, 45);
  moveClock(45 * MINUTE_MS);
  expect(getLatestAttempt(stores)).toMatchObject({ state: 'expired', passed: true });
});

test('an answer at 0:01 counts', async () => {
  const { stores, moveClock } = await launchWithMock();
  moveClock(45 * MINUTE_MS - SECOND_MS);
  answerMockQuestions(stores, 1);
  moveClock(SECOND_MS);
  expect(getLatestAttempt(stores).score).toBe(1);
});

test('an answer after the deadline and before the next tick does not count', async () => {
  const { stores } = await launchWithMock();
  jest.setSystemTime(Date.now() + 45 * MINUTE_MS);
  answerMockQuestions(stores, 1);
  expect(getLatestAttempt(stores)).toMatchObject({ state: 'expired', score: 0 });
});

test('a changed answer replaces the earlier one', async () => {
  const { stores } = await launchWithMock();
  answerMockQuestions(stores, 1);
  answerMockQuestions(stores, 0, 1);
  expect(stores.mock.getState().session.attempt.score).toBe(0);
});

test('a clock rollback gains no time and does not stop the countdown', async () => {
  const { stores, moveClock } = await launchWithMock();
  moveClock(10 * MINUTE_MS);
  moveClock(-60 * MINUTE_MS);
  moveClock(MINUTE_MS);
  expect(getRemainingSeconds(stores.mock.getState().session.timer)).toBe(2040);
});

test('an abandoned mock changes no statistic', async () => {
  const { stores } = await launchWithMock();
  answerMockQuestions(stores, 50);
  stores.mock.getState().abandon();
  const { mockCount, totalXp, questionStats } = stores.progress.getState();
  expect({ mockCount, totalXp, questionStats }).toEqual({
    mockCount: 0,
    totalXp: 0,
    questionStats: {},
  });
});

test('unanswered questions stay out of the question statistics', async () => {
  const { stores } = await launchWithMock();
  answerMockQuestions(stores, 2, 3);
  stores.mock.getState().submit();
  expect(Object.keys(stores.progress.getState().questionStats)).toHaveLength(3);
});

test('the best score stays after a lower one', async () => {
  const { stores } = await launchStores();
  completeFreeMock(stores, 47);
  completeFreeMock(stores, 40);
  expect(stores.progress.getState().bestMockScores).toEqual({ 'mock-01': 47 });
});

test('a submission after midnight counts for the new day', async () => {
  jest.setSystemTime(new Date('2027-01-10T23:50Z'));
  const { stores, moveClock } = await launchWithMock();
  answerMockQuestions(stores, 1);
  moveClock(20 * MINUTE_MS);
  stores.mock.getState().submit();
  expect(stores.progress.getState().streak.streakDays).toBe(2);
});
