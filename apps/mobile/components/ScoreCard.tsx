import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FIXED_AREA_FONT_SCALE, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Confetti } from './Confetti';
import { Card } from './ui/Card';
import { ProgressRing } from './ui/ProgressRing';
import { Text } from './ui/Text';

interface ScoreCardProps {
  score: number;
  total: number;
  isCelebrated: boolean;
  /** A badge or heading under the ring. */
  verdict: ReactNode;
  message: string;
}

export function ScoreCard({
  score,
  total,
  isCelebrated,
  verdict,
  message,
}: ScoreCardProps): ReactElement {
  const scoreLabel = `${score} out of ${total}`;
  useAnnouncement(`${scoreLabel}. ${message}`);
  return (
    <Card style={styles.card}>
      {isCelebrated && <Confetti />}
      <ProgressRing
        label={scoreLabel}
        fraction={score / total}
        size={150}
        color={isCelebrated ? 'success' : 'warningFill'}
      >
        <Text variant="display">{score}</Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
          {`out of ${total}`}
        </Text>
      </ProgressRing>
      {verdict}
      <Text variant="caption" color="textSecondary" isCentered>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.gutter },
});
