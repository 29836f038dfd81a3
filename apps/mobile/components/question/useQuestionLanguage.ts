import type { Question } from '@hardhat-ready/content';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import { useLibrary } from '@/hooks/useLibrary';
import { useStoreState } from '@/hooks/useStoreState';

/** Returns the language of the text in `question`: the study language, or English if untranslated. */
export function useQuestionLanguage(question: Question): string {
  const studyLanguageCode = useStoreState('settings', (state) => state.settings.languageCode);
  const isEnglish = useLibrary().getQuestion(question.id).stem === question.stem;
  return isEnglish ? ENGLISH_LANGUAGE_CODE : studyLanguageCode;
}
