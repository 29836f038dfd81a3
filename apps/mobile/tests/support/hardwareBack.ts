import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { advanceTime } from './renderApp';

let listeners = [];

/** Defines tests that run under the Android preset only, and can call `pressHardwareBack`. */
export function describeHardwareBack(defineTests) {
  const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;
  describeOnAndroid('the hardware back button', () => {
    beforeEach(() => {
      listeners = [];
      jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
        listeners.push(listener);
        return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
      });
    });
    afterEach(() => jest.restoreAllMocks());
    defineTests();
  });
}

/** As on Android, listeners run newest first until one returns true. */
export async function pressHardwareBack() {
  await act(async () => [...listeners].reverse().some((listener) => listener()));
  await advanceTime();
}
