import { useState, type ReactElement } from 'react';
import ClipboardDocumentCheckIcon from 'react-native-heroicons/outline/ClipboardDocumentCheckIcon';
import type { AttemptSetup } from '@/domain/attempt';
import { isMockDue } from '@/domain/dailyPlan';
import { FRESH_MOCK_TITLE } from '@/domain/freshMock';
import { MOCK_DURATION_MINUTES } from '@/domain/mockExam';
import { useAssembleFreshMock } from '@/hooks/useAssembleFreshMock';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useProgress } from '@/hooks/useProgress';
import { useStoreState } from '@/hooks/useStoreState';
import { useStudyDay } from '@/hooks/useStudyDay';
import { StartMockSheet } from '@/screens/mock/StartMockSheet';
import { HeroRow } from './HeroRow';

/** Suggests a fresh mock. A free user is offered the free mock until it has been taken. */
export function DueMockRow(): ReactElement | null {
  const { mockExams } = useLibrary();
  const { recentMockResults, bestMockScores } = useProgress();
  const isPremium = useIsPremium();
  const isMockRunning = useStoreState('mock', (state) => state.session !== null);
  const day = useStudyDay();
  const assembleFreshMock = useAssembleFreshMock();
  const [setup, setSetup] = useState<AttemptSetup | null>(null);

  const freeExam = isPremium
    ? undefined
    : mockExams.find((exam) => exam.isFree && bestMockScores[exam.id] === undefined);
  const lastMockAt = recentMockResults.at(-1)?.finishedAt ?? null;
  if (isMockRunning || !(isPremium || freeExam) || !isMockDue(day, lastMockAt)) return null;

  function selectMock(): void {
    setSetup(freeExam ? { ...freeExam, mockExamId: freeExam.id } : assembleFreshMock());
  }

  return (
    <>
      <HeroRow
        icon={ClipboardDocumentCheckIcon}
        title="Time for a mock"
        subtitle={`${freeExam?.title ?? FRESH_MOCK_TITLE} · ${MOCK_DURATION_MINUTES} minutes`}
        onPress={selectMock}
      />
      {setup && <StartMockSheet setup={setup} onClose={() => setSetup(null)} />}
    </>
  );
}
