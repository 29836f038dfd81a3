import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/Services';
import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import type { DevSettingsStore } from './devSettings';
import { createFakeAdProvider } from './fakes/fakeAdProvider';
import { FakeBillingService } from './fakes/FakeBillingService';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeNetworkMonitor } from './fakes/fakeNetworkMonitor';
import { createFillableStore } from './fakes/fillableStore';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the computer that serves the bundle. */
export function getDevServerUrl(devSettings: DevSettingsStore): string {
  const hostname =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return devSettings.getState().serverUrl ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

function createBrowserStandIns(): Partial<Services> {
  return { DateTimePicker: BrowserDateTimePicker };
}

export function createDevServices(devSettings: DevSettingsStore): Services {
  const deviceServices = createDeviceServices(getDevServerUrl(devSettings));
  const clock = createFakeClock(devSettings);
  return {
    ...deviceServices,
    ...(Platform.OS === 'web' ? createBrowserStandIns() : {}),
    clock,
    keyValueStore: createFillableStore(deviceServices.keyValueStore, devSettings),
    network: createFakeNetworkMonitor(devSettings),
    billing: new FakeBillingService(devSettings, clock),
    ads: createFakeAdProvider(devSettings),
    getFontScale: () => devSettings.getState().fontScale ?? deviceServices.getFontScale(),
  };
}
