import type { MockExam } from '@hardhat-ready/content';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import ClipboardDocumentCheckIcon from 'react-native-heroicons/outline/ClipboardDocumentCheckIcon';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';
import { getPassText, PassBadge } from '@/components/PassBadge';
import { ResumeMockRow } from '@/components/ResumeMockRow';
import { TabHeader } from '@/components/TabHeader';
import { TestRulesCard } from '@/components/TestRulesCard';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import type { AttemptSetup } from '@/domain/attempt';
import { isUnlocked } from '@/domain/entitlement';
import { FRESH_MOCK_TITLE } from '@/domain/freshMock';
import { isPassingScore } from '@/domain/mockExam';
import { useAssembleFreshMock } from '@/hooks/useAssembleFreshMock';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useProgress } from '@/hooks/useProgress';
import { StartMockSheet } from './StartMockSheet';

/** Enough to fill the screen below the list's header. */
const INITIAL_EXAM_COUNT = 5;

type MockSelection = AttemptSetup & { isFree: boolean };

export function MockListScreen(): ReactElement {
  const { mockExams } = useLibrary();
  const { bestMockScores } = useProgress();
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  const assembleFreshMock = useAssembleFreshMock();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [selection, setSelection] = useState<MockSelection | null>(null);

  // A locked selection waits behind the Paywall, and is dropped if the user does not buy.
  useEffect(() => {
    if (!isPremium) return navigation.addListener('focus', () => setSelection(null));
  }, [navigation, isPremium]);

  function selectMock(mock: MockSelection): void {
    setSelection(mock);
    if (!isUnlocked(mock, isPremium)) openPaywall();
  }

  function renderExam({ item: exam }: { item: MockExam }): ReactElement {
    const bestScore = bestMockScores[exam.id];
    const isTaken = bestScore !== undefined;
    const isPassed = isTaken && isPassingScore(bestScore);
    const isLocked = !isUnlocked(exam, isPremium);
    return (
      <ListRow
        icon={ClipboardDocumentCheckIcon}
        title={exam.title}
        subtitle={isTaken ? `Best ${bestScore}/${exam.questionIds.length}` : 'Not taken yet'}
        status={isTaken ? getPassText(isPassed) : undefined}
        accessory={isTaken && <PassBadge isPassed={isPassed} />}
        isLocked={isLocked}
        onPress={() => selectMock({ ...exam, mockExamId: exam.id })}
      />
    );
  }

  return (
    <>
      <ListScreen
        header={<TabHeader title="Mock exams" />}
        data={mockExams}
        initialNumToRender={INITIAL_EXAM_COUNT}
        renderItem={renderExam}
        ListHeaderComponent={
          <Column>
            <ResumeMockRow />
            <TestRulesCard title="Timed like the real test" />
            <ListRow
              icon={SparklesIcon}
              tone="accent"
              title={FRESH_MOCK_TITLE}
              subtitle="Questions you’ve seen least"
              isLocked={!isPremium}
              onPress={() => selectMock({ ...assembleFreshMock(), isFree: false })}
            />
          </Column>
        }
      />
      {selection && isFocused && isUnlocked(selection, isPremium) && (
        <StartMockSheet setup={selection} onClose={() => setSelection(null)} />
      )}
    </>
  );
}
