import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useStores } from '@/contexts/AppContext';
import type { StoreStates } from '@/stores/createStores';

function ignoreChanges(): () => void {
  return () => {};
}

/** As `useStoreState`, but a covered screen does not re-render until it is focused again. */
export function useFocusedStoreState<Name extends keyof StoreStates, Selection>(
  name: Name,
  select: (state: StoreStates[Name]) => Selection,
): Selection {
  const stores: { [Key in keyof StoreStates]: StoreApi<StoreStates[Key]> } = useStores();
  const store = stores[name];
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
