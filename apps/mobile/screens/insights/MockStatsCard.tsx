import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PresentationChartLineIcon from 'react-native-heroicons/outline/PresentationChartLineIcon';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { formatNumber, formatPercent } from '@/domain/format';
import { getAverageMockScore } from '@/domain/insights';
import { MOCK_PASS_MARK } from '@/domain/mockExam';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useProgress } from '@/hooks/useProgress';
import { PassLineSwatch, ScoreTrendChart } from './ScoreTrendChart';

function Statistic({ value, title }: { value: string; title: string }): ReactElement {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${value} ${title}`}
      gap="none"
      style={styles.statistic}
    >
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
    </Column>
  );
}

function NoMocksCard(): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <Card>
      <Row>
        {!isCompact && <IconTile icon={PresentationChartLineIcon} />}
        <Column gap="none" isFlexible>
          <Text role="heading" variant="bodyStrong">
            0 tests completed
          </Text>
          <Text variant="caption" color="textSecondary">
            Sit a mock exam to start your score chart.
          </Text>
        </Column>
      </Row>
      <Button
        title="Take a mock exam"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Tabs', { screen: 'Mocks' })}
      />
    </Card>
  );
}

export function MockStatsCard(): ReactElement {
  const progress = useProgress();
  const averageScore = getAverageMockScore(progress);
  if (averageScore === null) return <NoMocksCard />;

  const { mockCount, recentMockResults } = progress;
  const scores = recentMockResults.map(({ score }) => score);
  return (
    <Card>
      <Row style={styles.wrappingRow}>
        <Statistic value={formatPercent(averageScore)} title="average score" />
        <Statistic
          value={formatNumber(mockCount)}
          title={mockCount === 1 ? 'test completed' : 'tests completed'}
        />
      </Row>
      <ScoreTrendChart scores={scores} />
      <Row style={styles.wrappingRow}>
        <Row gap="sm">
          <PassLineSwatch />
          <Text variant="smallStrong" color="success">{`Pass mark ${MOCK_PASS_MARK}`}</Text>
        </Row>
        <Text variant="small" color="textSecondary">
          {scores.length === 1 ? `You scored ${scores[0]}` : `Last ${scores.length} mocks`}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xs },
  statistic: { flexGrow: 1 },
});
