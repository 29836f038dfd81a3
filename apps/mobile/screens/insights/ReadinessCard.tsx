import type { ReactElement } from 'react';
import { ReadinessRing } from '@/components/ReadinessRing';
import {
  getEvidenceText,
  getPassChanceText,
  getRangeText,
  VERDICT_TITLES,
} from '@/components/readinessText';
import { Card, HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/domain/format';
import { MOCK_PASS_MARK } from '@/domain/mockExam';
import { getLargestRisks, type Readiness, type ScoreEstimate } from '@/domain/readiness';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useReadiness } from '@/hooks/useReadiness';
import { LostMarksRow } from './LostMarksRow';

function getOutlookText(readiness: Readiness, estimate: ScoreEstimate, isPremium: boolean): string {
  const uncoveredCount = readiness.topicRisks.length - readiness.coveredTopicCount;
  if (uncoveredCount === 0) return getPassChanceText(estimate);
  const nextStep = isPremium ? 'Your daily plan will fill the gaps.' : 'Premium opens them all.';
  return `A rough guide: the test also covers ${formatCount(uncoveredCount, 'topic')} you have barely tried. ${nextStep}`;
}

export function ReadinessCard(): ReactElement {
  const readiness = useReadiness();
  const { estimate, seenCount, coveredTopicCount, topicRisks } = readiness;
  const questionCount = useLibrary().questionSummaries.length;
  const isPremium = useIsPremium();
  const isCompact = useIsCompact();
  const largestRisks = getLargestRisks(readiness);
  return (
    <>
      <HeroCard>
        <Row>
          <Column gap="xs" isFlexible>
            <Text variant="captionStrong" color="accent">
              Will I pass?
            </Text>
            <Text role="heading" variant="question" color="onHero">
              {estimate ? VERDICT_TITLES[estimate.verdict] : 'No score yet'}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {estimate
                ? `Likely score ${getRangeText(estimate)}.\nYou need ${MOCK_PASS_MARK} to pass.`
                : getEvidenceText(readiness)}
            </Text>
          </Column>
          {!isCompact && <ReadinessRing estimate={estimate} />}
        </Row>
        {estimate && (
          <Column gap="xs">
            <Text variant="captionStrong" color="onHero">
              {getOutlookText(readiness, estimate, isPremium)}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {`Based on ${formatNumber(seenCount)} of ${formatNumber(questionCount)} questions, with ${coveredTopicCount} of ${topicRisks.length} topics covered. Repeating a question straight away won’t raise it.`}
            </Text>
          </Column>
        )}
      </HeroCard>
      {largestRisks.length > 0 && (
        <Card>
          <Text role="heading" variant="bodyStrong">
            Where you lose marks
          </Text>
          {largestRisks.map((risk) => (
            <LostMarksRow key={risk.topicId} risk={risk} />
          ))}
        </Card>
      )}
    </>
  );
}
