import type { GuideChapter, Topic } from '@hardhat-ready/content';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import CheckIcon from 'react-native-heroicons/mini/CheckIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import { getTopicIcon } from '@/components/topicIcons';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_AREA_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { isUnlocked } from '@/domain/entitlement';
import { getReadingMinutes } from '@/domain/guide';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { useTranslate } from '@/hooks/useTranslate';

interface ChapterRowProps {
  chapter: GuideChapter;
  chapterNumber: number;
  isRead: boolean;
}

function ChapterRow({ chapter, chapterNumber, isRead }: ChapterRowProps): ReactElement {
  const { colors } = useTheme();
  const { title } = useTranslate()(chapter);
  const isLocked = !isUnlocked(chapter, useIsPremium());
  const isCompact = useIsCompact();
  const openChapter = useOpenChapter();
  const subtitle = `${getReadingMinutes(chapter)} min${isRead ? ' · Read' : ''}`;
  return (
    <Touchable
      label={`${title}, ${subtitle}${isLocked ? ', Locked' : ''}`}
      onPress={() => openChapter(chapter)}
      style={[styles.row, { borderColor: colors.border }]}
    >
      {!isCompact && (
        <View
          style={[styles.marker, { backgroundColor: colors[isRead ? 'success' : 'background'] }]}
        >
          {isRead ? (
            <Icon icon={CheckIcon} size={18} color="onPrimary" />
          ) : (
            <Text
              variant="captionStrong"
              color="textSecondary"
              maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
            >
              {chapterNumber}
            </Text>
          )}
        </View>
      )}
      <Column gap="none" isFlexible>
        <Text>{title}</Text>
        <Text variant="caption" color={isRead ? 'success' : 'textSecondary'}>
          {subtitle}
        </Text>
      </Column>
      <Icon icon={isLocked ? LockClosedIcon : ChevronRightIcon} size={20} color="textSecondary" />
    </Touchable>
  );
}

interface TopicChaptersProps {
  topic: Topic;
  readChapterIds: readonly string[];
}

export function TopicChapters({ topic, readChapterIds }: TopicChaptersProps): ReactElement {
  const chapters = useLibrary().getChapters(topic.id);
  const isCompact = useIsCompact();
  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        {!isCompact && <IconTile icon={getTopicIcon(topic.id)} size={40} />}
        <Text role="heading" variant="heading">
          {topic.name}
        </Text>
      </Row>
      {chapters.map((chapter, index) => (
        <ChapterRow
          key={chapter.id}
          chapter={chapter}
          chapterNumber={index + 1}
          isRead={readChapterIds.includes(chapter.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  heading: { padding: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
  },
  marker: {
    width: 28,
    height: 28,
    marginHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
