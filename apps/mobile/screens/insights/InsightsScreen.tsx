import type { ReactElement } from 'react';
import { TabHeader } from '@/components/TabHeader';
import { Button } from '@/components/ui/Button';
import { Deferred } from '@/components/ui/Deferred';
import { Notice } from '@/components/ui/Notice';
import { ListScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column } from '@/components/ui/Stack';
import { LowestTopicsCard } from './LowestTopicsCard';
import { MockStatsCard } from './MockStatsCard';
import { PastMockRow } from './PastMockRow';
import { ReadinessCard } from './ReadinessCard';
import { StreakCalendarCard } from './StreakCalendarCard';
import { usePastMocks } from './usePastMocks';

/** The rows start below the first screenful, so few are needed for the first frame. */
const INITIAL_ROW_COUNT = 3;

export function InsightsScreen(): ReactElement {
  const { results, status, loadOlderResults } = usePastMocks();
  const listHeader = (
    <Column>
      <ReadinessCard />
      <MockStatsCard />
      <Deferred>
        <LowestTopicsCard />
        <StreakCalendarCard />
      </Deferred>
      {results.length > 0 && <SectionTitle>Past mocks</SectionTitle>}
    </Column>
  );
  const listFooter = (
    <Column>
      {status === 'failed' && (
        <Notice tone="error" text="We couldn’t load your older mocks. Try again." />
      )}
      <Button
        title="Show older mocks"
        variant="secondary"
        isBusy={status === 'loading'}
        onPress={loadOlderResults}
      />
    </Column>
  );
  return (
    <ListScreen
      header={<TabHeader title="Insights" />}
      data={results}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyExtractor={({ sequenceNumber }) => String(sequenceNumber)}
      renderItem={({ item }) => <PastMockRow result={item} />}
      ListHeaderComponent={listHeader}
      ListFooterComponent={status === 'complete' ? null : listFooter}
    />
  );
}
