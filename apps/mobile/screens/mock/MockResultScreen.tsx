import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import ClockIcon from 'react-native-heroicons/solid/ClockIcon';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';
import { FinishedAttemptLoader } from '@/components/FinishedAttemptLoader';
import { PassBadge } from '@/components/PassBadge';
import { ScoreCard } from '@/components/ScoreCard';
import { Button } from '@/components/ui/Button';
import { Deferred } from '@/components/ui/Deferred';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StatTiles } from '@/components/ui/StatTiles';
import type { Attempt } from '@/domain/attempt';
import { formatCount, formatDuration } from '@/domain/format';
import { MOCK_PASS_MARK } from '@/domain/mockExam';
import { getAttemptXp } from '@/domain/xp';
import type { ScreenProps } from '@/navigation/routes';
import { TopicBreakdown } from './TopicBreakdown';

function getResultMessage({ passed, score }: Attempt): string {
  if (passed) return `Well done. The pass mark is ${MOCK_PASS_MARK}.`;
  const missingMarks = formatCount(MOCK_PASS_MARK - score, 'more mark');
  return `You need ${missingMarks} to pass. Review your answers, then practise the topics at the top of the list.`;
}

interface MockResultViewProps {
  attempt: Attempt;
  sequenceNumber: number;
}

function MockResultView({ attempt, sequenceNumber }: MockResultViewProps): ReactElement {
  const navigation = useNavigation();
  const { title, score, total, durationSec } = attempt;
  const isPassed = attempt.passed === true;
  return (
    <Screen
      header={<Header title={title} exit="close" />}
      footer={
        <Button
          title="Review answers"
          onPress={() => navigation.navigate('ReviewAnswers', { sequenceNumber })}
        />
      }
    >
      {attempt.state === 'expired' && (
        <Notice
          tone="warning"
          icon={ClockIcon}
          text="Time ran out. Unanswered questions count as wrong."
        />
      )}
      <ScoreCard
        score={score}
        total={total}
        isCelebrated={isPassed}
        verdict={<PassBadge isPassed={isPassed} />}
        message={getResultMessage(attempt)}
      />
      <StatTiles
        stats={[
          {
            icon: ClockIcon,
            color: 'primary',
            value: formatDuration(durationSec),
            title: 'Time used',
          },
          {
            icon: BoltIcon,
            color: 'primary',
            value: `+${getAttemptXp(attempt)}`,
            title: 'XP earned',
          },
          { icon: XCircleIcon, color: 'error', value: String(total - score), title: 'To review' },
        ]}
      />
      <Deferred>
        <TopicBreakdown attempt={attempt} />
      </Deferred>
    </Screen>
  );
}

export function MockResultScreen({ route }: ScreenProps<'MockResult'>): ReactElement {
  const { sequenceNumber } = route.params;
  return (
    <FinishedAttemptLoader sequenceNumber={sequenceNumber}>
      {(attempt) => <MockResultView attempt={attempt} sequenceNumber={sequenceNumber} />}
    </FinishedAttemptLoader>
  );
}
