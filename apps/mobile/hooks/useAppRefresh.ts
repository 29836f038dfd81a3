import { useEffect } from 'react';
import { useServices, useStores } from '@/contexts/AppContext';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useStoreState } from './useStoreState';

/** Keeps the time, the mock timer and the entitlement current while the app is open. */
export function useAppRefresh(): void {
  const { lifecycle, network } = useServices();
  const { time, mock, entitlement, storage } = useStores();
  const hasMockSession = useStoreState('mock', (state) => state.session !== null);

  useEffect(() => {
    const intervalId = setInterval(time.getState().refresh, MINUTE_MS);
    return () => clearInterval(intervalId);
  }, [time]);

  useEffect(() => {
    if (!hasMockSession) return;
    const intervalId = setInterval(mock.getState().updateTimer, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [mock, hasMockSession]);

  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        time.getState().refresh();
        mock.getState().updateTimer();
        void storage.flush();
        if (isForeground) void entitlement.getState().refresh();
      }),
    [lifecycle, time, mock, entitlement, storage],
  );

  useEffect(() => {
    void entitlement.getState().refresh();
    return network.subscribe((isOnline) => {
      if (isOnline) void entitlement.getState().refresh();
    });
  }, [network, entitlement]);
}
