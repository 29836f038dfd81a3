import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Squares2X2Icon from 'react-native-heroicons/outline/Squares2X2Icon';
import { TranslationButton } from '@/components/EnglishToggle';
import { FlagButton } from '@/components/question/FlagButton';
import { PreviousButton } from '@/components/question/PreviousButton';
import { QuestionCard } from '@/components/question/QuestionCard';
import { ReadQuestionButton } from '@/components/question/ReadQuestionButton';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { countAnswered } from '@/domain/attempt';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLastPresentValue } from '@/hooks/useLastPresentValue';
import { useLibrary } from '@/hooks/useLibrary';
import { useStoreState } from '@/hooks/useStoreState';
import { useStudyTranslate } from '@/hooks/useTranslate';
import { playTapHaptic, showToast } from '@/services/feedback';
import { MockCountdown } from './MockCountdown';
import { MockRunSheet, type MockRunStep } from './MockRunSheet';

export function MockRunScreen(): ReactElement | null {
  const navigation = useNavigation();
  const { answer: answerQuestion, showQuestion } = useStores().mock.getState();
  const runningAttempt = useStoreState('mock', (state) => state.session?.attempt);
  const attempt = useLastPresentValue(runningAttempt);
  const questionIndex =
    useLastPresentValue(useStoreState('mock', (state) => state.session?.questionIndex)) ?? 0;
  const library = useLibrary();
  const translate = useStudyTranslate();
  const isCompact = useIsCompact();
  const [sheetStep, setSheetStep] = useState<MockRunStep | null>(null);
  // As in the real test, the text starts in English and the voice is in the study language.
  const [isEnglishShown, setIsEnglishShown] = useState(true);

  // Every way back opens the sheet first. REPLACE is the move to the result.
  usePreventRemove(sheetStep !== 'leave', ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setSheetStep('leave');
  });

  const answer = attempt?.answers[questionIndex];
  if (!attempt || !answer) return null;
  const question = library.getQuestion(answer.questionId);
  const translatedQuestion = translate(question);
  const isLastQuestion = questionIndex === attempt.total - 1;
  const answeredCount = countAnswered(attempt);

  function chooseOption(optionIndex: number): void {
    playTapHaptic();
    answerQuestion(question, optionIndex);
  }

  function toggleTranslation(): void {
    if (isEnglishShown && translatedQuestion === question) {
      showToast('info', 'No translation for this question yet. Check Study language in Settings.');
    } else {
      setIsEnglishShown(!isEnglishShown);
    }
  }

  const actions = (
    <>
      <TranslationButton isEnglishShown={isEnglishShown} onPress={toggleTranslation} />
      <FlagButton questionId={question.id} />
    </>
  );
  const header = (
    <Header exit="close" actions={actions}>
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
        title={`${answeredCount} done`}
        label={`All questions, ${answeredCount} done`}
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
        <Row style={styles.progressRow}>
          <Text variant="captionStrong" color="textSecondary">
            {`Question ${questionIndex + 1} of ${attempt.total}`}
          </Text>
          {!isCompact && (
            <ProgressBar fraction={(questionIndex + 1) / attempt.total} style={styles.flexible} />
          )}
          <ReadQuestionButton question={translatedQuestion} shuffleSeed={attempt.id} />
        </Row>
        <QuestionCard
          question={isEnglishShown ? question : translatedQuestion}
          shuffleSeed={attempt.id}
          chosenIndex={answer.chosenIndex}
          isRevealed={false}
          isAnnounced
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
  progressRow: {
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.md,
  },
});
