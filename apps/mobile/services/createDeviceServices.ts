import { bundledContent } from '@hardhat-ready/content/bundle';
import { Appearance, PixelRatio, Text } from 'react-native';
import { createDeviceAccountServices } from './account/accountServices';
import { premiumAdProvider } from './ads';
import { systemClock } from './clock';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { DeviceWebPage } from './DeviceWebPage';
import { deviceFileTransfer } from './fileTransfer';
import { deviceKeyValueStore } from './deviceKeyValueStore';
import { deviceLifecycle } from './lifecycle';
import { deviceNetworkMonitor } from './network';
import { createDevicePackServices } from './packs/packServices';
import { systemRandomSource } from './random';
import { createDeviceReminderScheduler } from './reminders';
import type { Services } from './Services';
import { deviceSpeechService } from './speech';

export function createDeviceServices(apiBaseUrl: string): Services {
  return {
    content: bundledContent,
    keyValueStore: deviceKeyValueStore,
    clock: systemClock,
    random: systemRandomSource,
    lifecycle: deviceLifecycle,
    network: deviceNetworkMonitor,
    ...createDeviceAccountServices(apiBaseUrl),
    packs: createDevicePackServices(apiBaseUrl),
    speech: deviceSpeechService,
    ads: premiumAdProvider,
    reminders: createDeviceReminderScheduler(),
    fileTransfer: deviceFileTransfer,
    MeasuredText: Text,
    WebPage: DeviceWebPage,
    DateTimePicker: DeviceDateTimePicker,
    getFontScale: () => PixelRatio.getFontScale(),
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  };
}
