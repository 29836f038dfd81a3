import type { Question } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RuleCitation } from '@/components/RuleCitation';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export function getVerdictText(question: Question, chosenIndex: number | null): string {
  if (chosenIndex === question.correctIndex) return 'That’s right.';
  const verdict = chosenIndex === null ? 'Not answered.' : 'Not quite.';
  return `${verdict} The answer is: ${question.options[question.correctIndex]}`;
}

interface ExplanationCardProps extends Pick<ViewProps, 'onLayout'> {
  /** In the language to display. */
  question: Question;
  chosenIndex: number | null;
}

export function ExplanationCard({
  question,
  chosenIndex,
  onLayout,
}: ExplanationCardProps): ReactElement {
  const { colors } = useTheme();
  const isCorrect = chosenIndex === question.correctIndex;
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <Text variant="bodyStrong" color={isCorrect ? 'success' : 'error'}>
        {getVerdictText(question, chosenIndex)}
      </Text>
      <Text>{question.explanation}</Text>
      <View style={[styles.citation, { borderColor: colors.border }]}>
        <RuleCitation citation={question.ruleCitation} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  citation: { borderTopWidth: 1, paddingTop: SPACING.md, marginTop: SPACING.xs },
});
