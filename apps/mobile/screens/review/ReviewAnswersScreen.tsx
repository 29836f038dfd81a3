import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import CheckBadgeIcon from 'react-native-heroicons/outline/CheckBadgeIcon';
import { EnglishToggle } from '@/components/EnglishToggle';
import { FinishedAttemptLoader } from '@/components/FinishedAttemptLoader';
import { FlagButton } from '@/components/question/FlagButton';
import { PreviousButton } from '@/components/question/PreviousButton';
import { QuestionProgress } from '@/components/question/QuestionProgress';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import type { Attempt } from '@/domain/attempt';
import { useLibrary } from '@/hooks/useLibrary';
import type { ScreenProps } from '@/navigation/routes';
import { ReviewedAnswer } from './ReviewedAnswer';

type ReviewFilter = 'all' | 'wrong';

function AnswerReview({ attempt }: { attempt: Attempt }): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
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

  const isLastAnswer = answerIndex === answers.length - 1;
  const actions = (
    <>
      <EnglishToggle />
      <FlagButton questionId={answer.questionId} />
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
    <Screen header={header} footer={footer} contentKey={answer.questionId}>
      {filterChips}
      <ReviewedAnswer attemptId={attempt.id} answer={answer} />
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
