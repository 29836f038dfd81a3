import { formatCount } from '@/domain/format';
import {
  MIN_EVIDENCE_QUESTION_COUNT,
  MIN_EVIDENCE_TOPIC_COUNT,
  type Readiness,
  type ScoreEstimate,
} from '@/domain/readiness';

export const VERDICT_TITLES: Record<ScoreEstimate['verdict'], string> = {
  notReady: 'Not ready yet',
  borderline: 'Nearly ready',
  unproven: 'Too early to say',
  ready: 'You’re ready',
};

/** Says what the user must still do to get an estimate. */
export function getEvidenceText({ seenCount, startedTopicCount }: Readiness): string {
  if (seenCount === 0) {
    return `Answer ${MIN_EVIDENCE_QUESTION_COUNT} questions to see your likely score.`;
  }
  if (seenCount < MIN_EVIDENCE_QUESTION_COUNT) {
    const questionText = formatCount(MIN_EVIDENCE_QUESTION_COUNT - seenCount, 'new question');
    return `Answer ${questionText} to see your likely score.`;
  }
  const topicText = formatCount(MIN_EVIDENCE_TOPIC_COUNT - startedTopicCount, 'more topic');
  return `Try ${topicText} to see your likely score.`;
}

export function getRangeText({ lowScore, highScore }: ScoreEstimate): string {
  return `${lowScore} to ${highScore}`;
}

/** Never claims certainty in either direction. */
export function getPassChanceText({ passProbability }: ScoreEstimate): string {
  const passCount = Math.min(9, Math.round(passProbability * 10));
  if (passCount === 0) return 'Today you would be unlikely to pass.';
  return `Today you would pass about ${formatCount(passCount, 'time')} in 10.`;
}
