import { test } from '@playwright/test';
import { moveClock, openApp, setDevSettings, tap, TWO_WEEK_HISTORY } from '../support/app';
import { capture } from '../support/capture';

const DAY_MS = 86_400_000;

function getDateAfter(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

test('first launch', async ({ page }) => {
  await openApp(page, { settings: { hasCompletedOnboarding: false } });
  await capture(page, 'onboarding');
  await tap(page, 'Test date, Not set');
  await capture(page, 'onboarding-date');
  await tap(page, 'Save');
  await tap(page, 'Start revising');
  await capture(page, 'home-new');
  await tap(page, 'Menu');
  await capture(page, 'home-menu');
});

test('home with a history', async ({ page }) => {
  await openApp(page, {
    plan: 'monthly',
    history: TWO_WEEK_HISTORY,
    settings: { testDate: getDateAfter(9) },
  });
  await capture(page, 'home-history');
  await setDevSettings(page, { isOffline: true });
  await moveClock(page, 10 * DAY_MS);
  await capture(page, 'home-past-date-offline');
});

test('storage full', async ({ page }) => {
  await openApp(page, { devSettings: { isStorageFull: true } });
  await capture(page, 'home-storage-full');
});

test('error screen', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => globalThis.devControls.stores.status.setState({ loadState: 'failed' }));
  await capture(page, 'error');
});
