import { expect, test } from '@playwright/test';
import {
  openApp,
  openMenuItem,
  setDevSettings,
  tapControl,
  TWO_WEEK_HISTORY,
} from '../support/app';
import { captureScreen } from '../support/capture';

async function importFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await tapControl(page, /^Import progress/);
  await (await chooser).setFiles(file);
}

test('settings', async ({ page }) => {
  await openApp(page, { history: TWO_WEEK_HISTORY });
  await openMenuItem(page, 'Settings');
  await tapControl(page, 'Daily reminder', 'switch');
  await captureScreen(page, 'settings');
  await tapControl(page, /^Reset progress/);
  await captureScreen(page, 'settings-reset');
  await tapControl(page, 'Keep my progress');

  const download = page.waitForEvent('download');
  await tapControl(page, /^Export progress/);
  await importFile(page, await (await download).path());
  await page.getByText('Import this progress?').waitFor();
  await captureScreen(page, 'settings-import');
  await tapControl(page, 'Replace my progress');
  await expect(page.getByText('Progress imported')).toBeInViewport();
  await expect(page.getByText('Progress imported')).not.toBeInViewport();
  await importFile(page, { name: 'hours.csv', mimeType: 'text/csv', buffer: Buffer.from('a,b') });
  await captureScreen(page, 'settings-import-failed', { anchorText: 'Import progress' });
  await tapControl(page, /^About/);
  await captureScreen(page, 'about');
});

test('the reminder time', async ({ page }) => {
  await openApp(page, { settings: { isReminderOn: true } });
  await openMenuItem(page, 'Settings');
  await tapControl(page, /^Remind me at/);
  await captureScreen(page, 'settings-reminder-time');
});

test('a reminder without permission', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    globalThis.devControls.services.reminders.isAllowed = false;
  });
  await openMenuItem(page, 'Settings');
  await tapControl(page, 'Daily reminder', 'switch');
  await captureScreen(page, 'settings-reminder-blocked', { anchorText: 'Daily reminder' });
});

test('a reset with the storage full', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Settings');
  await setDevSettings(page, { isStorageFull: true });
  await tapControl(page, /^Reset progress/);
  await tapControl(page, 'Reset everything');
  await captureScreen(page, 'settings-reset-failed');
});

test('official sources', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Official sources');
  await captureScreen(page, 'sources');
  await setDevSettings(page, { isOffline: true });
  await tapControl(page, /^The operatives test/);
  await captureScreen(page, 'sources-offline');
});

test('a web page that loads slowly and then fails', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    globalThis.devControls.services.WebPage = function StalledWebPage({ onError }) {
      globalThis.failWebPage = onError;
      return null;
    };
  });
  await openMenuItem(page, 'Official sources');
  await tapControl(page, /^The operatives test/);
  await captureScreen(page, 'sources-loading');
  await page.evaluate(() => globalThis.failWebPage());
  await captureScreen(page, 'sources-failed');
});
