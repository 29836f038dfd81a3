import fc from 'fast-check';
import { estimateReadiness, getLargestRisks } from '@/domain/readiness';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { library } from '../support/device';
import { addAnswers, BANK, getDaysAgo, NOW, sampleTopics } from './statsFactory';

const FREE_TOPICS = library.topics.slice(0, 3);

function getEstimate(stats, now = NOW) {
  return estimateReadiness(BANK, stats, now).estimate;
}

function createStatsAt85Percent() {
  return addAnswers({}, sampleTopics(10), getDaysAgo(1), (index) => index % 20 < 17);
}

test('gives no estimate after 49 questions', () => {
  expect(getEstimate(addAnswers({}, sampleTopics(3).slice(0, 49), NOW))).toBeNull();
});

test('gives an estimate after 50 questions', () => {
  expect(getEstimate(addAnswers({}, sampleTopics(3).slice(0, 50), NOW))).not.toBeNull();
});

test('gives no estimate from two topics', () => {
  expect(getEstimate(addAnswers({}, sampleTopics(50, FREE_TOPICS.slice(0, 2)), NOW))).toBeNull();
});

test('a user at 85% is not ready', () => {
  expect(getEstimate(createStatsAt85Percent()).verdict).toBe('notReady');
});

test('a user at 85% passes less than one time in three', () => {
  expect(getEstimate(createStatsAt85Percent()).passProbability).toBeLessThan(1 / 3);
});

test('a user with full marks in every topic is ready', () => {
  expect(getEstimate(addAnswers({}, sampleTopics(10), NOW)).verdict).toBe('ready');
});

test('full marks in the three free topics are unproven', () => {
  expect(getEstimate(addAnswers({}, sampleTopics(50, FREE_TOPICS), NOW)).verdict).toBe('unproven');
});

test('the range is wider when the same answers come from fewer topics', () => {
  const isCorrect = (index) => index % 4 > 0;
  const fewTopics = getEstimate(addAnswers({}, sampleTopics(49, FREE_TOPICS), NOW, isCorrect));
  const allTopics = getEstimate(addAnswers({}, sampleTopics(7), NOW, isCorrect));

  expect(fewTopics.highScore - fewTopics.lowScore).toBeGreaterThan(
    allTopics.highScore - allTopics.lowScore,
  );
});

test('correct answers to earlier mistakes raise the score a day later', () => {
  const stats = createStatsAt85Percent();
  const reviewedStats = addAnswers(stats, sampleTopics(10), NOW);

  expect(getEstimate(reviewedStats).expectedScore).toBeGreaterThan(
    getEstimate(stats).expectedScore,
  );
});

test('the score falls after 60 days without study', () => {
  const stats = createStatsAt85Percent();

  expect(getEstimate(stats, NOW + 60 * DAY_MS).expectedScore).toBeLessThan(
    getEstimate(stats).expectedScore,
  );
});

test('no repeat of questions just seen raises the score', () => {
  const questions = sampleTopics(3);
  const outcomes = fc.array(fc.boolean(), { minLength: 63, maxLength: 63 });
  const property = fc.property(outcomes, outcomes, (firstOutcomes, repeatOutcomes) => {
    const stats = addAnswers({}, questions, NOW - MINUTE_MS, (index) => firstOutcomes[index]);
    const repeatedStats = addAnswers(stats, questions, NOW, (index) => repeatOutcomes[index]);
    return getEstimate(repeatedStats).expectedScore <= getEstimate(stats).expectedScore;
  });

  fc.assert(property, { seed: 1, numRuns: 25 });
});

test('the largest risk is the topic with the most mistakes', () => {
  const mistakes = addAnswers({}, library.getTopicQuestions(7).slice(10), NOW, () => false);
  const stats = { ...createStatsAt85Percent(), ...mistakes };

  expect(getLargestRisks(estimateReadiness(BANK, stats, NOW))[0].topicId).toBe(7);
});
