import type { NetworkMonitor } from '@/services/network';
import type { DevSettingsStore } from '../devSettings';

export function createFakeNetworkMonitor(devSettings: DevSettingsStore): NetworkMonitor {
  return {
    isOnline: async () => !devSettings.getState().isOffline,
    subscribe: (listener) =>
      devSettings.subscribe((state, previous) => {
        if (state.isOffline !== previous.isOffline) listener(!state.isOffline);
      }),
  };
}
