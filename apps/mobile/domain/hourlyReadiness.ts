import type { QuestionSummary } from '@hardhat-ready/content';
import memoizeOne from 'memoize-one';
import type { QuestionStats } from './questionStats';
import { estimateReadiness, type Readiness } from './readiness';
import { MINUTE_MS } from './time';

const HOUR_MS = 60 * MINUTE_MS;
const estimateReadinessOnce = memoizeOne(estimateReadiness);

/** Home and Insights share one estimate, which is recomputed hourly and after new answers. */
export function getHourlyReadiness(
  questions: readonly QuestionSummary[],
  stats: QuestionStats,
  now: number,
): Readiness {
  return estimateReadinessOnce(questions, stats, now - (now % HOUR_MS));
}
