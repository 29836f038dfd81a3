jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('react-native-webview', () => ({ WebView: () => null }));

beforeEach(() => {
  // A Sunday, at noon in London.
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
});
