import { screen } from '@testing-library/react-native';
import { openMenuItem, pressControl, renderApp } from '../support/renderApp';
import { completeFreeMock } from '../support/storeActions';
import { expectHeading, openAccount, setDevSettings } from './accountActions';

test.each([
  [undefined, 'Free plan · Not signed in'],
  ['monthly', 'Premium · Signed in'],
])('the menu summarises the plan %s', async (plan, expectedSummary) => {
  await renderApp({ plan });

  await pressControl('Menu');

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

test('Settings shows the plan and its renewal date', async () => {
  await renderApp({ plan: 'monthly' });

  await openMenuItem('Settings');

  expect(
    screen.getByRole('button', { name: 'Monthly Premium, Renews on 9 February 2027' }),
  ).toBeOnTheScreen();
});

test('shows the end date after a cancellation', async () => {
  await renderApp({ plan: 'monthly' });
  await openAccount();

  await pressControl(/^Manage subscription/);

  expect(screen.getByText('Ends on 9 February 2027')).toBeOnTheScreen();
});

test('signing out removes premium and keeps progress', async () => {
  const app = await renderApp({
    plan: 'lifetime',
    prepare: ({ stores }) => completeFreeMock(stores, 45),
  });
  await openAccount();

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expectHeading('Free plan');
  expect(app.stores.progress.getState().totalXp).toBe(100);
});

test('Restore purchases brings premium back after signing out', async () => {
  await renderApp({ plan: 'lifetime' });
  await openAccount();
  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  await pressControl(/^Restore purchases/);

  expectHeading('Lifetime Premium');
});

test('Restore purchases shows the offline message', async () => {
  const app = await renderApp();
  await openMenuItem('Settings');
  await setDevSettings(app, { isOffline: true });

  await pressControl(/^Restore purchases/);

  expect(screen.getByText("You're offline — try again when connected")).toBeOnTheScreen();
});

test('deleting the account removes premium', async () => {
  await renderApp({ plan: 'monthly' });
  await openAccount();

  await pressControl('Delete account');
  await pressControl('Yes, delete it');

  expectHeading('Free plan');
});
