import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { IOS_MIN_VALUE_LENGTH, type KeyValueStore } from '@/storage/KeyValueStore';

/** Pads short values on iOS. They are JSON, which ignores the trailing spaces. */
export const deviceKeyValueStore: KeyValueStore = {
  ...AsyncStorage,
  setItem: (key, value) =>
    AsyncStorage.setItem(key, Platform.OS === 'ios' ? value.padEnd(IOS_MIN_VALUE_LENGTH) : value),
};
