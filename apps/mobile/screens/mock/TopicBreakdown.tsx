import type { Topic } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import { AccuracyBar } from '@/components/AccuracyBar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { Attempt } from '@/domain/attempt';
import { isUnlocked } from '@/domain/entitlement';
import { getTopicScores } from '@/domain/mockExam';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenTopic } from '@/hooks/useOpenTopic';

interface TopicScoreRowProps {
  topic: Topic;
  score: number;
  total: number;
}

function TopicScoreRow({ topic, score, total }: TopicScoreRowProps): ReactElement {
  const isLocked = !isUnlocked(topic, useIsPremium());
  const openTopic = useOpenTopic();
  return (
    <Touchable
      label={`${topic.name}: ${score} of ${total}${isLocked ? ', Locked' : ''}`}
      onPress={() => openTopic(topic)}
      style={styles.row}
    >
      <Column gap="xs" isFlexible>
        <Row>
          <Text variant="caption" maxFontSizeMultiplier={1.5} style={styles.name}>
            {topic.name}
          </Text>
          <Text variant="captionStrong" maxFontSizeMultiplier={1.5}>{`${score}/${total}`}</Text>
        </Row>
        <AccuracyBar accuracy={score / total} />
      </Column>
      <Icon icon={isLocked ? LockClosedIcon : ChevronRightIcon} size={20} color="textSecondary" />
    </Touchable>
  );
}

export function TopicBreakdown({ attempt }: { attempt: Attempt }): ReactElement {
  const library = useLibrary();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        By topic, weakest first
      </Text>
      {getTopicScores(attempt, library).map(({ topicId, score, total }) => (
        <TopicScoreRow
          key={topicId}
          topic={library.getTopic(topicId)}
          score={score}
          total={total}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
});
