import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ArrowPathIcon from 'react-native-heroicons/solid/ArrowPathIcon';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import FireIcon from 'react-native-heroicons/solid/FireIcon';
import { ScoreCard } from '@/components/ScoreCard';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { StatTiles } from '@/components/ui/StatTiles';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/domain/format';
import { getCurrentStreakDays } from '@/domain/streak';
import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { UndoButton } from './UndoButton';
import type { CardRound } from './useCardRound';

interface RoundSummaryViewProps {
  title: string;
  round: CardRound;
  onRepeat(questionIds: string[]): void;
}

export function RoundSummaryView({ title, round, onRepeat }: RoundSummaryViewProps): ReactElement {
  const navigation = useNavigation();
  const streakDays = getCurrentStreakDays(useProgress().streak, useToday());
  const learningIds = round.markedCards
    .filter(({ box }) => box === 'learning')
    .map(({ questionId }) => questionId);
  const knowCount = round.markedCards.length - learningIds.length;
  const isAllKnown = learningIds.length === 0;

  const footer = isAllKnown ? (
    <Button title="Done" onPress={navigation.goBack} />
  ) : (
    <>
      <Button
        title={`Go over ${formatCount(learningIds.length, 'learning card')}`}
        onPress={() => onRepeat(learningIds)}
      />
      <Button title="Done" variant="link" size="small" onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen
      header={<Header title={title} actions={<UndoButton round={round} />} />}
      footer={footer}
    >
      <ScoreCard
        score={knowCount}
        total={round.markedCards.length}
        isCelebrated={isAllKnown}
        verdict={
          <Text role="heading" variant="question" isCentered>
            {isAllKnown ? 'You know them all' : 'Round finished'}
          </Text>
        }
        message={
          isAllKnown
            ? 'Come back in a day or two to check they’ve stuck.'
            : 'Go over the ones you’re learning while they’re fresh.'
        }
      />
      <StatTiles
        stats={[
          {
            icon: CheckCircleIcon,
            color: 'success',
            value: formatNumber(knowCount),
            title: 'Know',
          },
          {
            icon: ArrowPathIcon,
            color: 'warning',
            value: formatNumber(learningIds.length),
            title: 'Learning',
          },
          { icon: FireIcon, color: 'warningFill', value: String(streakDays), title: 'Day streak' },
        ]}
      />
    </Screen>
  );
}
