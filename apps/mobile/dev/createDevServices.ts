import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/Services';
import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserFileTransfer } from './browser/browserFileTransfer';
import { BrowserMeasuredText } from './browser/BrowserMeasuredText';
import { createBrowserSpeech } from './browser/browserSpeech';
import { BrowserWebPage } from './browser/BrowserWebPage';
import { createDevAccountServices } from './devAccountServices';
import { createDevPackServices } from './devPackServices';
import type { DevSettingsStore } from './devSettings';
import { createFakeAdProvider } from './fakes/fakeAdProvider';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeNetworkMonitor } from './fakes/fakeNetworkMonitor';
import { FakeReminderScheduler } from './fakes/FakeReminderScheduler';
import { createFillableStore } from './fakes/fillableStore';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the computer that serves the bundle. */
export function getDevServerUrl(devSettings: DevSettingsStore): string {
  const hostname =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return devSettings.getState().serverUrl ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

function createBrowserStandIns(deviceServices: Services): Partial<Services> {
  return {
    DateTimePicker: BrowserDateTimePicker,
    MeasuredText: BrowserMeasuredText,
    WebPage: BrowserWebPage,
    // react-native-web has no `Appearance.setColorScheme`.
    setColorScheme: () => {},
    fileTransfer: browserFileTransfer,
    reminders: new FakeReminderScheduler(),
    speech: createBrowserSpeech(deviceServices.speech),
  };
}

export function createDevServices(devSettings: DevSettingsStore): Services {
  const serverUrl = getDevServerUrl(devSettings);
  const deviceServices = createDeviceServices(serverUrl);
  const clock = createFakeClock(devSettings);
  return {
    ...deviceServices,
    ...(Platform.OS === 'web' ? createBrowserStandIns(deviceServices) : {}),
    clock,
    keyValueStore: createFillableStore(deviceServices.keyValueStore, devSettings),
    network: createFakeNetworkMonitor(devSettings),
    ...createDevAccountServices(devSettings, serverUrl, clock),
    packs: createDevPackServices(devSettings, serverUrl),
    ads: createFakeAdProvider(devSettings),
    getFontScale: () => devSettings.getState().fontScale ?? deviceServices.getFontScale(),
  };
}
