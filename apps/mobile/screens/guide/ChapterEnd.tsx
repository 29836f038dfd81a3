import type { GuideChapter } from '@hardhat-ready/content';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import BookOpenIcon from 'react-native-heroicons/outline/BookOpenIcon';
import ScaleIcon from 'react-native-heroicons/outline/ScaleIcon';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { isUnlocked } from '@/domain/entitlement';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { useOpenTopic } from '@/hooks/useOpenTopic';
import { useTranslate } from '@/hooks/useTranslate';

function RulesCard({ citations }: { citations: readonly string[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[styles.rules, { backgroundColor: colors.background }]}>
      <Row gap="sm">
        <Icon icon={ScaleIcon} size={20} />
        <Text role="heading" variant="bodyStrong" color="primary">
          {citations.length === 1 ? 'The rule' : 'The rules'}
        </Text>
      </Row>
      {citations.map((citation) => (
        <Text key={citation} variant="caption">
          {citation}
        </Text>
      ))}
    </Card>
  );
}

export function ChapterEnd({ chapter }: { chapter: GuideChapter }): ReactElement {
  const navigation = useNavigation();
  const { markRead } = useStores().guide.getState();
  const library = useLibrary();
  const translate = useTranslate();
  const isPremium = useIsPremium();
  const openChapter = useOpenChapter();
  const openTopic = useOpenTopic();
  const topic = library.getTopic(chapter.topicId);
  const isTopicLocked = !isUnlocked(topic, isPremium);
  const chapters = library.getChapters(topic.id);
  const nextChapter = chapters[chapters.findIndex(({ id }) => id === chapter.id) + 1];

  // These mark the chapter read because a tall screen may show it whole, with no scroll event.
  function openNextChapter(target: GuideChapter): void {
    markRead(chapter.id);
    if (isUnlocked(target, isPremium)) {
      navigation.dispatch(StackActions.replace('Chapter', { chapterId: target.id }));
    } else {
      openChapter(target);
    }
  }

  function practiseTopic(): void {
    markRead(chapter.id);
    openTopic(topic);
  }

  return (
    <Column style={styles.end}>
      <RulesCard citations={chapter.ruleCitations} />
      {nextChapter && (
        <ListRow
          icon={BookOpenIcon}
          title="Next chapter"
          subtitle={translate(nextChapter).title}
          isLocked={!isUnlocked(nextChapter, isPremium)}
          onPress={() => openNextChapter(nextChapter)}
        />
      )}
      <Button
        title="Practise this topic"
        label={isTopicLocked ? 'Practise this topic, Locked' : undefined}
        icon={isTopicLocked ? LockClosedIcon : undefined}
        onPress={practiseTopic}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  end: { marginTop: SPACING.sm },
  rules: { gap: SPACING.sm },
});
