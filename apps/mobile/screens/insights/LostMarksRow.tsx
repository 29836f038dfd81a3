import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import { getTopicIcon } from '@/components/topicIcons';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { isUnlocked } from '@/domain/entitlement';
import { formatCount } from '@/domain/format';
import type { TopicRisk } from '@/domain/readiness';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenTopic } from '@/hooks/useOpenTopic';

export function LostMarksRow({ risk }: { risk: TopicRisk }): ReactElement {
  const topic = useLibrary().getTopic(risk.topicId);
  const isLocked = !isUnlocked(topic, useIsPremium());
  const isCompact = useIsCompact();
  const openTopic = useOpenTopic();
  const marksText = `About ${formatCount(Number(risk.lostMarks.toFixed(1)), 'mark')} to gain`;
  return (
    <Touchable
      label={`${topic.name}, ${marksText}${isLocked ? ', Locked' : ''}`}
      onPress={() => openTopic(topic)}
      style={styles.row}
    >
      {!isCompact && (
        <IconTile icon={getTopicIcon(topic.id)} tone={isLocked ? 'neutral' : 'primary'} size={40} />
      )}
      <TitleBlock title={topic.name} subtitle={marksText} isFlexible />
      <Icon icon={isLocked ? LockClosedIcon : ChevronRightIcon} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
});
