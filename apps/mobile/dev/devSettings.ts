import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Entitlement } from '@/domain/entitlement';
import type { Services } from '@/services/Services';

const STORAGE_KEY = 'devSettings';

export type FakeBillingResult =
  'success' | 'cancelled' | 'expired' | 'refused' | 'slow' | 'unavailable';

/** Controls the stand-ins. The developer menu and tests both change it. */
export interface DevSettings {
  isOffline: boolean;
  isStorageFull: boolean;
  isMenuButtonHidden: boolean;
  clockOffsetMs: number;
  /** Overrides the device's time zone. */
  timeZone: string | null;
  /** Overrides the font scale that layouts adapt to. */
  fontScale: number | null;
  /** Overrides the dev server's address. It is read at launch. */
  serverUrl: string | null;
  billingBackend: 'server' | 'fake';
  billingResult: FakeBillingResult;
  /** What the fake billing service holds for the user. */
  fakeEntitlement: Entitlement | null;
}

export type DevSettingsStore = StoreApi<DevSettings>;

export interface DevEnvironment {
  devSettings: DevSettingsStore;
  services: Services;
}

export function createDevSettingsStore(): DevSettingsStore {
  return createStore<DevSettings>(() => ({
    isOffline: false,
    isStorageFull: false,
    isMenuButtonHidden: false,
    clockOffsetMs: 0,
    timeZone: null,
    fontScale: null,
    serverUrl: null,
    billingBackend: 'server',
    billingResult: 'success',
    fakeEntitlement: null,
  }));
}

export async function persistDevSettings(devSettings: DevSettingsStore): Promise<void> {
  devSettings.setState(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
  devSettings.subscribe((state) => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
}
