import type { Question } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { ContentPicture } from '@/components/ContentPicture';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getOptionOrder } from '@/domain/attempt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AnswerOption, type OptionState } from './AnswerOption';
import { useQuestionLanguage } from './useQuestionLanguage';

export const OPTION_LETTERS = 'ABCD';

/** A longer stem, such as a case study, is set smaller to keep its options in view. */
const LONG_STEM_LENGTH = 140;

interface QuestionCardProps {
  /** In the language to display. */
  question: Question;
  /** Fixes the order of the options. An attempt passes its id. */
  shuffleSeed: string;
  chosenIndex: number | null;
  /** Marks the right and wrong options, and disables them all. */
  isRevealed: boolean;
  /** Announces each new stem, because focus stays on the button that showed it. */
  isAnnounced?: boolean;
  onChoose?(optionIndex: number): void;
}

export function QuestionCard({
  question,
  shuffleSeed,
  chosenIndex,
  isRevealed,
  isAnnounced = false,
  onChoose,
}: QuestionCardProps): ReactElement {
  const languageCode = useQuestionLanguage(question);
  useAnnouncement(isAnnounced ? question.stem : null);

  function getOptionState(optionIndex: number): OptionState {
    if (isRevealed && optionIndex === question.correctIndex) return 'correct';
    if (optionIndex !== chosenIndex) return 'idle';
    return isRevealed ? 'wrong' : 'selected';
  }

  return (
    <Column>
      {question.imageRef && <ContentPicture imageRef={question.imageRef} />}
      <Text
        role="heading"
        accessibilityLanguage={languageCode}
        variant={question.stem.length > LONG_STEM_LENGTH ? 'heading' : 'question'}
      >
        {question.stem}
      </Text>
      <Column role="radiogroup" aria-label="Answers" gap="sm">
        {getOptionOrder(shuffleSeed, question).map((optionIndex, displayIndex) => (
          <AnswerOption
            key={optionIndex}
            letter={OPTION_LETTERS.charAt(displayIndex)}
            text={question.options[optionIndex] ?? ''}
            languageCode={languageCode}
            state={getOptionState(optionIndex)}
            isChosen={optionIndex === chosenIndex}
            isDisabled={isRevealed}
            onPress={() => onChoose?.(optionIndex)}
          />
        ))}
      </Column>
    </Column>
  );
}
