import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { IOS_MIN_VALUE_LENGTH, type KeyValueStore } from '@/storage/KeyValueStore';

/** Pads short values with spaces on iOS, and reads them back without the padding. */
export const deviceKeyValueStore: KeyValueStore = {
  ...AsyncStorage,
  getItem: async (key) => (await AsyncStorage.getItem(key))?.trimEnd() ?? null,
  setItem: (key, value) =>
    AsyncStorage.setItem(key, Platform.OS === 'ios' ? value.padEnd(IOS_MIN_VALUE_LENGTH) : value),
};
