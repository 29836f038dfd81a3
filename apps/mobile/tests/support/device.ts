import { bundledContent } from '@hardhat-ready/content/bundle';
import { Text } from 'react-native';
import { createDevControls } from '@/dev/devControls';
import { createDevSettingsStore } from '@/dev/devSettings';
import { createFakeAdProvider } from '@/dev/fakes/fakeAdProvider';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { FakeFileTransfer } from '@/dev/fakes/FakeFileTransfer';
import { createFakeNetworkMonitor } from '@/dev/fakes/fakeNetworkMonitor';
import { FakeReminderScheduler } from '@/dev/fakes/FakeReminderScheduler';
import { FakeSpeechService } from '@/dev/fakes/FakeSpeechService';
import { createFillableStore } from '@/dev/fakes/fillableStore';
import { MemoryKeyValueStore } from '@/dev/fakes/MemoryKeyValueStore';
import { createContentLibrary } from '@/domain/contentLibrary';
import { createSeededRandom } from '@/domain/random';
import { DeviceDateTimePicker } from '@/services/DeviceDateTimePicker';
import { createStores } from '@/stores/createStores';
import { createFakeAccountServices } from './fakeAccountServices';
import { createFakePackServices } from './fakePackServices';

export const library = createContentLibrary(bundledContent);

function createFakeLifecycle() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (isForeground) => listeners.forEach((listener) => listener(isForeground)),
  };
}

/** A phone: its storage and fakes outlive any one launch of the app. */
export function createDevice({
  storageBackend = new MemoryKeyValueStore(),
  ...serviceOverrides
} = {}) {
  const devSettings = createDevSettingsStore();
  devSettings.setState({ timeZone: 'Europe/London', billingBackend: 'fake' });
  const clock = createFakeClock(devSettings);
  let idCount = 0;
  const services = {
    content: bundledContent,
    keyValueStore: createFillableStore(storageBackend, devSettings),
    clock,
    random: { getNumber: createSeededRandom('test'), createId: () => `id-${++idCount}` },
    lifecycle: createFakeLifecycle(),
    network: createFakeNetworkMonitor(devSettings),
    ...createFakeAccountServices(devSettings, clock),
    packs: createFakePackServices(devSettings),
    speech: new FakeSpeechService(),
    ads: createFakeAdProvider(devSettings),
    reminders: new FakeReminderScheduler(),
    fileTransfer: new FakeFileTransfer(),
    MeasuredText: Text,
    WebPage: () => null,
    DateTimePicker: DeviceDateTimePicker,
    getFontScale: () => 1,
    setColorScheme: jest.fn(),
    ...serviceOverrides,
  };
  return { storageBackend, devSettings, services };
}

/** Launches the app's logic with no screens. */
export async function launchStores(device = createDevice()) {
  const stores = createStores(device.services);
  await stores.loadAll();
  return { ...device, ...createDevControls(device.devSettings, device.services, stores) };
}
