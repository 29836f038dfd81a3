import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { SETTINGS_KEY } from '@/storage/settingsKeys';
import type { Loadable, StoreContext } from './storeContext';

export interface SettingsState extends Loadable {
  settings: Settings;
  update(changes: Partial<Settings>): void;
}

export function createSettingsStore({ storage }: StoreContext): StoreApi<SettingsState> {
  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,
    async load() {
      set({ settings: (await storage.read(SETTINGS_KEY)) ?? DEFAULT_SETTINGS });
    },
    update(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      storage.write(SETTINGS_KEY, settings);
    },
  }));
}
