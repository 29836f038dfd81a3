import { Platform } from 'react-native';
import { createDevicePackServices, type PackServices } from '@/services/packs/packServices';
import { BrowserFileStore } from './browser/BrowserFileStore';
import type { DevSettingsStore } from './devSettings';
import { createFillableFileStore } from './fakes/fillableFileStore';

export function createDevPackServices(
  devSettings: DevSettingsStore,
  serverUrl: string,
): PackServices {
  const deviceServices = createDevicePackServices(serverUrl);
  const isFull = (): boolean => devSettings.getState().isStorageFull;
  return {
    ...deviceServices,
    files:
      Platform.OS === 'web'
        ? new BrowserFileStore(isFull)
        : createFillableFileStore(deviceServices.files, isFull),
    async fetchPath(path, init) {
      if (devSettings.getState().isOffline) throw new Error('Network request failed');
      return deviceServices.fetchPath(path, init);
    },
  };
}
