import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import type { StudyLanguage } from '@/domain/studyLanguages';
import { useStoreState } from '@/hooks/useStoreState';
import { useStudyLanguages } from '@/hooks/useStudyLanguages';
import { ListRow } from './ui/ListRow';

function getStatusText({ download, hasUpdate, isInstalled }: StudyLanguage): string {
  if (download?.status === 'downloading') return `Downloading ${download.percent}%`;
  if (download) return 'Download stopped';
  if (hasUpdate) return 'Update available';
  return isInstalled ? 'Downloaded' : 'Download to get every topic';
}

export function StudyLanguageRow(): ReactElement {
  const navigation = useNavigation();
  const languageCode = useStoreState('settings', (state) => state.settings.languageCode);
  const language = useStudyLanguages().find(({ code }) => code === languageCode);
  return (
    <ListRow
      icon={LanguageIcon}
      title="Study language"
      subtitle={language ? `${language.name} · ${getStatusText(language)}` : 'English'}
      onPress={() => navigation.navigate('StudyLanguage')}
    />
  );
}
