import type { ReactElement } from 'react';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import { useStoreState } from '@/hooks/useStoreState';
import { IconButton } from './ui/IconButton';

interface TranslationButtonProps {
  isEnglishShown: boolean;
  onPress(): void;
}

/** Absent when the study language is English. */
export function TranslationButton({
  isEnglishShown,
  onPress,
}: TranslationButtonProps): ReactElement | null {
  const languageCode = useStoreState('settings', (state) => state.settings.languageCode);
  if (languageCode === ENGLISH_LANGUAGE_CODE) return null;
  return (
    <IconButton
      icon={LanguageIcon}
      label={isEnglishShown ? 'Show translation' : 'Show English'}
      isFilled={isEnglishShown}
      onPress={onPress}
    />
  );
}

/** Switches translated content to English and back, on every screen but a running mock. */
export function EnglishToggle(): ReactElement {
  const isEnglishShown = useStoreState('content', (state) => state.isEnglishShown);
  const toggleEnglish = useStoreState('content', (state) => state.toggleEnglish);
  return <TranslationButton isEnglishShown={isEnglishShown} onPress={toggleEnglish} />;
}
