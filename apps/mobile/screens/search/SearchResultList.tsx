import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { useContentStyle } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/format';
import type { SearchResultKind } from '@/domain/searchDocuments';
import { announceText } from '@/services/feedback';
import { SearchResultRow } from './SearchResultRow';
import { SearchSuggestions } from './SearchSuggestions';
import { useSearchIndex } from './useSearchIndex';

type ResultFilter = 'all' | SearchResultKind;

const MIN_QUERY_LENGTH = 2;
const ROW_BATCH_SIZE = 6;
/** In screen heights. Every keystroke replaces the rows, so few are mounted beyond the screen. */
const RENDER_WINDOW_SIZE = 3;

const FILTER_TITLES: [ResultFilter, string][] = [
  ['all', 'All'],
  ['question', 'Questions'],
  ['chapter', 'Chapters'],
  ['sign', 'Signs'],
];

interface SearchResultListProps {
  query: string;
  onChangeQuery(query: string): void;
}

export const SearchResultList = memo(function SearchResultList({
  query,
  onChangeQuery,
}: SearchResultListProps): ReactElement {
  const contentStyle = useContentStyle(false);
  const index = useSearchIndex();
  const listRef = useRef<FlatList>(null);
  const [selectedFilter, setSelectedFilter] = useState<ResultFilter>('all');
  const hasQuery = query.length >= MIN_QUERY_LENGTH;
  const results = useMemo(
    () => (hasQuery && index ? index.search(query) : null),
    [hasQuery, index, query],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    if (results) announceText(formatCount(results.length, 'result'));
  }, [results]);

  const groups = FILTER_TITLES.map(([value, title]) => {
    const items = (results ?? []).filter(({ kind }) => value === 'all' || kind === value);
    return { value, title, items };
  }).filter(({ items }) => items.length > 0);
  const shownGroup = groups.find(({ value }) => value === selectedFilter) ?? groups[0];

  function renderPlaceholder(): ReactElement {
    if (!hasQuery) return <SearchSuggestions onSelect={onChangeQuery} />;
    if (!results) return <LoadingState message="Searching" />;
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="Nothing found"
        message="Try a different word, or a shorter one."
        action={{ title: 'Start again', variant: 'secondary', onPress: () => onChangeQuery('') }}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={shownGroup?.items}
      renderItem={({ item }) => <SearchResultRow {...item} />}
      initialNumToRender={ROW_BATCH_SIZE}
      maxToRenderPerBatch={ROW_BATCH_SIZE}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={contentStyle}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        shownGroup && (
          <Column gap="xs">
            <ChipGroup
              label="Show"
              choices={groups}
              selectedValue={shownGroup.value}
              onSelect={setSelectedFilter}
            />
            <Text variant="caption" color="textSecondary">
              {formatCount(shownGroup.items.length, 'result')}
            </Text>
          </Column>
        )
      }
      // The View stops the placeholder from growing, which would centre it behind the keyboard.
      ListEmptyComponent={<View>{renderPlaceholder()}</View>}
    />
  );
});
