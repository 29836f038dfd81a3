import { buildPacks } from '@hardhat-ready/content/tools';
import { expectText, openApp, setDevSettings, tap, waitForLaunch } from '../support/app';
import { capture } from '../support/capture';
import { publishToStack, returnToForeground } from '../support/packs';
import { test } from '../support/serverStack';

const ROMANIAN_PACK = buildPacks().find(({ code }) => code === 'ro');

test('study language', async ({ page, stack }) => {
  await openApp(page, {
    settings: { hasCompletedOnboarding: false },
    devSettings: { serverUrl: stack.url },
  });
  await tap(page, /^Study language/);
  await capture(page, 'language-list');

  await tap(page, /^Polski/, 'radio');
  stack.setDownloadFault({ type: 'stall', percent: 62, isOneShot: true });
  await tap(page, 'Download Polski');
  await capture(page, 'language-downloading');

  await setDevSettings(page, { isOffline: true });
  await page.reload();
  await waitForLaunch(page);
  await tap(page, /^Study language/);
  await tap(page, 'Download Română');
  await capture(page, 'language-paused-offline');

  stack.setDownloadFault({ type: 'drop', percent: 95 });
  await setDevSettings(page, { isOffline: false });
  await expectText(page, /^That download stopped/);
  await tap(page, 'Cancel Română download');
  await capture(page, 'language-failed');

  stack.setDownloadFault({ type: 'none' });
  await tap(page, 'Retry Polski');
  await tap(page, 'Download Română');
  await page.getByRole('button', { name: 'Delete Română' }).waitFor();
  await publishToStack(stack, { ...ROMANIAN_PACK, version: ROMANIAN_PACK.version + 1 });
  await returnToForeground(page);
  await expectText(page, 'Update available');
  await capture(page, 'language-downloaded');

  await tap(page, 'Delete Polski');
  await capture(page, 'language-delete');
  await tap(page, 'Keep it');
  await tap(page, 'Done');
  await capture(page, 'language-row');
});

test('developer menu download faults', async ({ page, stack }) => {
  await openApp(page, { devSettings: { serverUrl: stack.url, isMenuButtonHidden: false } });
  await tap(page, 'Developer menu');
  await tap(page, 'Stall', 'radio');
  await page.getByRole('button', { name: 'Check for content updates' }).scrollIntoViewIfNeeded();
  await capture(page, 'developer-download-faults');
});
