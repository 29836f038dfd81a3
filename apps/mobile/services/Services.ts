import type { BundledContent } from '@hardhat-ready/content';
import type { ComponentType } from 'react';
import type { ColorSchemeName, TextProps } from 'react-native';
import type { KeyValueStore } from '@/storage/KeyValueStore';
import type { AccountServices } from './account/accountServices';
import type { AdProvider } from './ads';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './DeviceDateTimePicker';
import type { WebPageProps } from './DeviceWebPage';
import type { FileTransfer } from './fileTransfer';
import type { AppLifecycle } from './lifecycle';
import type { NetworkMonitor } from './network';
import type { PackServices } from './packs/packServices';
import type { RandomSource } from './random';
import type { ReminderScheduler } from './reminders';
import type { SpeechService } from './speech';

/** Everything outside the app's own logic. An entry point creates these and passes them to `App`. */
export interface Services extends AccountServices {
  content: BundledContent;
  keyValueStore: KeyValueStore;
  clock: Clock;
  random: RandomSource;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  packs: PackServices;
  speech: SpeechService;
  ads: AdProvider;
  reminders: ReminderScheduler;
  fileTransfer: FileTransfer;
  /** A `Text` that reports its lines through `onTextLayout`. */
  MeasuredText: ComponentType<TextProps>;
  WebPage: ComponentType<WebPageProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  getFontScale(): number;
  /** Themes what the platform draws: pickers, the keyboard and share sheets. */
  setColorScheme(scheme: ColorSchemeName): void;
}
