import type { BundledContent } from '@hardhat-ready/content';
import type { ComponentType } from 'react';
import type { KeyValueStore } from '@/storage/KeyValueStore';
import type { AdProvider } from './ads';
import type { BillingService } from './billing/BillingService';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './DeviceDateTimePicker';
import type { AppLifecycle } from './lifecycle';
import type { NetworkMonitor } from './network';
import type { RandomSource } from './random';

/** Everything outside the app's own logic. An entry point creates these and passes them to `App`. */
export interface Services {
  content: BundledContent;
  keyValueStore: KeyValueStore;
  clock: Clock;
  random: RandomSource;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  billing: BillingService;
  ads: AdProvider;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  getFontScale(): number;
}
