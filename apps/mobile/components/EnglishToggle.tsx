import type { ReactElement } from 'react';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import { useStoreState } from '@/hooks/useStoreState';
import { IconButton } from './ui/IconButton';

/** Switches translated content to English and back. Absent when the study language is English. */
export function EnglishToggle(): ReactElement | null {
  const languageCode = useStoreState('settings', (state) => state.settings.languageCode);
  const isEnglishShown = useStoreState('content', (state) => state.isEnglishShown);
  const toggleEnglish = useStoreState('content', (state) => state.toggleEnglish);
  if (languageCode === ENGLISH_LANGUAGE_CODE) return null;
  return (
    <IconButton
      icon={LanguageIcon}
      label={isEnglishShown ? 'Show translation' : 'Show English'}
      isFilled={isEnglishShown}
      onPress={toggleEnglish}
    />
  );
}
