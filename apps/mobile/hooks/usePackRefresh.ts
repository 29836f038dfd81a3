import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices, useStores } from '@/contexts/AppContext';
import { HOUR_MS } from '@/domain/time';

type RouteName = keyof ReactNavigation.RootParamList;

const REFRESH_INTERVAL_MS = HOUR_MS;

/** Screens whose content must not change while they are in the stack. */
const STUDY_ROUTE_NAMES: string[] = [
  'PracticeQuestion',
  'QuestionAnswer',
  'ReviewAnswers',
  'Flashcards',
  'Game',
  'Chapter',
] satisfies RouteName[];

/** Checks for new packs at launch, on return to the foreground, on reconnection and hourly. */
export function usePackRefresh(
  navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>,
): void {
  const { lifecycle, network } = useServices();
  const { packs } = useStores();

  useEffect(() => {
    const { setStudyScreenOpen } = packs.getState();
    setStudyScreenOpen(false);
    return navigationRef.addListener('state', ({ data }) => {
      const routes = data.state?.routes ?? [];
      setStudyScreenOpen(routes.some(({ name }) => STUDY_ROUTE_NAMES.includes(name)));
    });
  }, [navigationRef, packs]);

  useEffect(() => {
    const refresh = (): void => void packs.getState().refresh();
    refresh();
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    const removeLifecycleListener = lifecycle.subscribe((isForeground) => {
      if (isForeground) refresh();
    });
    const removeNetworkListener = network.subscribe((isOnline) => {
      if (isOnline) refresh();
    });
    return () => {
      clearInterval(intervalId);
      removeLifecycleListener();
      removeNetworkListener();
    };
  }, [lifecycle, network, packs]);
}
