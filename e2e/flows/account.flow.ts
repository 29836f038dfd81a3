import { TEST_LOGIN } from '@hardhat-ready/api-contract/dev';
import { expect } from '@playwright/test';
import {
  fillLogin,
  openAccount,
  openAppOnServer,
  openPaywall,
  openServerPage,
  returnToApp,
  submitLogin,
} from '../support/account';
import { expectText, openMenuItem, openTab, setDevSettings, tapControl } from '../support/app';
import { test } from '../support/serverStack';

const NEW_LOGIN = { email: 'new-candidate@example.test', password: 'scaffold-tower-7' };

async function openPaymentPage(page, stack) {
  await openAppOnServer(page, stack);
  await openPaywall(page);
  await tapControl(page, 'Continue · £14.99 once');
  await submitLogin(await openServerPage(page, 'Sign in or create account'), TEST_LOGIN);
  return openServerPage(page, 'Continue to payment');
}

test('creates an account, buys, cancels, then restores in a fresh profile', async ({
  page,
  browser,
  stack,
}) => {
  await test.step('create an account from a locked topic', async () => {
    await openAppOnServer(page, stack);
    await openTab(page, 'Practice');
    await tapControl(page, /^Hazardous Substances, .*Locked$/);
    await tapControl(page, /^Monthly, £3.99/, 'radio');
    await tapControl(page, 'Continue · £3.99 a month');
    const popup = await openServerPage(page, 'Sign in or create account');
    await popup.getByRole('link', { name: 'Create an account' }).click();
    await popup.getByRole('button', { name: 'Create account' }).waitFor();
    await submitLogin(popup, NEW_LOGIN, 'Create account');
    await expectText(page, NEW_LOGIN.email);
  });

  await test.step('buy, and arrive at the topic', async () => {
    await returnToApp(await openServerPage(page, 'Continue to payment'), 'Pay £3.99');
    await expect(page.getByRole('button', { name: 'Start 10 questions' })).toBeVisible();
  });

  await test.step('cancel after a restart', async () => {
    await page.reload();
    await openAccount(page);
    await expectText(page, /^Renews on /);
    const popup = await openServerPage(page, /^Manage subscription/);
    await popup.getByRole('button', { name: 'Cancel subscription' }).click();
    await expectText(popup, 'Subscription cancelled.');
    await returnToApp(popup, 'Back to the app', 'link');
    await expectText(page, /^Ends on /);
  });

  await test.step('restore in a fresh profile', async () => {
    const freshPage = await browser.newPage();
    await openAppOnServer(freshPage, stack);
    await openMenuItem(freshPage, 'Settings');
    await submitLogin(await openServerPage(freshPage, /^Restore purchases/), NEW_LOGIN);
    await expect(
      freshPage.getByRole('button', { name: /^Monthly Premium, Ends on / }),
    ).toBeVisible();
    await freshPage.close();
  });
});

test('confirms a payment whose event arrives after the redirect', async ({ page, stack }) => {
  const popup = await openPaymentPage(page, stack);

  await returnToApp(popup, 'Confirm slowly');

  await expectText(page, 'Confirming payment');
  await expectText(page, 'Premium is on');
});

test('shows a purchase that was paid after the app was killed', async ({ page, stack }) => {
  const popup = await openPaymentPage(page, stack);
  await page.goto('about:blank');
  await popup.request.post(popup.url(), { form: { action: 'pay' }, maxRedirects: 0 });

  await page.goto('/');

  await tapControl(page, 'Menu');
  await expectText(page, 'Lifetime Premium · Signed in');
});

test('deletes the account, so that its login is refused', async ({ page, stack }) => {
  await openAppOnServer(page, stack);
  await openAccount(page);
  await submitLogin(await openServerPage(page, 'Sign in or create account'), TEST_LOGIN);

  await tapControl(page, 'Delete account');
  await tapControl(page, 'Yes, delete it');

  const popup = await openServerPage(page, 'Sign in or create account');
  await fillLogin(popup, TEST_LOGIN);
  await popup.getByRole('button', { name: 'Sign in' }).click();
  await expectText(popup, /^That email and password don’t match/);
});

test('refreshes an access token that the server refuses', async ({ page, stack }) => {
  await returnToApp(await openPaymentPage(page, stack), 'Pay £14.99');
  await expectText(page, 'Premium is on');
  await page.evaluate(() => {
    const session = JSON.parse(localStorage.session);
    localStorage.session = JSON.stringify({ ...session, accessToken: 'stale' });
    localStorage.removeItem('entitlement');
  });

  await page.reload();

  await tapControl(page, 'Menu');
  await expectText(page, 'Lifetime Premium · Signed in');
});

test('the developer menu switches from the server to the fake', async ({ page, stack }) => {
  await openAppOnServer(page, stack);
  await setDevSettings(page, { isMenuButtonHidden: false });
  await tapControl(page, 'Developer menu');

  await tapControl(page, 'Fake', 'radio');
  await tapControl(page, 'Done');

  await openPaywall(page);
  await tapControl(page, 'Restore');
  await expectText(page, 'Nothing to restore');
});
