import { Platform } from 'react-native';
import type { FileStore } from '@/services/packs/FileStore';
import { createDevicePackServices, type PackServices } from '@/services/packs/packServices';
import { BrowserFileStore } from './browser/BrowserFileStore';
import type { DevSettingsStore } from './devSettings';

/** Wraps the device's `files` so that a download fails while `isFull` returns true. */
function createFillableFileStore(files: FileStore, isFull: () => boolean): FileStore {
  return {
    ...files,
    appendBytes(path, bytes) {
      if (isFull()) throw new Error('No space left on device');
      files.appendBytes(path, bytes);
    },
  };
}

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
