import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';
import { getTopicIcon } from '@/components/topicIcons';
import type { IconComponent } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getDeckTitle, type BoxCounts, type Deck, type DeckId } from '@/domain/flashcards';
import { formatCount, formatNumber } from '@/domain/format';
import { useLibrary } from '@/hooks/useLibrary';

export const NO_WRONG_ANSWERS_TEXT = 'No wrong answers yet — try a practice set';

function getDeckIcon(deckId: DeckId): IconComponent {
  if (deckId === 'all') return RectangleStackIcon;
  if (deckId === 'wrong') return XCircleIcon;
  return getTopicIcon(deckId);
}

function getSizeText({ unlockedIds, lockedIds }: Deck): string {
  if (unlockedIds.length === 0) return NO_WRONG_ANSWERS_TEXT;
  const sizeText = formatCount(unlockedIds.length + lockedIds.length, 'card');
  return lockedIds.length > 0 ? `${sizeText} · ${unlockedIds.length} free` : sizeText;
}

interface DeckRowProps {
  deckId: DeckId;
  deck: Deck;
  /** Of the unlocked cards. */
  counts: BoxCounts;
  onPress(): void;
}

export function DeckRow({ deckId, deck, counts, onPress }: DeckRowProps): ReactElement {
  const { colors } = useTheme();
  const library = useLibrary();
  const hasCards = deck.unlockedIds.length > 0;
  const unmarkedCount = deck.unlockedIds.length - counts.know - counts.learning;
  const knowText = `${formatNumber(counts.know)} known`;
  const learningText = `${formatNumber(counts.learning)} learning`;
  return (
    <ListRow
      icon={getDeckIcon(deckId)}
      tone={deckId === 'wrong' ? 'error' : 'primary'}
      title={getDeckTitle(deckId, library)}
      subtitle={getSizeText(deck)}
      status={hasCards ? `${knowText}, ${learningText}` : undefined}
      onPress={onPress}
    >
      {hasCards && (
        <Column gap="xs">
          <View style={[styles.bar, { backgroundColor: colors.border }]}>
            <View style={{ flex: counts.know, backgroundColor: colors.success }} />
            <View style={{ flex: counts.learning, backgroundColor: colors.warningFill }} />
            <View style={{ flex: unmarkedCount }} />
          </View>
          <Row style={styles.counts}>
            <Text variant="smallStrong" color={counts.know > 0 ? 'success' : 'textSecondary'}>
              {knowText}
            </Text>

            <Text variant="smallStrong" color={counts.learning > 0 ? 'warning' : 'textSecondary'}>
              {learningText}
            </Text>
          </Row>
        </Column>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  counts: { flexWrap: 'wrap', rowGap: 0 },
  bar: { flexDirection: 'row', height: 6, borderRadius: RADIUS.full, overflow: 'hidden' },
});
