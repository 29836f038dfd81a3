import { MOCK_QUESTION_COUNT } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from './ui/Card';
import { Column, Row } from './ui/Stack';
import { Text } from './ui/Text';
import { MOCK_DURATION_MINUTES, MOCK_PASS_MARK } from '@/domain/mockExam';

const RULES = [
  { value: MOCK_QUESTION_COUNT, unit: 'questions' },
  { value: MOCK_DURATION_MINUTES, unit: 'minutes' },
  { value: MOCK_PASS_MARK, unit: 'right to pass' },
];

export function TestRulesCard({ title }: { title: string }): ReactElement {
  return (
    <HeroCard>
      <Text role="heading" variant="heading" color="onHero">
        {title}
      </Text>
      <Row style={styles.rules}>
        {RULES.map(({ value, unit }) => (
          <Column
            key={unit}
            accessible
            role="group"
            aria-label={`${value} ${unit}`}
            gap="none"
            style={styles.rule}
          >
            <Text variant="title" color="accent">
              {value}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {unit}
            </Text>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  rules: { flexWrap: 'wrap' },
  rule: { flexGrow: 1 },
});
