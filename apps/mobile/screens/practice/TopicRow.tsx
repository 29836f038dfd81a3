import type { Topic } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { AccuracyBar } from '@/components/AccuracyBar';
import { getTopicIcon } from '@/components/topicIcons';
import { ListRow } from '@/components/ui/ListRow';
import { isUnlocked } from '@/domain/entitlement';
import { formatCount, formatPercent } from '@/domain/format';
import type { TopicProgress } from '@/domain/questionStats';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useOpenTopic } from '@/hooks/useOpenTopic';

interface TopicRowProps {
  topic: Topic;
  progress: TopicProgress;
}

export function TopicRow({ topic, progress }: TopicRowProps): ReactElement {
  const isPremium = useIsPremium();
  const openTopic = useOpenTopic();
  const { questionCount, accuracy } = progress;
  const accuracyText = accuracy === null ? '' : ` · ${formatPercent(accuracy)} correct`;
  return (
    <ListRow
      icon={getTopicIcon(topic.id)}
      title={topic.name}
      subtitle={formatCount(questionCount, 'question') + accuracyText}
      isLocked={!isUnlocked(topic, isPremium)}
      onPress={() => openTopic(topic)}
    >
      {accuracy !== null && <AccuracyBar accuracy={accuracy} />}
    </ListRow>
  );
}
