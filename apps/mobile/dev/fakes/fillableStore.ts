import type { KeyValueStore } from '@/storage/KeyValueStore';
import type { DevSettingsStore } from '../devSettings';

/** Wraps `store` so that `setItem` rejects while `isStorageFull` is set. */
export function createFillableStore(
  store: KeyValueStore,
  devSettings: DevSettingsStore,
): KeyValueStore {
  return {
    getItem: (key) => store.getItem(key),
    removeItem: (key) => store.removeItem(key),
    multiRemove: (keys) => store.multiRemove(keys),
    getAllKeys: () => store.getAllKeys(),
    async setItem(key, value) {
      if (devSettings.getState().isStorageFull) throw new Error('database or disk is full');
      await store.setItem(key, value);
    },
  };
}
