import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { deviceKeyValueStore } from '@/services/deviceKeyValueStore';

test('a short value is padded past 1,024 characters on iOS only', async () => {
  await deviceKeyValueStore.setItem('flags', '[1]');

  expect(await AsyncStorage.getItem('flags')).toHaveLength({ ios: 1025, android: 3 }[Platform.OS]);
});

test('a short value is read back without padding', async () => {
  await deviceKeyValueStore.setItem('flags', '[1]');

  expect(await deviceKeyValueStore.getItem('flags')).toBe('[1]');
});
