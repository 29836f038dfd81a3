import type { Question } from '@hardhat-ready/content';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/constants/theme';
import { getOptionOrder } from '@/domain/attempt';
import type { QuickFireRound } from '@/domain/games/quickFire';
import { getItemAt } from '@/domain/collections';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { useTranslate } from '@/hooks/useTranslate';
import { GameBanner } from '../GameBanner';
import { AnswerTile, type AnswerVerdict } from './AnswerTile';

interface QuickFireQuestionProps extends Pick<QuickFireRound, 'shuffleSeed' | 'mistake'> {
  question: Question;
  points: number;
  onChoose(optionIndex: number): void;
}

/** Memoised, because its board renders on every timer tick. */
export const QuickFireQuestion = memo(function QuickFireQuestion({
  question,
  points,
  shuffleSeed,
  mistake,
  onChoose,
}: QuickFireQuestionProps): ReactElement {
  const translate = useTranslate();
  const isTallWindow = useIsTallWindow();
  const { stem, options, correctIndex } = translate(question);

  function getVerdict(optionIndex: number): AnswerVerdict {
    if (mistake && optionIndex === correctIndex) return 'correct';
    return optionIndex === mistake?.chosenIndex ? 'wrong' : null;
  }

  return (
    <Animated.View entering={FadeInRight.duration(MOTION_DURATION_MS)} style={styles.question}>
      <GameBanner gameId="quickFire" style={styles.banner}>
        <Badge tone="accent" icon={BoltIcon} text={`${points} points`} />
        <Text
          role="heading"
          variant={isTallWindow ? 'question' : 'bodyStrong'}
          color="onHero"
          maxFontSizeMultiplier={1.5}
          isCentered
        >
          {stem}
        </Text>
      </GameBanner>
      <Row role="group" aria-label="Answers" gap="sm" style={styles.options}>
        {getOptionOrder(shuffleSeed, question).map((optionIndex) => (
          <AnswerTile
            key={optionIndex}
            text={getItemAt(options, optionIndex)}
            verdict={getVerdict(optionIndex)}
            isDisabled={mistake !== null}
            onPress={() => onChoose(optionIndex)}
          />
        ))}
      </Row>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  question: { flexGrow: 1, gap: SPACING.md },
  options: { flexWrap: 'wrap', alignItems: 'stretch' },
  banner: { flexGrow: 1, padding: SPACING.md, borderRadius: RADIUS.lg },
});
