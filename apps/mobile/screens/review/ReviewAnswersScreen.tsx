import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import CheckBadgeIcon from 'react-native-heroicons/outline/CheckBadgeIcon';
import { EnglishToggle } from '@/components/EnglishToggle';
import { FinishedAttemptLoader } from '@/components/FinishedAttemptLoader';
import { ExplanationCard } from '@/components/question/ExplanationCard';
import { FlagButton } from '@/components/question/FlagButton';
import { PreviousButton } from '@/components/question/PreviousButton';
import { QuestionCard } from '@/components/question/QuestionCard';
import { QuestionProgress } from '@/components/question/QuestionProgress';
import { QuestionTopicRow } from '@/components/question/QuestionTopicRow';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import type { Attempt } from '@/domain/attempt';
import { useLibrary } from '@/hooks/useLibrary';
import { useTranslate } from '@/hooks/useTranslate';
import type { ScreenProps } from '@/navigation/routes';

type ReviewFilter = 'all' | 'wrong';

function AnswerReview({ attempt }: { attempt: Attempt }): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  const translate = useTranslate();
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const [answerIndex, setAnswerIndex] = useState(0);

  const allAnswers = attempt.answers.filter(({ questionId }) => library.hasQuestion(questionId));
  const wrongAnswers = allAnswers.filter(({ correct }) => !correct);
  const answers = filter === 'all' ? allAnswers : wrongAnswers;
  const answer = answers[answerIndex];

  function selectFilter(selectedFilter: ReviewFilter): void {
    setFilter(selectedFilter);
    setAnswerIndex(0);
  }

  const filterChips = (
    <ChipGroup<ReviewFilter>
      label="Show"
      choices={[
        { value: 'all', title: `All · ${allAnswers.length}` },
        { value: 'wrong', title: `Wrong only · ${wrongAnswers.length}` },
      ]}
      selectedValue={filter}
      onSelect={selectFilter}
    />
  );

  if (!answer) {
    return (
      <Screen header={<Header title="Review answers" />}>
        {filterChips}
        <EmptyState
          icon={CheckBadgeIcon}
          tone="success"
          title="No wrong answers"
          message="You got every question right."
          action={{ title: 'Review all answers', onPress: () => selectFilter('all') }}
        />
      </Screen>
    );
  }

  const question = translate(library.getQuestion(answer.questionId));
  const isLastAnswer = answerIndex === answers.length - 1;
  const actions = (
    <>
      <EnglishToggle />
      <FlagButton questionId={question.id} />
    </>
  );
  const header = (
    <Header actions={actions}>
      <QuestionProgress questionIndex={answerIndex} questionCount={answers.length} />
    </Header>
  );
  const footer = (
    <Row gap="sm">
      <PreviousButton
        isDisabled={answerIndex === 0}
        onPress={() => setAnswerIndex(answerIndex - 1)}
      />
      <Button
        title={isLastAnswer ? 'Done' : 'Next'}
        onPress={isLastAnswer ? navigation.goBack : () => setAnswerIndex(answerIndex + 1)}
        style={styles.nextButton}
      />
    </Row>
  );
  return (
    <Screen header={header} footer={footer} contentKey={question.id}>
      {filterChips}
      <QuestionTopicRow question={question} shuffleSeed={attempt.id} />
      <QuestionCard
        question={question}
        shuffleSeed={attempt.id}
        chosenIndex={answer.chosenIndex}
        isRevealed
      />
      <ExplanationCard question={question} chosenIndex={answer.chosenIndex} />
    </Screen>
  );
}

export function ReviewAnswersScreen({ route }: ScreenProps<'ReviewAnswers'>): ReactElement {
  return (
    <FinishedAttemptLoader sequenceNumber={route.params.sequenceNumber}>
      {(attempt) => <AnswerReview attempt={attempt} />}
    </FinishedAttemptLoader>
  );
}

const styles = StyleSheet.create({
  nextButton: { flex: 1 },
});
