import { MOCK_QUESTION_COUNT } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MOCK_DURATION_SEC, MOCK_PASS_MARK } from '@/domain/mockExam';

const RULES = [
  { value: MOCK_QUESTION_COUNT, unit: 'questions' },
  { value: MOCK_DURATION_SEC / 60, unit: 'minutes' },
  { value: MOCK_PASS_MARK, unit: 'to pass' },
];

export function MockRulesCard(): ReactElement {
  return (
    <HeroCard>
      <Text variant="bodyStrong" color="onHero">
        Timed like the real test
      </Text>
      <Row style={styles.rules}>
        {RULES.map(({ value, unit }) => (
          <Column key={unit} accessible gap="none" style={styles.rule}>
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
