import { test } from '@playwright/test';
import { openApp, openMenuItem, setDevSettings, tap, TWO_WEEK_HISTORY } from '../support/app';
import { capture } from '../support/capture';

async function importFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, /^Import progress/);
  await (await chooser).setFiles(file);
}

test('settings', async ({ page }) => {
  await openApp(page, { history: TWO_WEEK_HISTORY });
  await openMenuItem(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await capture(page, 'settings');
  await tap(page, /^Reset progress/);
  await capture(page, 'settings-reset');
  await tap(page, 'Keep my progress');

  const download = page.waitForEvent('download');
  await tap(page, /^Export progress/);
  await importFile(page, await (await download).path());
  await page.getByText('Import this progress?').waitFor();
  await capture(page, 'settings-import');
  await tap(page, 'Replace my progress');
  await importFile(page, { name: 'hours.csv', mimeType: 'text/csv', buffer: Buffer.from('a,b') });
  await capture(page, 'settings-import-failed');
  await tap(page, /^About/);
  await capture(page, 'about');
});

test('official sources', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Official sources');
  await capture(page, 'sources');
  await setDevSettings(page, { isOffline: true });
  await tap(page, /^The operatives test/);
  await capture(page, 'sources-offline');
});
