import type { ReactElement } from 'react';
import { getEvidenceText, getRangeText, VERDICT_TITLES } from '@/components/readinessText';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MOCK_PASS_MARK } from '@/domain/mockExam';
import type { Readiness } from '@/domain/readiness';
import { useIsNarrowHero } from './useIsNarrowHero';

function getSummaryLines(readiness: Readiness, isNarrow: boolean): string[] {
  const { estimate, coveredTopicCount, topicRisks } = readiness;
  if (!estimate) return [`${getEvidenceText(readiness)} You need ${MOCK_PASS_MARK} to pass.`];
  return [
    `Likely score ${getRangeText(estimate)}.${isNarrow ? '\n' : ' '}You need ${MOCK_PASS_MARK}.`,
    `${coveredTopicCount} of ${topicRisks.length} topics covered.`,
  ];
}

export function ReadinessSummary({ readiness }: { readiness: Readiness }): ReactElement {
  const isNarrow = useIsNarrowHero();
  return (
    <Column accessible gap="none">
      {readiness.estimate && (
        <Text variant="captionStrong" color="onHero">
          {VERDICT_TITLES[readiness.estimate.verdict]}
        </Text>
      )}
      {getSummaryLines(readiness, isNarrow).map((line) => (
        <Text key={line} variant="caption" color="onHeroSecondary">
          {line}
        </Text>
      ))}
    </Column>
  );
}
