import { test } from '@playwright/test';
import {
  chooseAnswer,
  moveClock,
  openApp,
  openTab,
  setDevSettings,
  setStoreState,
  startMock,
  startPractice,
  tapControl,
  TWO_WEEK_HISTORY,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { DAY_MS, getDateAfter } from '../support/time';

test('first launch', async ({ page }) => {
  await openApp(page, { settings: { hasCompletedOnboarding: false } });
  await captureScreen(page, 'onboarding');
  await tapControl(page, 'Test date, Not set');
  await captureScreen(page, 'onboarding-date');
  await tapControl(page, 'Save');
  await tapControl(page, 'Start revising');
  await captureScreen(page, 'home-new');
  await captureScreen(page, 'home-tiles', { anchorText: /^Revise$/ });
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

test('home with unfinished attempts', async ({ page }) => {
  await openApp(page);
  await startPractice(page, 'Working at Height');
  await chooseAnswer(page, 'practice', true);
  await tapControl(page, 'Close');
  await startMock(page, 1);
  await tapControl(page, 'Close');
  await tapControl(page, 'Leave and come back');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-resume');
});

test('storage full', async ({ page }) => {
  await openApp(page, { devSettings: { isStorageFull: true } });
  await captureScreen(page, 'home-storage-full');
});

test('error screen', async ({ page }) => {
  await openApp(page);
  await setStoreState(page, 'status', { loadState: 'failed' });
  await captureScreen(page, 'error');
});

test('an unreadable stored value', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => localStorage.setItem('progress1/flags', 'garbled'));
  await page.reload();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'home-unreadable-value');
});
