import type { AdProvider } from '@/services/ads';
import type { DevSettingsStore } from '../devSettings';

export function createFakeAdProvider(devSettings: DevSettingsStore): AdProvider {
  return {
    async loadBanner() {
      if (devSettings.getState().isOffline) throw new Error('The ad network is unreachable');
      return { text: 'Placeholder banner', actionLabel: 'See plans' };
    },
  };
}
