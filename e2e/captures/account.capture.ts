import { test } from '@playwright/test';
import { openAccount, openPaywall } from '../support/account';
import {
  expectText,
  moveClock,
  openApp,
  openMenuItem,
  setDevSettings,
  setStoreState,
  tapControl,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { DAY_MS } from '../support/time';

const BUY_LIFETIME = 'Continue · £14.99 once';

test('paywall steps', async ({ page }) => {
  await openApp(page);
  await openPaywall(page);
  await captureScreen(page, 'paywall');
  await tapControl(page, /^Monthly/, 'radio');
  await captureScreen(page, 'paywall-monthly');
  await tapControl(page, 'Continue · £3.99 a month');
  await captureScreen(page, 'paywall-sign-in');
  await tapControl(page, 'Sign in or create account');
  await captureScreen(page, 'paywall-signed-in');
  await setStoreState(page, 'entitlement', { confirmation: 'polling' });
  await captureScreen(page, 'paywall-confirming');
  await setStoreState(page, 'entitlement', { confirmation: 'delayed' });
  await captureScreen(page, 'paywall-delayed');
});

test('paywall outcomes', async ({ page }) => {
  await openApp(page, { plan: 'none' });
  await openPaywall(page);
  await tapControl(page, 'Restore');
  await captureScreen(page, 'paywall-nothing-to-restore');
  for (const billingResult of ['cancelled', 'refused', 'expired']) {
    await tapControl(page, 'Go back');
    await setDevSettings(page, { billingResult });
    await tapControl(page, BUY_LIFETIME);
    await captureScreen(page, `paywall-${billingResult}`);
  }
  await tapControl(page, 'Go back');
  await captureScreen(page, 'paywall-after-expiry');
  await setDevSettings(page, { billingResult: 'slow' });
  await tapControl(page, BUY_LIFETIME);
  await page.getByText('No reply yet').waitFor({ timeout: 30_000 });
  await captureScreen(page, 'paywall-timeout');
});

test('paywall without prices', async ({ page }) => {
  await openApp(page, { devSettings: { billingResult: 'unavailable' } });
  await openPaywall(page);
  await captureScreen(page, 'paywall-unavailable');
  await setDevSettings(page, { isOffline: true });
  await tapControl(page, 'Try again');
  await captureScreen(page, 'paywall-offline');
});

test('paywall while prices load', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    globalThis.devControls.services.billing.getPlans = () => new Promise(() => {});
  });
  await openPaywall(page);
  await captureScreen(page, 'paywall-loading');
});

test('subscriber without prices', async ({ page }) => {
  await openApp(page, { plan: 'monthly' });
  await openAccount(page);
  await setDevSettings(page, { isOffline: true });
  await tapControl(page, /^Switch to lifetime/);
  await captureScreen(page, 'paywall-subscriber-offline');
});

test('lifetime account', async ({ page }) => {
  await openApp(page, { plan: 'lifetime' });
  await openAccount(page);
  await captureScreen(page, 'account-lifetime');
});

test('expired account', async ({ page }) => {
  await openApp(page, { plan: 'expired' });
  await openAccount(page);
  await captureScreen(page, 'account-expired');
});

test('free account', async ({ page }) => {
  await openApp(page);
  await openAccount(page);
  await captureScreen(page, 'account-signed-out');
  await tapControl(page, 'Sign in or create account');
  await captureScreen(page, 'account-free');
});

test('subscriber', async ({ page }) => {
  await openApp(page, { plan: 'monthly' });
  await openMenuItem(page, 'Settings');
  await captureScreen(page, 'account-settings-rows', { anchorText: /^Account$/ });
  await tapControl(page, /^Monthly Premium,/);
  await captureScreen(page, 'account-renewing');
  await tapControl(page, /^Switch to lifetime/);
  await captureScreen(page, 'paywall-subscriber');
  await tapControl(page, 'Close');
  await tapControl(page, /^Manage subscription/);
  await captureScreen(page, 'account-cancelled');
  await tapControl(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
  await tapControl(page, 'Not now');
  await tapControl(page, 'Delete account');
  await captureScreen(page, 'account-delete');
  await setDevSettings(page, { isOffline: true });
  await tapControl(page, 'Yes, delete it');
  await captureScreen(page, 'account-delete-offline');
});

test('subscriber whose check is due', async ({ page }) => {
  await openApp(page, { plan: 'monthly' });
  await setDevSettings(page, { isOffline: true });
  await moveClock(page, 5 * DAY_MS);
  await expectText(page, /within 2 days/);
  await captureScreen(page, 'account-home-notice');
  await moveClock(page, 3 * DAY_MS);
  await openPaywall(page);
  await captureScreen(page, 'paywall-check-due');
  await tapControl(page, 'Close');
  await setDevSettings(page, { fakeEntitlement: null });
  await openAccount(page);
  await captureScreen(page, 'account-session-ended');
});
