import { MOCK_QUESTION_COUNT } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import type { ScoreEstimate } from '@/domain/readiness';
import { ProgressRing } from './ui/ProgressRing';
import { Text } from './ui/Text';

const RING_SIZE = 84;

/** The likely score, for use on a `HeroCard`. The ring is empty while `estimate` is null. */
export function ReadinessRing({ estimate }: { estimate: ScoreEstimate | null }): ReactElement {
  const score = estimate && Math.round(estimate.expectedScore);
  return (
    <ProgressRing
      label={estimate ? `Likely score ${score} of ${MOCK_QUESTION_COUNT}` : 'No likely score yet'}
      fraction={(score ?? 0) / MOCK_QUESTION_COUNT}
      size={RING_SIZE}
      color="accent"
      trackColor="heroTrack"
    >
      <Text variant="title" color="onHero" maxFontSizeMultiplier={1}>
        {score ?? '?'}
      </Text>
      <Text variant="small" color="onHeroSecondary" maxFontSizeMultiplier={1.2}>
        {`of ${MOCK_QUESTION_COUNT}`}
      </Text>
    </ProgressRing>
  );
}
