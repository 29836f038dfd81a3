import { useRef, type ReactElement } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { EnglishToggle } from '@/components/EnglishToggle';
import { ExplanationCard, getVerdictText } from '@/components/question/ExplanationCard';
import { FlagButton } from '@/components/question/FlagButton';
import { QuestionCard } from '@/components/question/QuestionCard';
import { QuestionProgress } from '@/components/question/QuestionProgress';
import { QuestionTopicRow } from '@/components/question/QuestionTopicRow';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/contexts/AppContext';
import { useLibrary } from '@/hooks/useLibrary';
import { useLastPresentValue } from '@/hooks/useLastPresentValue';
import { useStoreState } from '@/hooks/useStoreState';
import { useTranslate } from '@/hooks/useTranslate';
import type { ScreenProps } from '@/navigation/routes';
import { announceText, playResultHaptic } from '@/services/feedback';

/** Keeps the last option in view above the explanation. */
const EXPLANATION_SCROLL_MARGIN = 80;

export function PracticeQuestionScreen({
  navigation,
}: ScreenProps<'PracticeQuestion'>): ReactElement | null {
  const { practice } = useStores();
  const session = useLastPresentValue(useStoreState('practice', (state) => state.session));
  const library = useLibrary();
  const translate = useTranslate();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const scrolledAnswerKeyRef = useRef<string | null>(null);

  const answer = session?.attempt.answers[session.questionIndex];
  if (!session || !answer) return null;
  const { attempt, questionIndex } = session;
  const question = translate(library.getQuestion(answer.questionId));
  const isRevealed = answer.chosenIndex !== null;
  const isLastQuestion = questionIndex === attempt.total - 1;

  function chooseOption(optionIndex: number): void {
    practice.getState().answer(question, optionIndex);
    playResultHaptic(optionIndex === question.correctIndex);
    announceText(getVerdictText(question, optionIndex));
  }

  function showResult(): void {
    const sequenceNumber = practice.getState().finish();
    if (sequenceNumber !== null) navigation.replace('PracticeResult', { sequenceNumber });
  }

  /** Scrolls once for each answer: a switch of language lays the explanation out again. */
  function scrollToExplanation({ nativeEvent }: LayoutChangeEvent): void {
    const answerKey = `${attempt.id}/${questionIndex}`;
    if (scrolledAnswerKeyRef.current === answerKey) return;
    scrolledAnswerKeyRef.current = answerKey;
    const y = nativeEvent.layout.y - EXPLANATION_SCROLL_MARGIN;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  const actions = (
    <>
      <EnglishToggle />
      <FlagButton questionId={question.id} />
    </>
  );
  return (
    <Screen
      scrollRef={scrollRef}
      contentKey={question.id}
      header={
        <Header exit="close" actions={actions}>
          <QuestionProgress questionIndex={questionIndex} questionCount={attempt.total} />
        </Header>
      }
      footer={
        <Button
          title={isLastQuestion ? 'See result' : 'Next'}
          isDisabled={!isRevealed}
          onPress={isLastQuestion ? showResult : practice.getState().showNextQuestion}
        />
      }
    >
      {/* The key remounts the row on an answer, which stops the question being read aloud. */}
      <QuestionTopicRow key={answer.chosenIndex} question={question} shuffleSeed={attempt.id} />
      <QuestionCard
        question={question}
        shuffleSeed={attempt.id}
        chosenIndex={answer.chosenIndex}
        isRevealed={isRevealed}
        isAnnounced
        onChoose={chooseOption}
      />
      {isRevealed && (
        <ExplanationCard
          question={question}
          chosenIndex={answer.chosenIndex}
          onLayout={scrollToExplanation}
        />
      )}
    </Screen>
  );
}
