import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FIXED_AREA_FONT_SCALE } from '@/constants/theme';
import { formatNumber } from '@/domain/format';

interface QuestionProgressProps {
  questionIndex: number;
  questionCount: number;
}

/** A bar and "4 of 10", for a header. */
export function QuestionProgress({
  questionIndex,
  questionCount,
}: QuestionProgressProps): ReactElement {
  const positionText = `${formatNumber(questionIndex + 1)} of ${formatNumber(questionCount)}`;
  return (
    <Row gap="sm" isFlexible>
      <ProgressBar fraction={(questionIndex + 1) / questionCount} style={styles.bar} />
      <Text
        role="heading"
        aria-label={`Question ${positionText}`}
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
      >
        {positionText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});
