import { screen } from '@testing-library/react-native';
import { describeHardwareBack, pressHardwareBack } from '../support/hardwareBack';
import { pressControl, renderApp } from '../support/renderApp';
import { BUY_LIFETIME, expectHeading, openPremiumTopic, setDevSettings } from './accountActions';
import { createReply, createServerDevice } from './fakeServer';

async function openPaywall(options) {
  const app = await renderApp(options);
  await openPremiumTopic();
  return app;
}

test('Manage subscription asks for a sign-in when the session has ended', async () => {
  const app = await openPaywall({ device: createServerDevice() });
  app.server.routes['POST /billing/management-links'] = () =>
    createReply({ error: 'unauthorized', message: 'From the fake server' }, 401);
  app.server.routes['POST /oauth/token'] = () => createReply({ error: 'invalid_grant' }, 400);

  await pressControl('Manage subscription');

  expect(screen.getByText('You’re not signed in. Sign in to carry on.')).toBeOnTheScreen();
});

describeHardwareBack(() => {
  test('returns from checkout to the plans', async () => {
    await openPaywall();
    await pressControl(BUY_LIFETIME);

    await pressHardwareBack();

    expectHeading('Revise every topic');
  });

  test('returns from a declined payment to the plans', async () => {
    const app = await openPaywall({ plan: 'none' });
    await setDevSettings(app, { billingResult: 'refused' });
    await pressControl(BUY_LIFETIME);

    await pressHardwareBack();

    expectHeading('Revise every topic');
  });

  test('closes the Paywall from the plans', async () => {
    await openPaywall();

    await pressHardwareBack();

    expect(screen.queryByRole('heading', { name: 'Premium' })).toBeNull();
  });
});
