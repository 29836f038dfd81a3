import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/domain/time';
import {
  advanceTime,
  backgroundApp,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import {
  BUY_LIFETIME,
  expectHeading,
  expectPracticeSetup,
  openAccount,
  openPremiumTopic,
  setDevSettings,
} from './accountActions';
import {
  createReply,
  createServerDevice,
  getCheckoutRedirect,
  createPendingPromise,
  LIFETIME,
} from './fakeServer';

const OFFLINE_TEXT = "You're offline — try again when connected";

async function openPaywall(options) {
  const app = await renderApp(options);
  await openPremiumTopic();
  return app;
}

async function buyOnServer(openPage) {
  const device = createServerDevice();
  device.browser.openPage.mockImplementation(openPage);
  const app = await openPaywall({ device });
  await pressControl(BUY_LIFETIME);
  return app;
}

test('states the price, the renewal and how to cancel', async () => {
  await openPaywall();

  await pressControl(/^Monthly, /, 'radio');

  expect(
    screen.getByText(
      'Renews at £3.99 a month until you cancel. Cancel any time in Settings, under Account.',
    ),
  ).toBeOnTheScreen();
});

test('asks a signed-out user to sign in before paying', async () => {
  await openPaywall();

  await pressControl(BUY_LIFETIME);

  expectHeading('Sign in to buy');
});

test('skips the payment when the account that signs in already has premium', async () => {
  await openPaywall({
    plan: 'yearly',
    prepare: ({ stores }) => stores.account.getState().signOut(),
  });
  await pressControl(BUY_LIFETIME);

  await pressControl('Sign in or create account');

  expectPracticeSetup();
});

test('asks for a sign-in when the session ends at checkout', async () => {
  const app = await openPaywall({ device: createServerDevice() });
  app.server.accessToken = 'revoked';
  app.server.routes['POST /oauth/token'] = () => createReply({ error: 'invalid_grant' }, 400);

  await pressControl(BUY_LIFETIME);

  expectHeading('Sign in to buy');
});

test('opens the locked topic after a purchase', async () => {
  await openPaywall({ plan: 'none' });

  await pressControl(BUY_LIFETIME);

  expectPracticeSetup();
});

test.each([
  ['cancelled', 'Payment cancelled'],
  ['refused', 'Payment declined'],
  ['expired', 'Your plan has ended'],
  ['slow', 'No reply yet'],
])('shows the outcome of a %s purchase', async (billingResult, expectedHeading) => {
  const app = await openPaywall({ plan: 'none' });
  await setDevSettings(app, { billingResult });

  await pressControl(BUY_LIFETIME);
  await advanceTime(15_000);

  expectHeading(expectedHeading);
});

test('Try again repeats a purchase that failed offline', async () => {
  const app = await openPaywall({ plan: 'none' });
  await setDevSettings(app, { isOffline: true });
  await pressControl(BUY_LIFETIME);
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  await setDevSettings(app, { isOffline: false });

  await pressControl('Try again');

  expectPracticeSetup();
});

test('loads the prices when the connection returns', async () => {
  const app = await openPaywall({
    prepare: ({ devSettings }) => devSettings.setState({ isOffline: true }),
  });
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();

  await setDevSettings(app, { isOffline: false });

  expect(screen.getByRole('button', { name: BUY_LIFETIME })).toBeOnTheScreen();
});

test('says that purchases are unavailable', async () => {
  await openPaywall({
    prepare: ({ devSettings }) => devSettings.setState({ billingResult: 'unavailable' }),
  });

  expect(screen.getByText(/^Purchases are unavailable/)).toBeOnTheScreen();
});

test('Restore signs in, then says that the account has no purchase', async () => {
  await openPaywall();

  await pressControl('Restore');

  expectHeading('Nothing to restore');
});

test('lets a subscriber switch to lifetime', async () => {
  await renderApp({ plan: 'monthly' });
  await openAccount();
  await pressControl(/^Switch to lifetime/);

  await pressControl('Switch · £14.99 once');

  expectHeading('Lifetime Premium');
});

test('shows Confirming payment until the event arrives', async () => {
  const app = await buyOnServer(async () => getCheckoutRedirect('paid'));
  expectHeading('Confirming payment');

  app.server.entitlement = LIFETIME;
  await advanceTime(2000);

  expectPracticeSetup();
});

test('offers Check again when no event arrives in a minute', async () => {
  await buyOnServer(async () => getCheckoutRedirect('paid'));

  await advanceTime(MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Check again' })).toBeOnTheScreen();
});

test('opens the locked topic when the foreground event precedes the browser result', async () => {
  let closeBrowser;
  const app = await buyOnServer(() => new Promise((resolve) => (closeBrowser = resolve)));
  app.server.entitlement = LIFETIME;

  await backgroundApp(app, MINUTE_MS);
  closeBrowser(getCheckoutRedirect('paid'));
  await advanceTime(1000);

  expectPracticeSetup();
});

test('a purchase paid just before a kill shows on the next launch', async () => {
  const app = await buyOnServer(createPendingPromise);
  app.server.entitlement = LIFETIME;

  await restartApp(app);

  await openPremiumTopic();
  expectPracticeSetup();
});
