import { buildPacks } from '@hardhat-ready/content/tools';
import { expectText, openApp, setDevSettings, tapControl, waitForLaunch } from '../support/app';
import { captureScreen } from '../support/capture';
import { openLanguageScreen, publishToStack, returnToForeground } from '../support/packs';
import { test } from '../support/serverStack';

const ROMANIAN_PACK = buildPacks().find(({ code }) => code === 'ro');

test('study language', async ({ page, stack }) => {
  await openLanguageScreen(page, stack);
  await captureScreen(page, 'language-list');

  await tapControl(page, /^Polski/, 'radio');
  stack.setDownloadFault({ type: 'stall', percent: 62, isOneShot: true });
  await tapControl(page, 'Download Polski');
  await captureScreen(page, 'language-downloading');

  await setDevSettings(page, { isOffline: true });
  await page.reload();
  await waitForLaunch(page);
  await tapControl(page, /^Study language/);
  await tapControl(page, 'Download Română');
  await captureScreen(page, 'language-paused-offline');

  stack.setDownloadFault({ type: 'drop', percent: 95 });
  await setDevSettings(page, { isOffline: false });
  await expectText(page, /^That download stopped/);
  await tapControl(page, 'Cancel Română download');
  await captureScreen(page, 'language-failed');

  stack.setDownloadFault({ type: 'none' });
  await tapControl(page, 'Retry Polski');
  await tapControl(page, 'Download Română');
  await page.getByRole('button', { name: 'Delete Română' }).waitFor();
  await publishToStack(stack, { ...ROMANIAN_PACK, version: ROMANIAN_PACK.version + 1 });
  await returnToForeground(page);
  await expectText(page, 'Update available');
  await captureScreen(page, 'language-downloaded');

  await tapControl(page, 'Delete Polski');
  await captureScreen(page, 'language-delete');
  await tapControl(page, 'Keep it');
  await tapControl(page, 'Done');
  await captureScreen(page, 'language-row');
});

test('developer menu download faults', async ({ page, stack }) => {
  await openApp(page, { devSettings: { serverUrl: stack.url, isMenuButtonHidden: false } });
  await tapControl(page, 'Developer menu');
  await tapControl(page, 'Stall', 'radio');
  await captureScreen(page, 'developer-download-faults', { anchorText: 'Download fault' });
});
