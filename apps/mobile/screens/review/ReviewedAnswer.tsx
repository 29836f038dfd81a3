import type { ReactElement } from 'react';
import { ExplanationCard } from '@/components/question/ExplanationCard';
import { LockedAnswer } from '@/components/question/LockedAnswer';
import { QuestionCard } from '@/components/question/QuestionCard';
import { QuestionTopicRow } from '@/components/question/QuestionTopicRow';
import { Notice } from '@/components/ui/Notice';
import type { Answer } from '@/domain/attempt';
import { isUnlocked } from '@/domain/entitlement';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useTranslate } from '@/hooks/useTranslate';

interface ReviewedAnswerProps {
  attemptId: string;
  answer: Answer;
}

export function ReviewedAnswer({
  attemptId,
  answer: { questionId, chosenIndex, correct },
}: ReviewedAnswerProps): ReactElement {
  const library = useLibrary();
  const isPremium = useIsPremium();
  const translate = useTranslate();
  const question = translate(library.getQuestion(questionId));

  // An imported history can hold any question, so having answered one does not unlock it.
  const isInFreeMock = library.mockExams.some(
    (exam) => exam.isFree && exam.questionIds.includes(questionId),
  );
  if (!isInFreeMock && !isUnlocked(library.getTopic(question.topicId), isPremium)) {
    return <LockedAnswer topicId={question.topicId} />;
  }

  const hasCorrectOptionChanged = correct !== (chosenIndex === question.correctIndex);
  return (
    <>
      {hasCorrectOptionChanged && (
        <Notice text="We corrected this question after you answered it. Your score stays as it was." />
      )}
      {chosenIndex === null && <Notice text="You didn’t answer this one." />}
      <QuestionTopicRow question={question} shuffleSeed={attemptId} />
      <QuestionCard
        question={question}
        shuffleSeed={attemptId}
        chosenIndex={chosenIndex}
        isRevealed
        isAnnounced
      />
      <ExplanationCard question={question} chosenIndex={chosenIndex} />
    </>
  );
}
