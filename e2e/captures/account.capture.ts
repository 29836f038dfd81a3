import { test } from '@playwright/test';
import { openAccount, openPaywall } from '../support/account';
import { expectText, moveClock, openApp, openMenuItem, setDevSettings, tap } from '../support/app';
import { capture } from '../support/capture';

const DAY_MS = 86_400_000;
const BUY_LIFETIME = 'Continue · £14.99 once';

function setStoreState(page, storeName, state) {
  return page.evaluate(
    (change) => globalThis.devControls.stores[change.storeName].setState(change.state),
    { storeName, state },
  );
}

test('paywall steps', async ({ page }) => {
  await openApp(page);
  await openPaywall(page);
  await capture(page, 'paywall');
  await tap(page, /^Monthly/, 'radio');
  await capture(page, 'paywall-monthly');
  await tap(page, 'Continue · £3.99 a month');
  await capture(page, 'paywall-sign-in');
  await tap(page, 'Sign in or create account');
  await capture(page, 'paywall-signed-in');
  await setStoreState(page, 'entitlement', { confirmation: 'polling' });
  await capture(page, 'paywall-confirming');
  await setStoreState(page, 'entitlement', { confirmation: 'delayed' });
  await capture(page, 'paywall-delayed');
});

test('paywall outcomes', async ({ page }) => {
  await openApp(page, { plan: 'none' });
  await openPaywall(page);
  await tap(page, 'Restore');
  await capture(page, 'paywall-nothing-to-restore');
  for (const billingResult of ['cancelled', 'refused', 'expired']) {
    await tap(page, 'Go back');
    await setDevSettings(page, { billingResult });
    await tap(page, BUY_LIFETIME);
    await capture(page, `paywall-${billingResult}`);
  }
  await tap(page, 'Go back');
  await capture(page, 'paywall-after-expiry');
  await setDevSettings(page, { billingResult: 'slow' });
  await tap(page, BUY_LIFETIME);
  await page.getByText('No answer yet').waitFor({ timeout: 30_000 });
  await capture(page, 'paywall-timeout');
});

test('paywall without prices', async ({ page }) => {
  await openApp(page, { devSettings: { billingResult: 'unavailable' } });
  await openPaywall(page);
  await capture(page, 'paywall-unavailable');
  await setDevSettings(page, { isOffline: true });
  await tap(page, 'Try again');
  await capture(page, 'paywall-offline');
});

test('free account', async ({ page }) => {
  await openApp(page);
  await openAccount(page);
  await capture(page, 'account-signed-out');
  await tap(page, 'Sign in or create account');
  await capture(page, 'account-free');
});

test('subscriber', async ({ page }) => {
  await openApp(page, { plan: 'monthly' });
  await openMenuItem(page, 'Settings');
  await page.getByRole('button', { name: /^Restore purchases/ }).scrollIntoViewIfNeeded();
  await capture(page, 'account-settings-rows');
  await tap(page, /^Monthly Premium,/);
  await capture(page, 'account-renewing');
  await tap(page, /^Switch to lifetime/);
  await capture(page, 'paywall-subscriber');
  await tap(page, 'Close');
  await tap(page, /^Manage subscription/);
  await capture(page, 'account-cancelled');
  await tap(page, 'Sign out');
  await capture(page, 'account-sign-out');
  await tap(page, 'Not now');
  await tap(page, 'Delete account');
  await capture(page, 'account-delete');
  await setDevSettings(page, { isOffline: true });
  await tap(page, 'Yes, delete it');
  await capture(page, 'account-delete-offline');
});

test('subscriber whose check is due', async ({ page }) => {
  await openApp(page, { plan: 'monthly' });
  await setDevSettings(page, { isOffline: true });
  await moveClock(page, 5 * DAY_MS);
  await expectText(page, /within 2 days/);
  await capture(page, 'account-home-notice');
  await moveClock(page, 3 * DAY_MS);
  await openPaywall(page);
  await capture(page, 'paywall-check-due');
  await tap(page, 'Close');
  await setDevSettings(page, { fakeEntitlement: null });
  await openAccount(page);
  await capture(page, 'account-session-ended');
});
