import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useStores } from '@/contexts/AppContext';
import { countAnswered, type AttemptSetup } from '@/domain/attempt';
import { MOCK_DURATION_MINUTES } from '@/domain/mockExam';
import { useStoreState } from '@/hooks/useStoreState';

interface StartMockSheetProps {
  setup: AttemptSetup;
  onClose(): void;
}

/** Confirms a new mock. With one in progress, it asks whether to resume or abandon that one. */
export function StartMockSheet({ setup, onClose }: StartMockSheetProps): ReactElement {
  const navigation = useNavigation();
  const { mock } = useStores();
  const unfinishedAttempt = useStoreState('mock', (state) => state.session?.attempt);

  function openRun(): void {
    onClose();
    navigation.navigate('MockRun');
  }

  function startMock(): void {
    mock.getState().abandon();
    mock.getState().start(setup);
    openRun();
  }

  if (unfinishedAttempt) {
    const { title, total } = unfinishedAttempt;
    return (
      <Sheet
        title={`${title} isn’t finished`}
        message={`You have answered ${countAnswered(unfinishedAttempt)} of ${total}. If you abandon it, it won’t count.`}
        onClose={onClose}
        footer={
          <>
            <Button title="Abandon it and start new" variant="danger" onPress={startMock} />
            <Button title="Resume" onPress={openRun} />
          </>
        }
      />
    );
  }
  return (
    <Sheet
      title={setup.title}
      message={`You have ${MOCK_DURATION_MINUTES} minutes. The clock keeps running if you leave the app. You can change any answer until you submit.`}
      onClose={onClose}
      footer={
        <>
          <Button title="Not now" variant="secondary" onPress={onClose} />
          <Button title="Start exam" onPress={startMock} />
        </>
      }
    />
  );
}
