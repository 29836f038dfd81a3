import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import CheckBadgeIcon from 'react-native-heroicons/outline/CheckBadgeIcon';
import { ResumePracticeRow } from '@/components/ResumePracticeRow';
import { TabHeader } from '@/components/TabHeader';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { formatPercent } from '@/domain/format';
import {
  getTopicProgress,
  WEAK_ACCURACY_LIMIT,
  WEAK_TOPIC_MIN_QUESTION_COUNT,
} from '@/domain/questionStats';
import { useFocusedStoreState } from '@/hooks/useFocusedStoreState';
import { useLibrary } from '@/hooks/useLibrary';
import { useProgress } from '@/hooks/useProgress';
import { TopicRow } from './TopicRow';

/** Enough to fill a screen. */
const INITIAL_TOPIC_COUNT = 7;

type TopicFilter = 'all' | 'weak';

export function TopicListScreen(): ReactElement {
  const navigation = useNavigation();
  const library = useLibrary();
  const { questionStats } = useProgress();
  const flagCount = useFocusedStoreState(
    'flags',
    (state) => state.questionIds.filter(library.hasQuestion).length,
  );
  const [filter, setFilter] = useState<TopicFilter>('all');

  const rows = library.topics.map((topic) => ({
    topic,
    progress: getTopicProgress(library.getTopicQuestions(topic.id), questionStats),
  }));
  const weakRows = rows.filter(({ progress }) => progress.isWeak);

  const listHeader = (
    <Column gap="sm">
      <ResumePracticeRow />
      <ChipGroup<TopicFilter>
        label="Show"
        choices={[
          { value: 'all', title: 'All topics' },
          { value: 'weak', title: `Weak areas · ${weakRows.length}` },
        ]}
        selectedValue={filter}
        onSelect={setFilter}
      >
        <Chip
          role="link"
          label={`Flagged · ${flagCount}`}
          onPress={() => navigation.navigate('FlaggedQuestions')}
        />
      </ChipGroup>
    </Column>
  );
  return (
    <ListScreen
      header={<TabHeader title="Practice" />}
      data={filter === 'weak' ? weakRows : rows}
      initialNumToRender={INITIAL_TOPIC_COUNT}
      keyExtractor={({ topic }) => topic.slug}
      renderItem={({ item }) => <TopicRow {...item} />}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={
        <EmptyState
          icon={CheckBadgeIcon}
          tone="success"
          title="No weak areas"
          message={`A topic shows here if you get under ${formatPercent(WEAK_ACCURACY_LIMIT)} right after ${WEAK_TOPIC_MIN_QUESTION_COUNT} questions.`}
          action={{ title: 'See all topics', onPress: () => setFilter('all') }}
        />
      }
    />
  );
}
