import { useMemo, useState, type ReactElement } from 'react';
import CheckBadgeIcon from 'react-native-heroicons/outline/CheckBadgeIcon';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/Screen';
import { countBoxes, createDeck, type DeckId } from '@/domain/flashcards';
import { useFocusedStoreState } from '@/hooks/useFocusedStoreState';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useLibrary } from '@/hooks/useLibrary';
import { useProgress } from '@/hooks/useProgress';
import type { ScreenProps } from '@/navigation/routes';
import { DeckRow } from './DeckRow';

/** Enough to fill a screen. */
const INITIAL_DECK_COUNT = 6;

export function DecksScreen({ navigation }: ScreenProps<'Decks'>): ReactElement {
  const library = useLibrary();
  const isPremium = useIsPremium();
  const { questionStats } = useProgress();
  const marks = useFocusedStoreState('cards', (state) => state.marks);
  const [isLearningOnly, setIsLearningOnly] = useState(false);

  const rows = useMemo(() => {
    const deckIds: DeckId[] = ['all', 'wrong', ...library.topics.map(({ id }) => id)];
    return deckIds.map((deckId) => {
      const deck = createDeck(deckId, library, questionStats, isPremium);
      return { deckId, deck, counts: countBoxes(deck.unlockedIds, marks) };
    });
  }, [library, questionStats, isPremium, marks]);

  return (
    <ListScreen
      header={<Header title="Flashcards" />}
      data={isLearningOnly ? rows.filter(({ counts }) => counts.learning > 0) : rows}
      initialNumToRender={INITIAL_DECK_COUNT}
      keyExtractor={({ deckId }) => String(deckId)}
      renderItem={({ item }) => (
        <DeckRow
          {...item}
          onPress={() => navigation.navigate('Flashcards', { deckId: item.deckId, isLearningOnly })}
        />
      )}
      ListHeaderComponent={
        <ChipGroup
          label="Cards to study"
          choices={[
            { value: false, title: 'All cards' },
            { value: true, title: 'Learning only' },
          ]}
          selectedValue={isLearningOnly}
          onSelect={setIsLearningOnly}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon={CheckBadgeIcon}
          tone="success"
          title="Nothing to go over"
          message="Mark a card as Learning and it shows here for another go."
          action={{ title: 'See all decks', onPress: () => setIsLearningOnly(false) }}
        />
      }
    />
  );
}
