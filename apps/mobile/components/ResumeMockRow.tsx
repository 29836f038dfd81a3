import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ClockIcon from 'react-native-heroicons/solid/ClockIcon';
import { formatCount } from '@/domain/format';
import { getRemainingSeconds } from '@/domain/mockExam';
import { useFocusedStoreState } from '@/hooks/useFocusedStoreState';
import { ListRow } from './ui/ListRow';

export function ResumeMockRow(): ReactElement | null {
  const navigation = useNavigation();
  const subtitle = useFocusedStoreState('mock', ({ session }) => {
    if (!session) return null;
    const remainingMinutes = Math.ceil(getRemainingSeconds(session.timer) / 60);
    return `${session.attempt.title} · ${formatCount(remainingMinutes, 'minute')} left`;
  });
  if (!subtitle) return null;
  return (
    <ListRow
      icon={ClockIcon}
      tone="accent"
      title="Resume mock exam"
      subtitle={subtitle}
      onPress={() => navigation.navigate('MockRun')}
    />
  );
}
