import type { Question } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { ReadAloudButton } from '@/components/ReadAloudButton';
import { getOptionOrder } from '@/domain/attempt';
import { OPTION_LETTERS } from './QuestionCard';
import { useQuestionLanguage } from './useQuestionLanguage';

interface ReadQuestionButtonProps {
  /** In the language to speak. */
  question: Question;
  /** The seed given to `QuestionCard`, so that options are spoken in the order shown. */
  shuffleSeed: string;
}

export function ReadQuestionButton({
  question,
  shuffleSeed,
}: ReadQuestionButtonProps): ReactElement {
  const languageCode = useQuestionLanguage(question);
  const optionTexts = getOptionOrder(shuffleSeed, question).map(
    (optionIndex, displayIndex) =>
      `${OPTION_LETTERS.charAt(displayIndex)}: ${question.options[optionIndex]}`,
  );
  const parts = [question.stem, ...optionTexts].map((text) => ({ text, languageCode }));
  return <ReadAloudButton label="Read question aloud" parts={parts} />;
}
