import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLibrary } from '@/hooks/useLibrary';
import { getTopicIcon } from './topicIcons';
import { Badge } from './ui/Badge';

export function TopicBadge({ topicId }: { topicId: number }): ReactElement {
  const topic = useLibrary().getTopic(topicId);
  return <Badge text={topic.name} icon={getTopicIcon(topicId)} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', flexShrink: 1 },
});
