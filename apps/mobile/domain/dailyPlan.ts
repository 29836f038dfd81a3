import type { QuestionSummary } from '@hardhat-ready/content';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import type { PlanRequest } from './planSelection';
import type { QuestionStats } from './questionStats';
import { addLocalDays, countDaysBetween, getLocalDate, type LocalDate } from './time';

export const PLAN_TITLE = 'Today’s plan';
/** The size of each further set once the day's goal is met. */
export const EXTRA_QUESTION_COUNT = 10;

interface StudyPace {
  questionCount: number;
  /** Null when no mock is to be suggested. */
  mockIntervalDays: number | null;
}

const DEFAULT_PACE: StudyPace = { questionCount: 20, mockIntervalDays: 7 };
const PACES: (StudyPace & { maxRemainingDays: number })[] = [
  { maxRemainingDays: 0, questionCount: 10, mockIntervalDays: null },
  { maxRemainingDays: 3, questionCount: 60, mockIntervalDays: 2 },
  { maxRemainingDays: 7, questionCount: 45, mockIntervalDays: 3 },
  { maxRemainingDays: 21, questionCount: 30, mockIntervalDays: 5 },
];

export interface StudyDay {
  today: LocalDate;
  timeZone: string;
  testDate: LocalDate | null;
}

export interface DailyGoal {
  /** The questions answered today, in any practice or mock. */
  answeredIds: Set<string>;
  remainingCount: number;
}

function getStudyPace({ today, testDate }: StudyDay): StudyPace {
  if (!testDate || testDate < today) return DEFAULT_PACE;
  const remainingDays = countDaysBetween(today, testDate);
  return PACES.find((pace) => remainingDays <= pace.maxRemainingDays) ?? DEFAULT_PACE;
}

export function getDailyGoal(day: StudyDay, stats: QuestionStats): DailyGoal {
  const startsAt = fromZonedTime(day.today, day.timeZone).getTime();
  const endsAt = fromZonedTime(addLocalDays(day.today, 1), day.timeZone).getTime();
  const answeredIds = new Set<string>();
  for (const [questionId, { lastAnsweredAt }] of Object.entries(stats)) {
    if (lastAnsweredAt >= startsAt && lastAnsweredAt < endsAt) answeredIds.add(questionId);
  }
  const remainingCount = Math.max(0, getStudyPace(day).questionCount - answeredIds.size);
  return { answeredIds, remainingCount };
}

export function isMockDue(day: StudyDay, lastMockAt: number | null): boolean {
  const { mockIntervalDays } = getStudyPace(day);
  if (mockIntervalDays === null) return false;
  if (lastMockAt === null) return true;
  return countDaysBetween(getLocalDate(lastMockAt, day.timeZone), day.today) >= mockIntervalDays;
}

/**
 * Returns the size of the next set and the questions it may use. Until the goal is met, these
 * exclude today's questions, because answering one again would not count towards it.
 */
export function getPlanScope(
  { answeredIds, remainingCount }: DailyGoal,
  unlockedQuestions: readonly QuestionSummary[],
): Pick<PlanRequest, 'questionCount' | 'unlockedQuestions'> {
  if (remainingCount === 0) return { questionCount: EXTRA_QUESTION_COUNT, unlockedQuestions };
  return {
    questionCount: remainingCount,
    unlockedQuestions: unlockedQuestions.filter(({ id }) => !answeredIds.has(id)),
  };
}
