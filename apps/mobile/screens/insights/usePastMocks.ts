import { useState } from 'react';
import { useStores } from '@/contexts/AppContext';
import { RECENT_MOCK_LIMIT, type MockResult } from '@/domain/history';
import { useProgress } from '@/hooks/useProgress';

type PagingStatus = 'idle' | 'loading' | 'failed' | 'complete';

interface Paging {
  /** The summary's results that `olderResults` follow. A new mock, reset or import replaces them. */
  recentResults: MockResult[];
  olderResults: MockResult[];
  status: PagingStatus;
}

interface PastMocks {
  /** Newest first. */
  results: MockResult[];
  status: PagingStatus;
  loadOlderResults(): Promise<void>;
}

export function usePastMocks(): PastMocks {
  const { history } = useStores();
  const { recentMockResults: recentResults, mockCount } = useProgress();
  const initialPaging: Paging = { recentResults, olderResults: [], status: 'idle' };
  const [lastPaging, setPaging] = useState(initialPaging);
  const paging = lastPaging.recentResults === recentResults ? lastPaging : initialPaging;
  const results = [...recentResults].reverse().concat(paging.olderResults);

  async function loadOlderResults(): Promise<void> {
    const oldestResult = results.at(-1);
    if (!oldestResult) return;
    setPaging({ ...paging, status: 'loading' });
    const page = await history
      .getState()
      .readMockResultsBefore(oldestResult.sequenceNumber)
      .catch(() => null);
    if (!page) return setPaging({ ...paging, status: 'failed' });
    // An unreadable record is skipped, so the last page can end short of mockCount.
    const status = page.length < RECENT_MOCK_LIMIT ? 'complete' : 'idle';
    setPaging({ recentResults, olderResults: [...paging.olderResults, ...page], status });
  }

  const status = results.length >= mockCount ? 'complete' : paging.status;
  return { results, status, loadOlderResults };
}
