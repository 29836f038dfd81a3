import { getRetention, isReviewDue } from '@/domain/reviewState';
import { addHistory, BANK, NOW } from './statsFactory';

/** Each answer is [days ago, isCorrect]. */
function createReview(...answers) {
  return addHistory({}, BANK[0], answers)[BANK[0].id].review;
}

test('a wrong answer is due the next day', () => {
  expect(isReviewDue(createReview([1, false]), NOW)).toBe(true);
});

test('a correct first answer is not due a week later', () => {
  expect(isReviewDue(createReview([7, true]), NOW)).toBe(false);
});

test('a well-known question is due after 14 days', () => {
  expect(isReviewDue(createReview([60, true], [40, true], [14, true]), NOW)).toBe(true);
});

test('a correct repeat within 12 hours leaves the review state unchanged', () => {
  expect(createReview([1, false], [0.6, true])).toEqual(createReview([1, false]));
});

test('a wrong repeat within 12 hours brings the review forward', () => {
  expect(isReviewDue(createReview([7, true], [6.9, false]), NOW)).toBe(true);
});

test('a correct answer that arrives out of time order leaves the review state unchanged', () => {
  expect(createReview([1, false], [3, true])).toEqual(createReview([1, false]));
});

test('outcomes keeps the latest 8 spaced answers', () => {
  const correctAnswers = [9, 8, 7, 6, 5, 4, 3, 2].map((dayCount) => [dayCount, true]);

  expect(createReview(...correctAnswers, [1, false]).outcomes).toBe('11111110');
});

test('retention is 1 before the review is due', () => {
  expect(getRetention(createReview([7, true]), NOW)).toBe(1);
});
