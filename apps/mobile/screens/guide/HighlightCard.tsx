import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useStores } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { isUnlocked } from '@/domain/entitlement';
import type { Highlight } from '@/domain/highlights';
import { ENGLISH_LANGUAGE_CODE } from '@/domain/settings';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { useTranslate } from '@/hooks/useTranslate';

export function HighlightQuote({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  // The background of a nested Text follows its lines instead of filling its box.
  return (
    <Text>
      <Text color="onHighlight" style={{ backgroundColor: colors.highlight }}>
        {text}
      </Text>
    </Text>
  );
}

interface HighlightCardProps {
  highlight: Highlight;
  onDelete(): void;
}

export function HighlightCard({ highlight, onDelete }: HighlightCardProps): ReactElement {
  const { content, settings } = useStores();
  const library = useLibrary();
  const translate = useTranslate();
  const isPremium = useIsPremium();
  const openChapter = useOpenChapter();
  const hasChapter = library.chapterSummaries.some(({ id }) => id === highlight.chapterId);
  const chapter = hasChapter ? library.getChapter(highlight.chapterId) : null;
  const isLocked = chapter !== null && !isUnlocked(chapter, isPremium);
  const title = chapter ? translate(chapter).title : 'No longer in the guide';

  /** Switches between English and the translation if the highlight was saved in the other one. */
  function openHighlight(): void {
    if (!chapter) return;
    const studyLanguageCode = settings.getState().settings.languageCode;
    const isTranslationShown = translate(chapter) !== chapter;
    const { isEnglishShown, toggleEnglish } = content.getState();
    const shouldToggle =
      highlight.languageCode === ENGLISH_LANGUAGE_CODE
        ? isTranslationShown
        : highlight.languageCode === studyLanguageCode && isEnglishShown;
    if (shouldToggle && !isLocked) toggleEnglish();
    openChapter(chapter, highlight.id);
  }

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${highlight.text} ${chapter ? 'From ' : ''}${title}${isLocked ? ', Locked' : ''}`}
        disabled={!chapter}
        onPress={openHighlight}
        style={styles.content}
      >
        <HighlightQuote text={highlight.text} />
        <Column gap="none">
          <Row gap="xs">
            {isLocked && <Icon icon={LockClosedIcon} size={16} color="textSecondary" />}
            <Text variant="captionStrong" color={chapter ? 'primary' : 'textSecondary'}>
              {title}
            </Text>
          </Row>
          {chapter && (
            <Text variant="caption" color="textSecondary">
              {library.getTopic(chapter.topicId).name}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton
        icon={TrashIcon}
        label={`Delete highlight: ${highlight.text}`}
        color="textSecondary"
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  content: { flex: 1, gap: SPACING.md, padding: SPACING.lg, paddingRight: 0 },
  deleteButton: { margin: SPACING.xs },
});
