import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useStores } from '@/contexts/AppContext';
import { copyFlags, countAnswered, type Attempt } from '@/domain/attempt';
import { useStoreState } from '@/hooks/useStoreState';
import { QuestionGrid } from './QuestionGrid';

export type MockRunStep = 'navigator' | 'submit' | 'leave';

interface MockRunSheetProps {
  step: MockRunStep;
  attempt: Attempt;
  questionIndex: number;
  /** Null closes the sheet. */
  onChangeStep(step: MockRunStep | null): void;
}

export function MockRunSheet({
  step,
  attempt,
  questionIndex,
  onChangeStep,
}: MockRunSheetProps): ReactElement {
  const navigation = useNavigation();
  const { showQuestion, submit, abandon } = useStores().mock.getState();
  const flaggedIds = useStoreState('flags', (state) => state.questionIds);
  const { answers } = copyFlags(attempt, flaggedIds);
  const answeredCount = countAnswered(attempt);
  const unansweredCount = attempt.total - answeredCount;
  const flaggedCount = answers.filter((answer) => answer.flagged).length;

  function closeSheet(): void {
    onChangeStep(null);
  }

  function leaveExam(): void {
    closeSheet();
    navigation.goBack();
  }

  function abandonExam(): void {
    abandon();
    leaveExam();
  }

  function selectQuestion(index: number): void {
    showQuestion(index);
    closeSheet();
  }

  switch (step) {
    case 'navigator':
      return (
        <Sheet
          title="All questions"
          message={`${answeredCount}\u00A0answered · ${flaggedCount}\u00A0flagged · ${unansweredCount}\u00A0to\u00A0go`}
          onClose={closeSheet}
          footer={<Button title="Submit exam" onPress={() => onChangeStep('submit')} />}
        >
          <QuestionGrid answers={answers} currentIndex={questionIndex} onSelect={selectQuestion} />
        </Sheet>
      );
    case 'submit':
      return (
        <Sheet
          title="Submit your exam?"
          message={
            unansweredCount > 0
              ? `${unansweredCount} unanswered and ${flaggedCount} flagged. Unanswered questions count as wrong.`
              : `All ${attempt.total} answered, ${flaggedCount} flagged. You can’t change answers afterwards.`
          }
          onClose={closeSheet}
          footer={
            <>
              <Button
                title="Check my answers"
                variant="secondary"
                onPress={() => onChangeStep('navigator')}
              />
              <Button title="Submit now" onPress={submit} />
            </>
          }
        />
      );
    case 'leave':
      return (
        <Sheet
          title="Leave this exam?"
          message="Your answers are saved, but the clock keeps running. An abandoned exam doesn’t count."
          onClose={closeSheet}
          footer={
            <>
              <Button title="Abandon exam" variant="danger" onPress={abandonExam} />
              <Button title="Leave and come back" variant="secondary" onPress={leaveExam} />
              <Button title="Keep going" onPress={closeSheet} />
            </>
          }
        />
      );
  }
}
