import type { Question } from '@hardhat-ready/content';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { AnswerOption, type OptionState } from '@/components/question/AnswerOption';
import { OPTION_LETTERS } from '@/components/question/QuestionCard';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/constants/theme';
import { getOptionOrder } from '@/domain/attempt';
import type { QuickFireRound } from '@/domain/games/quickFire';
import { getItemAt } from '@/domain/games/round';
import { useTranslate } from '@/hooks/useTranslate';
import { announceText } from '@/services/feedback';
import { GameBanner } from '../GameBanner';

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
  const { stem, options, correctIndex } = useTranslate()(question);
  useEffect(() => announceText(stem), [stem]);

  function getOptionState(optionIndex: number): OptionState {
    if (mistake && optionIndex === correctIndex) return 'correct';
    return optionIndex === mistake?.chosenIndex ? 'wrong' : 'idle';
  }

  return (
    <Animated.View entering={FadeInRight.duration(MOTION_DURATION_MS)} style={styles.question}>
      <GameBanner gameId="quickFire" style={styles.banner}>
        <Badge tone="accent" icon={BoltIcon} text={`${points} points`} />
        <Text role="heading" variant="question" color="onHero" isCentered>
          {stem}
        </Text>
      </GameBanner>
      <Column role="radiogroup" aria-label="Answers" gap="sm">
        {getOptionOrder(shuffleSeed, question).map((optionIndex, displayIndex) => (
          <AnswerOption
            key={optionIndex}
            letter={OPTION_LETTERS.charAt(displayIndex)}
            text={getItemAt(options, optionIndex)}
            state={getOptionState(optionIndex)}
            isChosen={optionIndex === mistake?.chosenIndex}
            isDisabled={mistake !== null}
            onPress={() => onChoose(optionIndex)}
          />
        ))}
      </Column>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  question: { flexGrow: 1, gap: SPACING.md },
  banner: { flexGrow: 1, padding: SPACING.md, borderRadius: RADIUS.lg },
});
