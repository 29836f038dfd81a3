import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import BookmarkIcon from 'react-native-heroicons/outline/BookmarkIcon';
import { EnglishToggle } from '@/components/EnglishToggle';
import { TabHeader } from '@/components/TabHeader';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { formatNumber } from '@/domain/format';
import { useFocusedStoreState } from '@/hooks/useFocusedStoreState';
import { useLibrary } from '@/hooks/useLibrary';
import { ReadingCard } from './ReadingCard';
import { TopicChapters } from './TopicChapters';

/** Enough to fill a screen. Each topic that is rendered loads its chapters' text. */
const INITIAL_TOPIC_COUNT = 2;

export function GuideScreen(): ReactElement {
  const navigation = useNavigation();
  const { topics } = useLibrary();
  const progress = useFocusedStoreState('guide', (state) => state.progress);
  const highlightCount = useFocusedStoreState('highlights', (state) => state.highlights.length);

  const listHeader = (
    <Column>
      <ReadingCard progress={progress} />
      <ListRow
        icon={BookmarkIcon}
        tone="accent"
        title="Highlights"
        subtitle={highlightCount > 0 ? `${formatNumber(highlightCount)} saved` : 'None saved yet'}
        onPress={() => navigation.navigate('Highlights')}
      />
    </Column>
  );
  return (
    <ListScreen
      header={<TabHeader title="Study guide" action={<EnglishToggle />} />}
      data={topics}
      keyExtractor={({ slug }) => slug}
      renderItem={({ item }) => (
        <TopicChapters topic={item} readChapterIds={progress.readChapterIds} />
      )}
      initialNumToRender={INITIAL_TOPIC_COUNT}
      maxToRenderPerBatch={1}
      ListHeaderComponent={listHeader}
    />
  );
}
