import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@/domain/time';
import {
  BUY_LIFETIME,
  expectPracticeSetup,
  openPremiumTopic,
  setDevSettings,
} from '../account/accountActions';
import { backgroundApp, openTab, pressControl, renderApp, restartApp } from '../support/renderApp';

test('acceptance check 7: lifetime stays open after 30 days offline', async () => {
  const app = await renderApp();
  await openPremiumTopic();
  await pressControl(BUY_LIFETIME);
  await pressControl('Sign in or create account');
  await pressControl('Continue to payment');
  await setDevSettings(app, { isOffline: true });

  await restartApp(app, 30 * DAY_MS);

  await openPremiumTopic();
  expectPracticeSetup();
});

test('acceptance check 8: a check that finds expiresAt in the past relocks content', async () => {
  const app = await renderApp({ plan: 'monthly' });
  await openTab('Practice');
  expect(screen.queryByRole('button', { name: /Locked$/ })).toBeNull();
  const { fakeEntitlement } = app.devSettings.getState();
  await setDevSettings(app, {
    fakeEntitlement: { ...fakeEntitlement, status: 'expired', expiresAt: Date.now() - DAY_MS },
  });

  await backgroundApp(app, 1000);

  expect(
    screen.getByRole('button', { name: /^Hazardous Substances, .*Locked$/ }),
  ).toBeOnTheScreen();
});
