import { useEffect, useState } from 'react';
import { useStores } from '@/contexts/AppContext';
import type { Attempt } from '@/domain/attempt';

/** Returns the attempt in record `sequenceNumber`: undefined while loading, null if unreadable. */
export function useFinishedAttempt(sequenceNumber: number): Attempt | null | undefined {
  const { history } = useStores();
  const [loaded, setLoaded] = useState<{ sequenceNumber: number; attempt: Attempt | null } | null>(
    history.getState().latestAttempt,
  );
  const isLoaded = loaded?.sequenceNumber === sequenceNumber;

  useEffect(() => {
    if (isLoaded) return;
    void history
      .getState()
      .readAttempt(sequenceNumber)
      .catch(() => null)
      .then((attempt) => setLoaded({ sequenceNumber, attempt }));
  }, [history, isLoaded, sequenceNumber]);

  return isLoaded ? loaded.attempt : undefined;
}
