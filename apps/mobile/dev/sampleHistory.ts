import { MOCK_QUESTION_COUNT } from '@hardhat-ready/content';
import {
  createAttempt,
  recordAnswer,
  type Attempt,
  type AttemptMode,
  type AttemptSetup,
} from '@/domain/attempt';
import type { ContentLibrary } from '@/domain/contentLibrary';
import { applyRecord, EMPTY_SUMMARY, type HistoryRecord } from '@/domain/history';
import { createMockTimer, finishMockAttempt } from '@/domain/mockExam';
import { finishPracticeAttempt } from '@/domain/practice';
import { createSeededRandom, shuffleItems } from '@/domain/random';
import { DAY_MS, getLocalDate, MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Clock } from '@/services/clock';
import { getRecordKey, SUMMARY_KEY } from '@/storage/historyKeys';
import type { StorageEntry } from '@/storage/storageKey';

const PRACTICE_QUESTION_COUNT = 10;

export interface SampleHistorySize {
  dayCount: number;
  answerCount: number;
  mockCount: number;
}

export const TYPICAL_HISTORY: SampleHistorySize = { dayCount: 14, answerCount: 900, mockCount: 6 };
export const LONG_HISTORY: SampleHistorySize = {
  dayCount: 365,
  answerCount: 30_000,
  mockCount: 200,
};

/** Returns the stored values of a seeded learner who improves up to now. */
export function createSampleHistory(
  library: ContentLibrary,
  clock: Clock,
  { dayCount, answerCount, mockCount }: SampleHistorySize,
): StorageEntry[] {
  const random = createSeededRandom('sample history');
  const practiceCount = (answerCount - mockCount * MOCK_QUESTION_COUNT) / PRACTICE_QUESTION_COUNT;
  const attemptCount = Math.ceil(practiceCount) + mockCount;

  function playAttempt(
    setup: AttemptSetup,
    mode: AttemptMode,
    index: number,
    startedAt: number,
  ): Attempt {
    let attempt = createAttempt(setup, { id: `sample-${index}`, mode, startedAt });
    setup.questionIds.forEach((questionId, questionIndex) => {
      const question = library.getQuestion(questionId);
      const topicPenalty = question.topicId % 6 === 3 ? 0.16 : 0;
      const isCorrect = random() < 0.74 + (0.22 * index) / attemptCount - topicPenalty;
      const chosenIndex = (question.correctIndex + (isCorrect ? 0 : 1)) % question.options.length;
      attempt = recordAnswer(
        attempt,
        question,
        chosenIndex,
        startedAt + questionIndex * 20 * SECOND_MS,
      );
    });
    return attempt;
  }

  function playMock(mockIndex: number, index: number, startedAt: number): Attempt {
    const exam = library.mockExams[mockIndex % library.mockExams.length]!;
    const attempt = playAttempt({ ...exam, mockExamId: exam.id }, 'mock', index, startedAt);
    const timer = { ...createMockTimer(startedAt), observedAt: startedAt + 28 * MINUTE_MS };
    return finishMockAttempt(attempt, timer, 'submitted');
  }

  function playPractice(practiceIndex: number, index: number, startedAt: number): Attempt {
    const topic = library.topics[practiceIndex % library.topics.length]!;
    const questionIds = shuffleItems(library.getTopicQuestions(topic.id), random)
      .slice(0, PRACTICE_QUESTION_COUNT)
      .map(({ id }) => id);
    const setup = { title: topic.name, topicId: topic.id, questionIds };
    return finishPracticeAttempt(
      playAttempt(setup, 'practice', index, startedAt),
      startedAt + 4 * MINUTE_MS,
    );
  }

  const records: HistoryRecord[] = [];
  const activeDates = new Set<string>();
  let playedMockCount = 0;
  for (let index = 0; index < attemptCount; index++) {
    const remainingShare = 1 - (index + 1) / attemptCount;
    const startedAt = Math.round(
      clock.now() - 30 * MINUTE_MS - remainingShare * (dayCount - 1) * DAY_MS,
    );
    const date = getLocalDate(startedAt, clock.getTimeZone());
    if (!activeDates.has(date)) records.push({ type: 'activeDate', date });
    activeDates.add(date);
    const isMockDue = (index + 1) * mockCount >= (playedMockCount + 1) * attemptCount;
    const attempt = isMockDue
      ? playMock(playedMockCount++, index, startedAt)
      : playPractice(index - playedMockCount, index, startedAt);
    records.push({ type: 'attempt', attempt });
  }

  return [
    ...records.map((value, index) => ({ key: getRecordKey(index + 1), value })),
    { key: SUMMARY_KEY, value: records.reduce(applyRecord, EMPTY_SUMMARY) },
  ];
}
