import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/domain/time';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createDevice } from '../support/device';
import { advanceTime, mountApp, pressControl, renderApp, restartApp } from '../support/renderApp';
import { chooseAnswer, startMock, startPractice } from '../support/screenActions';
import { earnThirtyXp, startFreeMock } from '../support/storeActions';

jest.mock('expo-notifications', () => ({ cancelAllScheduledNotificationsAsync: async () => {} }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

afterEach(() => jest.restoreAllMocks());

test('the app runs on the production services and stores to AsyncStorage', async () => {
  await mountApp({ services: createDeviceServices('https://api.example.test') });

  await pressControl('Start revising');

  expect(screen.getByLabelText('Total XP: 0')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('settings')).toContain('"hasCompletedOnboarding":true');
});

test('a kill during a mock keeps the answers', async () => {
  const app = await renderApp();
  await startMock();
  await chooseAnswer(app, 'mock', true);
  await pressControl('Next');
  await chooseAnswer(app, 'mock', false);

  await restartApp(app);
  await pressControl(/^Resume mock exam/);

  expect(screen.getByRole('button', { name: 'All questions, 2 done' })).toBeOnTheScreen();
});

test('a kill during a mock keeps the deadline', async () => {
  const app = await renderApp();
  await startMock();

  await restartApp(app, 10 * MINUTE_MS);
  await pressControl(/^Resume mock exam/);

  expect(screen.getByRole('timer', { name: '35:00 left' })).toBeOnTheScreen();
});

test('a mock that expired while the app was closed shows its result at launch', async () => {
  const app = await renderApp();
  await startMock();

  await restartApp(app, 50 * MINUTE_MS);

  expect(screen.getByText(/^Time ran out/)).toBeOnTheScreen();
});

test('a mock that expires on another screen shows its result', async () => {
  const app = await renderApp();
  await startMock();
  await pressControl('Close');
  await pressControl('Leave and come back');

  await act(async () => app.moveClock(45 * MINUTE_MS));

  expect(screen.getByText(/^Time ran out/)).toBeOnTheScreen();
});

test('a mock that expires closes the menu that is open', async () => {
  const app = await renderApp({ prepare: ({ stores }) => startFreeMock(stores) });
  await pressControl('Menu');

  await act(async () => app.moveClock(45 * MINUTE_MS));

  expect(screen.queryByText('Go Premium', { includeHiddenElements: true })).toBeNull();
});

test('no control is shown until the stores have loaded', async () => {
  const device = createDevice();
  jest.spyOn(device.storageBackend, 'getItem').mockReturnValue(new Promise(() => {}));

  await mountApp(device);

  expect(screen.queryByRole('button')).toBeNull();
});

test('feedback on an answer shows while its write is still pending', async () => {
  const app = await renderApp();
  await startPractice();
  jest.spyOn(app.storageBackend, 'setItem').mockReturnValue(new Promise(() => {}));

  const question = await chooseAnswer(app, 'practice', true);

  expect(screen.getByText(question.explanation)).toBeOnTheScreen();
});

test('a failed write is shown to the user', async () => {
  const app = await renderApp();
  await startPractice();
  app.devSettings.setState({ isStorageFull: true });

  await chooseAnswer(app, 'practice', true);

  expect(screen.getByRole('alert', { name: /progress isn’t saved/ })).toBeOnTheScreen();
});

test('Retry saves the answer that failed to write', async () => {
  const app = await renderApp();
  await startPractice();
  app.devSettings.setState({ isStorageFull: true });
  await chooseAnswer(app, 'practice', true);
  app.devSettings.setState({ isStorageFull: false });

  await pressControl('Retry');

  await restartApp(app);
  expect(screen.getByLabelText('Total XP: 10')).toBeOnTheScreen();
});

test('an unreadable value is reported at launch', async () => {
  const device = createDevice();
  device.storageBackend.values.set('progress1/flags', 'garbled');

  await mountApp(device);

  expect(screen.getByRole('alert', { name: /couldn’t be read/ })).toBeOnTheScreen();
});

test('Try again after a failed read opens the stored progress', async () => {
  const app = await renderApp({ prepare: earnThirtyXp });
  jest.spyOn(app.storageBackend, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
  await restartApp(app);

  await pressControl('Try again');
  await advanceTime();

  expect(screen.getByLabelText('Total XP: 30')).toBeOnTheScreen();
});

test('Try again after a render error returns to Home with the progress', async () => {
  const app = await renderApp({ prepare: earnThirtyXp });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(app.stores.content.getState().library, 'getQuestion').mockImplementation(() => {
    throw new Error('render failure');
  });
  await startPractice();

  await pressControl('Try again');

  expect(screen.getByLabelText('Total XP: 30')).toBeOnTheScreen();
});
