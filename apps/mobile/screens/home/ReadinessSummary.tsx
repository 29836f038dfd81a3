import type { ReactElement } from 'react';
import { getEvidenceText, getRangeText, VERDICT_TITLES } from '@/components/readinessText';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MOCK_PASS_MARK } from '@/domain/mockExam';
import type { Readiness } from '@/domain/readiness';

function getSummaryLines(readiness: Readiness): string[] {
  const { estimate, coveredTopicCount, topicRisks } = readiness;
  if (!estimate) return [`${getEvidenceText(readiness)} You need ${MOCK_PASS_MARK} to pass.`];
  return [
    `Likely score ${getRangeText(estimate)}.`,
    `You need ${MOCK_PASS_MARK}.`,
    `${coveredTopicCount} of ${topicRisks.length} topics covered.`,
  ];
}

export function ReadinessSummary({ readiness }: { readiness: Readiness }): ReactElement {
  return (
    <Column accessible gap="none">
      {readiness.estimate && (
        <Text variant="captionStrong" color="onHero">
          {VERDICT_TITLES[readiness.estimate.verdict]}
        </Text>
      )}
      {getSummaryLines(readiness).map((line) => (
        <Text key={line} variant="caption" color="onHeroSecondary">
          {line}
        </Text>
      ))}
    </Column>
  );
}
