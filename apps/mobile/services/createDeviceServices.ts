import { bundledContent } from '@hardhat-ready/content/bundle';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { PixelRatio } from 'react-native';
import { premiumAdProvider } from './ads';
import { unavailableBillingService } from './billing/unavailableBillingService';
import { systemClock } from './clock';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceLifecycle } from './lifecycle';
import { deviceNetworkMonitor } from './network';
import { systemRandomSource } from './random';
import type { Services } from './Services';

export function createDeviceServices(apiBaseUrl: string): Services {
  return {
    content: bundledContent,
    keyValueStore: AsyncStorage,
    clock: systemClock,
    random: systemRandomSource,
    lifecycle: deviceLifecycle,
    network: deviceNetworkMonitor,
    billing: unavailableBillingService,
    ads: premiumAdProvider,
    DateTimePicker: DeviceDateTimePicker,
    getFontScale: () => PixelRatio.getFontScale(),
  };
}
