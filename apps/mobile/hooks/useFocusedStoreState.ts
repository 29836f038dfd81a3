import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { useStores } from '@/contexts/AppContext';
import type { StoreStates } from '@/stores/createStores';

/**
 * As `useStoreState`, but a covered screen does not re-render until it is focused again. It listens
 * for focus, because `useIsFocused` would re-render the screen on every blur and focus.
 */
export function useFocusedStoreState<Name extends keyof StoreStates, Selection>(
  name: Name,
  select: (state: StoreStates[Name]) => Selection,
): Selection {
  const stores: { [Key in keyof StoreStates]: StoreApi<StoreStates[Key]> } = useStores();
  const store = stores[name];
  const navigation = useNavigation();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
