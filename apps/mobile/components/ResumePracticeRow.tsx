import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import PlayIcon from 'react-native-heroicons/solid/PlayIcon';
import { countAnswered } from '@/domain/attempt';
import { useFocusedStoreState } from '@/hooks/useFocusedStoreState';
import { ListRow } from './ui/ListRow';

export function ResumePracticeRow(): ReactElement | null {
  const navigation = useNavigation();
  const attempt = useFocusedStoreState('practice', (state) => state.session?.attempt);
  if (!attempt) return null;
  return (
    <ListRow
      icon={PlayIcon}
      tone="solid"
      title="Resume practice"
      subtitle={`${attempt.title} · ${countAnswered(attempt)} of ${attempt.total} done`}
      onPress={() => navigation.navigate('PracticeQuestion')}
    />
  );
}
