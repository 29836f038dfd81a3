import { screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { createDevice } from '../support/device';
import { backgroundApp, pressControl, renderApp } from '../support/renderApp';
import { startFreeMock } from '../support/storeActions';
import { expectPracticeSetup, openPremiumTopic, setDevSettings } from './accountActions';

async function renderOfflineSubscriber(durationMs) {
  const app = await renderApp({ plan: 'monthly' });
  await setDevSettings(app, { isOffline: true });
  await backgroundApp(app, durationMs);
  return app;
}

describe('a subscriber offline', () => {
  test('sees no notice just before day 5', async () => {
    await renderOfflineSubscriber(5 * DAY_MS - MINUTE_MS);
    expect(screen.queryByText(/^Go online/)).toBeNull();
  });

  test('sees a notice on day 5', async () => {
    await renderOfflineSubscriber(5 * DAY_MS);
    expect(screen.getByText('Go online within 2 days to keep Premium open.')).toBeOnTheScreen();
  });

  test('opens a premium topic just inside 7 days', async () => {
    await renderOfflineSubscriber(7 * DAY_MS - MINUTE_MS);
    await openPremiumTopic();
    expectPracticeSetup();
  });

  test('is offered a check and no plans just past 7 days', async () => {
    await renderOfflineSubscriber(7 * DAY_MS + MINUTE_MS);
    await openPremiumTopic();
    expect(screen.getByRole('button', { name: 'Check my plan' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('gets premium back on reconnection', async () => {
    const app = await renderOfflineSubscriber(8 * DAY_MS);
    await setDevSettings(app, { isOffline: false });
    await openPremiumTopic();
    expectPracticeSetup();
  });
});

test('asks a subscriber whose session has ended to sign in', async () => {
  const app = await renderApp({ plan: 'monthly' });
  await setDevSettings(app, { fakeEntitlement: null });
  await backgroundApp(app, 6 * DAY_MS);
  expect(screen.getByText('Sign in within 1 day to keep Premium open.')).toBeOnTheScreen();
});

describe('the ad banner', () => {
  const queryBanner = () => screen.queryByLabelText(/^Ad: /, { includeHiddenElements: true });

  test('opens the Paywall for a free user', async () => {
    await renderApp();
    await pressControl(/^Ad: /);
    expect(screen.getByRole('heading', { name: 'Revise every topic' })).toBeOnTheScreen();
  });

  test('is absent for a premium user', async () => {
    await renderApp({ plan: 'monthly' });
    expect(queryBanner()).toBeNull();
  });

  test('is absent while a mock is running', async () => {
    await renderApp({ prepare: ({ stores }) => startFreeMock(stores) });
    expect(queryBanner()).toBeNull();
  });

  test('is absent, with no error, when the provider fails', async () => {
    const ads = { loadBanner: () => Promise.reject(new Error('The ad network is unreachable')) };
    await renderApp({ device: createDevice({ ads }) });
    expect(queryBanner()).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
