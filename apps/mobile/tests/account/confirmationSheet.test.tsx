import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { openAccount } from './accountActions';
import { createErrorReply, createServerDevice } from './fakeServer';

const REPLY_DELAY_MS = 5000;

/** Confirms a deletion that the server fails after `REPLY_DELAY_MS`. */
async function startSlowDeletion() {
  const device = createServerDevice();
  device.server.routes['DELETE /account'] = () =>
    new Promise((resolve) => {
      setTimeout(() => resolve(createErrorReply('internal_error', 500)), REPLY_DELAY_MS);
    });
  await renderApp({ device });
  await openAccount();
  await pressControl('Delete account');
  await pressControl('Yes, delete it');
}

test('disables Not now while the deletion is running', async () => {
  await startSlowDeletion();

  expect(screen.getByRole('button', { name: 'Not now' })).toBeDisabled();
});

test('stays open on a tap outside while the deletion is running', async () => {
  await startSlowDeletion();

  await pressControl('Dismiss');

  expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
});

test('closes on Not now after the deletion has failed', async () => {
  await startSlowDeletion();
  await advanceTime(REPLY_DELAY_MS);

  await pressControl('Not now');

  expect(screen.queryByText('Delete your account?')).toBeNull();
});
