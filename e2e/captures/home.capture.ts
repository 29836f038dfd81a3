import { test } from '@playwright/test';
import { moveClock, openApp, setDevSettings, tapControl, TWO_WEEK_HISTORY } from '../support/app';
import { captureScreen } from '../support/capture';

const DAY_MS = 86_400_000;

function getDateAfter(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

test('first launch', async ({ page }) => {
  await openApp(page, { settings: { hasCompletedOnboarding: false } });
  await captureScreen(page, 'onboarding');
  await tapControl(page, 'Test date, Not set');
  await captureScreen(page, 'onboarding-date');
  await tapControl(page, 'Save');
  await tapControl(page, 'Start revising');
  await captureScreen(page, 'home-new');
  await tapControl(page, 'Menu');
  await captureScreen(page, 'home-menu');
});

test('home with a history', async ({ page }) => {
  await openApp(page, {
    plan: 'monthly',
    history: TWO_WEEK_HISTORY,
    settings: { testDate: getDateAfter(9) },
  });
  await captureScreen(page, 'home-history');
  await setDevSettings(page, { isOffline: true });
  await moveClock(page, 10 * DAY_MS);
  await captureScreen(page, 'home-past-date-offline');
});

test('storage full', async ({ page }) => {
  await openApp(page, { devSettings: { isStorageFull: true } });
  await captureScreen(page, 'home-storage-full');
});

test('error screen', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => globalThis.devControls.stores.status.setState({ loadState: 'failed' }));
  await captureScreen(page, 'error');
});
