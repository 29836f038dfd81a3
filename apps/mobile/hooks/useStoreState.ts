import { useStore, type StoreApi } from 'zustand';
import { useStores } from '@/contexts/AppContext';
import type { StoreStates } from '@/stores/createStores';

/** Re-renders when the result of `select` changes. `select` must not build a new object. */
export function useStoreState<Name extends keyof StoreStates, Selection>(
  name: Name,
  select: (state: StoreStates[Name]) => Selection,
): Selection {
  const stores: { [Key in keyof StoreStates]: StoreApi<StoreStates[Key]> } = useStores();
  return useStore(stores[name], select);
}
