import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import { getTopicIcon } from '@/components/topicIcons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { SPACING } from '@/constants/theme';
import { isUnlocked } from '@/domain/entitlement';
import { formatPercent } from '@/domain/format';
import { getLowestTopics, type TopicAccuracy } from '@/domain/insights';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenTopic } from '@/hooks/useOpenTopic';
import { useProgress } from '@/hooks/useProgress';

/** The longest word of a topic name fits in this width. With less, the button wraps below. */
const MIN_DETAILS_WIDTH = 170;

function LowestTopicRow({ topic, accuracy, isWeak }: TopicAccuracy): ReactElement {
  const isCompact = useIsCompact();
  const isLocked = !isUnlocked(topic, useIsPremium());
  const openTopic = useOpenTopic();
  return (
    <Row gap="sm" style={styles.row}>
      <Row style={[styles.details, isCompact && styles.fullWidth]}>
        {!isCompact && (
          <IconTile icon={getTopicIcon(topic.id)} tone={isWeak ? 'warning' : 'primary'} size={40} />
        )}
        <TitleBlock
          title={topic.name}
          subtitle={`${formatPercent(accuracy)} ${isWeak ? '· Weak area' : 'correct'}`}
          isFlexible
        />
      </Row>
      <Button
        title="Practise"
        label={`Practise ${topic.name}${isLocked ? ', Locked' : ''}`}
        icon={isLocked ? LockClosedIcon : undefined}
        variant="secondary"
        size="small"
        onPress={() => openTopic(topic)}
        style={styles.button}
      />
    </Row>
  );
}

export function LowestTopicsCard(): ReactElement {
  const navigation = useNavigation();
  const lowestTopics = getLowestTopics(useLibrary(), useProgress().questionStats);
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        Work on these next
      </Text>
      {lowestTopics.map((row) => (
        <LowestTopicRow key={row.topic.id} {...row} />
      ))}
      {lowestTopics.length === 0 && (
        <>
          <Text variant="caption" color="textSecondary">
            Answer some questions and your three lowest topics show here.
          </Text>
          <Button
            title="Choose a topic"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  details: { flexGrow: 100, flexBasis: MIN_DETAILS_WIDTH },
  fullWidth: { flexBasis: '100%' },
  button: { flexGrow: 1, minWidth: 108, gap: SPACING.xs },
});
