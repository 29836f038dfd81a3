import { applyAnswers } from '@/domain/questionStats';
import { DAY_MS } from '@/domain/time';
import { library } from '../support/device';

export const NOW = Date.UTC(2027, 0, 10, 12);
export const BANK = library.questionSummaries;

export function getDaysAgo(dayCount) {
  return NOW - dayCount * DAY_MS;
}

/** Returns `stats` with one answer to each of `questions`. `isCorrect` receives the index. */
export function addAnswers(stats, questions, answeredAt, isCorrect = () => true) {
  return applyAnswers(
    stats,
    questions.map(({ id }, index) => ({ questionId: id, answeredAt, correct: isCorrect(index) })),
  );
}

/** Returns `stats` with `answers` to `question` added. Each answer is [days ago, isCorrect]. */
export function addHistory(stats, question, answers) {
  return answers.reduce(
    (result, [dayCount, isCorrect]) =>
      addAnswers(result, [question], getDaysAgo(dayCount), () => isCorrect),
    stats,
  );
}

/** Returns the first `count` questions of each topic. */
export function sampleTopics(count, topics = library.topics) {
  return topics.flatMap(({ id }) => library.getTopicQuestions(id).slice(0, count));
}
