import { MOCK_QUESTION_COUNT, type Topic } from '@hardhat-ready/content';
import type { ContentLibrary } from './contentLibrary';
import type { HistorySummary } from './history';
import { getTopicProgress, type QuestionStats } from './questionStats';

const LOWEST_TOPIC_COUNT = 3;

/** Returns the mean of score / total over submitted and expired mocks, or null if there is none. */
export function getAverageMockScore({ mockCount, mockScoreSum }: HistorySummary): number | null {
  return mockCount === 0 ? null : mockScoreSum / (mockCount * MOCK_QUESTION_COUNT);
}

export interface TopicAccuracy {
  topic: Topic;
  accuracy: number;
  isWeak: boolean;
}

/** Returns the answered topics with the lowest accuracy, lowest first. */
export function getLowestTopics(library: ContentLibrary, stats: QuestionStats): TopicAccuracy[] {
  return library.topics
    .flatMap((topic) => {
      const { accuracy, isWeak } = getTopicProgress(library.getTopicQuestions(topic.id), stats);
      return accuracy === null ? [] : [{ topic, accuracy, isWeak }];
    })
    .sort((first, second) => first.accuracy - second.accuracy)
    .slice(0, LOWEST_TOPIC_COUNT);
}

const TICK_INTERVAL = 10;
const MAX_AXIS_START = 30;

/** Returns the score axis's ticks in ascending order. The first is at or below every score. */
export function getScoreTicks(scores: readonly number[]): number[] {
  const firstTick = Math.floor(Math.min(MAX_AXIS_START, ...scores) / TICK_INTERVAL) * TICK_INTERVAL;
  const tickCount = (MOCK_QUESTION_COUNT - firstTick) / TICK_INTERVAL + 1;
  return Array.from({ length: tickCount }, (_, index) => firstTick + index * TICK_INTERVAL);
}
