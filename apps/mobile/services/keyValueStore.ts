import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStore } from '@/storage/KeyValueStore';

/**
 * On iOS, AsyncStorage moves a value of up to 1,024 characters from its own file into the index. It
 * deletes the file first, so a kill during the move loses the value. Longer values never move.
 */
const MIN_VALUE_LENGTH = Platform.OS === 'ios' ? 1025 : 0;

/** Values are JSON, which ignores the trailing spaces. */
export const deviceKeyValueStore: KeyValueStore = {
  ...AsyncStorage,
  setItem: (key, value) => AsyncStorage.setItem(key, value.padEnd(MIN_VALUE_LENGTH)),
};
