import type { QuestionSummary } from '@hardhat-ready/content';
import memoizeOne from 'memoize-one';
import type { QuestionStats } from './questionStats';
import { estimateReadiness, type Readiness } from './readiness';
import { HOUR_MS } from './time';

const estimateReadinessMemoized = memoizeOne(estimateReadiness);

/** Home and Insights share one estimate, which is recomputed hourly and after new answers. */
export function getHourlyReadiness(
  questions: readonly QuestionSummary[],
  stats: QuestionStats,
  now: number,
): Readiness {
  return estimateReadinessMemoized(questions, stats, now - (now % HOUR_MS));
}
