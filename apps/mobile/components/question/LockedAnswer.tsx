import type { ReactElement } from 'react';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';

export function LockedAnswer({ topicId }: { topicId: number }): ReactElement {
  const topic = useLibrary().getTopic(topicId);
  const openPaywall = useOpenPaywall();
  return (
    <EmptyState
      icon={LockClosedIcon}
      title="This answer is locked"
      message={`${topic.name} is part of Premium.`}
      action={{ title: 'Unlock with Premium', onPress: () => openPaywall() }}
    />
  );
}
