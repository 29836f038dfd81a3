import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ArrowPathIcon from 'react-native-heroicons/solid/ArrowPathIcon';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import FireIcon from 'react-native-heroicons/solid/FireIcon';
import { ContentPicture } from '@/components/ContentPicture';
import { EnglishToggle } from '@/components/EnglishToggle';
import { ScoreCard } from '@/components/ScoreCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column } from '@/components/ui/Stack';
import { StatTiles } from '@/components/ui/StatTiles';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/domain/format';
import { getAnswerText } from '@/domain/questionText';
import { useLibrary } from '@/hooks/useLibrary';
import { useStreakDays } from '@/hooks/useStreakDays';
import { useTranslate } from '@/hooks/useTranslate';
import { UndoButton } from './UndoButton';
import type { CardRound } from './useCardRound';

function LearningCard({ questionId }: { questionId: string }): ReactElement {
  const question = useTranslate()(useLibrary().getQuestion(questionId));
  return (
    <Card>
      {question.imageRef && <ContentPicture imageRef={question.imageRef} />}
      <Text>{question.stem}</Text>
      <Text variant="bodyStrong" color="success">
        {getAnswerText(question)}
      </Text>
    </Card>
  );
}

interface RoundSummaryViewProps {
  title: string;
  round: CardRound;
  onRepeat(questionIds: string[]): void;
}

export function RoundSummaryView({ title, round, onRepeat }: RoundSummaryViewProps): ReactElement {
  const navigation = useNavigation();
  const streakDays = useStreakDays();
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
  const listHeader = (
    <Column>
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
            ? 'Come back in a day or two to check you still know them.'
            : 'Go over the rest now.'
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
      {!isAllKnown && <SectionTitle>Still learning</SectionTitle>}
    </Column>
  );
  const actions = (
    <>
      <EnglishToggle />
      <UndoButton round={round} />
    </>
  );
  return (
    <ListScreen
      header={<Header title={title} actions={actions} />}
      footer={footer}
      data={learningIds}
      keyExtractor={(id) => id}
      renderItem={({ item }) => <LearningCard questionId={item} />}
      ListHeaderComponent={listHeader}
    />
  );
}
