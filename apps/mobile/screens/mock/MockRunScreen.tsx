import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Squares2X2Icon from 'react-native-heroicons/outline/Squares2X2Icon';
import { EnglishToggle } from '@/components/EnglishToggle';
import { FlagButton } from '@/components/question/FlagButton';
import { PreviousButton } from '@/components/question/PreviousButton';
import { QuestionCard } from '@/components/question/QuestionCard';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/contexts/AppContext';
import { countAnswered } from '@/domain/attempt';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLastPresentValue } from '@/hooks/useLastPresentValue';
import { useLibrary } from '@/hooks/useLibrary';
import { useStoreState } from '@/hooks/useStoreState';
import { useTranslate } from '@/hooks/useTranslate';
import { playTapHaptic } from '@/services/feedback';
import { MockCountdown } from './MockCountdown';
import { MockRunSheet, type MockRunStep } from './MockRunSheet';

export function MockRunScreen(): ReactElement | null {
  const { answer: answerQuestion, showQuestion } = useStores().mock.getState();
  const runningAttempt = useStoreState('mock', (state) => state.session?.attempt);
  const attempt = useLastPresentValue(runningAttempt);
  const questionIndex =
    useLastPresentValue(useStoreState('mock', (state) => state.session?.questionIndex)) ?? 0;
  const library = useLibrary();
  const translate = useTranslate();
  const isCompact = useIsCompact();
  const [sheetStep, setSheetStep] = useState<MockRunStep | null>(null);

  const answer = attempt?.answers[questionIndex];
  if (!attempt || !answer) return null;
  const question = translate(library.getQuestion(answer.questionId));
  const isLastQuestion = questionIndex === attempt.total - 1;
  const answeredText = `${countAnswered(attempt)}/${attempt.total}`;

  function chooseOption(optionIndex: number): void {
    playTapHaptic();
    answerQuestion(question, optionIndex);
  }

  const actions = (
    <>
      <EnglishToggle />
      <FlagButton questionId={question.id} />
    </>
  );
  const header = (
    <Header exit="close" onExit={() => setSheetStep('leave')} actions={actions}>
      <MockCountdown />
    </Header>
  );
  const footer = (
    <Row gap="sm">
      <PreviousButton
        isDisabled={questionIndex === 0}
        onPress={() => showQuestion(questionIndex - 1)}
      />
      <Button
        title={answeredText}
        label={`All questions, ${answeredText} answered`}
        icon={isCompact ? undefined : Squares2X2Icon}
        variant="secondary"
        onPress={() => setSheetStep('navigator')}
      />
      <Button
        title={isLastQuestion ? 'Finish' : 'Next'}
        onPress={() => (isLastQuestion ? setSheetStep('submit') : showQuestion(questionIndex + 1))}
        style={styles.flexible}
      />
    </Row>
  );
  return (
    <>
      <Screen header={header} footer={footer} contentKey={question.id}>
        <Row>
          <Text variant="captionStrong" color="textSecondary">
            {`Question ${questionIndex + 1} of ${attempt.total}`}
          </Text>
          <ProgressBar fraction={(questionIndex + 1) / attempt.total} style={styles.flexible} />
        </Row>
        <QuestionCard
          question={question}
          shuffleSeed={attempt.id}
          chosenIndex={answer.chosenIndex}
          isRevealed={false}
          onChoose={chooseOption}
        />
      </Screen>
      {sheetStep && runningAttempt && (
        <MockRunSheet
          step={sheetStep}
          attempt={runningAttempt}
          questionIndex={questionIndex}
          onChangeStep={setSheetStep}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
