import { useState, type ReactElement } from 'react';
import BookmarkIcon from 'react-native-heroicons/outline/BookmarkIcon';
import { EnglishToggle } from '@/components/EnglishToggle';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import type { Highlight } from '@/domain/highlights';
import { useStoreState } from '@/hooks/useStoreState';
import type { ScreenProps } from '@/navigation/routes';
import { announceText } from '@/services/feedback';
import { HighlightCard, HighlightQuote } from './HighlightCard';

export function HighlightsScreen({ navigation }: ScreenProps<'Highlights'>): ReactElement {
  const highlights = useStoreState('highlights', (state) => state.highlights);
  const removeHighlight = useStoreState('highlights', (state) => state.remove);
  const [highlightToDelete, setHighlightToDelete] = useState<Highlight | null>(null);

  function closeSheet(): void {
    setHighlightToDelete(null);
  }

  function deleteHighlight({ id }: Highlight): void {
    removeHighlight(id);
    announceText('Highlight deleted');
    closeSheet();
  }

  return (
    <>
      <ListScreen
        header={<Header title="Highlights" actions={<EnglishToggle />} />}
        data={highlights}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <HighlightCard highlight={item} onDelete={() => setHighlightToDelete(item)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={BookmarkIcon}
            title="No highlights yet"
            message="Press and hold a sentence in any chapter to save it here. Hold and drag to pick just a few words."
            action={{ title: 'Go back', onPress: navigation.goBack }}
          />
        }
      />
      {highlightToDelete && (
        <Sheet
          title="Delete this highlight?"
          onClose={closeSheet}
          footer={
            <>
              <Button
                title="Delete"
                variant="danger"
                onPress={() => deleteHighlight(highlightToDelete)}
              />
              <Button title="Keep it" onPress={closeSheet} />
            </>
          }
        >
          <HighlightQuote text={highlightToDelete.text} />
        </Sheet>
      )}
    </>
  );
}
