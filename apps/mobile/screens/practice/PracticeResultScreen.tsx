import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import ListBulletIcon from 'react-native-heroicons/outline/ListBulletIcon';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import FireIcon from 'react-native-heroicons/solid/FireIcon';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';
import { FinishedAttemptLoader } from '@/components/FinishedAttemptLoader';
import { ScoreCard } from '@/components/ScoreCard';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StatTiles } from '@/components/ui/StatTiles';
import { Text } from '@/components/ui/Text';
import type { Attempt } from '@/domain/attempt';
import { formatCount } from '@/domain/format';
import { MOCK_PASS_FRACTION } from '@/domain/mockExam';
import { getAttemptXp } from '@/domain/xp';
import { useStartPractice } from '@/hooks/useStartPractice';
import { useStreakDays } from '@/hooks/useStreakDays';
import { useUnlockedQuestionIds } from '@/hooks/useUnlockedQuestionIds';
import type { ScreenProps } from '@/navigation/routes';

function getResultText(scoreFraction: number): { title: string; message: string } {
  if (scoreFraction === 1)
    return { title: 'Full marks', message: 'Every answer right. Keep it up.' };
  if (scoreFraction >= MOCK_PASS_FRACTION) {
    return { title: 'Good work', message: 'That’s the level you need in the test.' };
  }
  return { title: 'Keep going', message: 'You need 9 in 10 to pass. Go over the ones you missed.' };
}

interface PracticeResultViewProps {
  attempt: Attempt;
  sequenceNumber: number;
}

function PracticeResultView({ attempt, sequenceNumber }: PracticeResultViewProps): ReactElement {
  const navigation = useNavigation();
  const startPractice = useStartPractice();
  const streakDays = useStreakDays();
  const { title, topicId, score, total } = attempt;
  const wrongIds = attempt.answers
    .filter(({ correct }) => !correct)
    .map((answer) => answer.questionId);
  const retryIds = useUnlockedQuestionIds(wrongIds);
  const resultText = getResultText(score / total);

  function retryMistakes(): void {
    startPractice({ title, topicId, questionIds: retryIds }, 'replace');
  }

  return (
    <Screen
      header={<Header title={title} exit="close" />}
      footer={<Button title="Done" onPress={navigation.goBack} />}
    >
      <ScoreCard
        score={score}
        total={total}
        isCelebrated={score / total >= MOCK_PASS_FRACTION}
        verdict={
          <Text role="heading" variant="question">
            {resultText.title}
          </Text>
        }
        message={resultText.message}
      />
      <StatTiles
        stats={[
          {
            icon: BoltIcon,
            color: 'primary',
            value: `+${getAttemptXp(attempt)}`,
            title: 'XP earned',
          },
          { icon: FireIcon, color: 'warningFill', value: String(streakDays), title: 'Day streak' },
          { icon: XCircleIcon, color: 'error', value: String(wrongIds.length), title: 'To review' },
        ]}
      />
      {retryIds.length > 0 && (
        <ListRow
          icon={ArrowPathIcon}
          title="Try your mistakes again"
          subtitle={formatCount(retryIds.length, 'question')}
          onPress={retryMistakes}
        />
      )}
      <ListRow
        icon={ListBulletIcon}
        title="Review answers"
        subtitle="With explanations"
        onPress={() => navigation.navigate('ReviewAnswers', { sequenceNumber })}
      />
    </Screen>
  );
}

export function PracticeResultScreen({ route }: ScreenProps<'PracticeResult'>): ReactElement {
  const { sequenceNumber } = route.params;
  return (
    <FinishedAttemptLoader sequenceNumber={sequenceNumber}>
      {(attempt) => <PracticeResultView attempt={attempt} sequenceNumber={sequenceNumber} />}
    </FinishedAttemptLoader>
  );
}
