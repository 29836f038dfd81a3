import { expect, test } from '@playwright/test';
import { openApp, openTab, tapControl, waitForLaunch } from '../support/app';
import { selectWords } from '../support/reader';

test('a drag over real text saves exactly those words, which outlive a reload', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Guide');
  await tapControl(page, 'Start reading');

  await selectWords(page, 'Falls kill more', 'working', 'injure');

  await page.reload();
  await waitForLaunch(page);
  await openTab(page, 'Guide');
  await tapControl(page, 'Highlights, 1 saved');
  await expect(
    page.getByText('working at height whenever a fall could injure', { exact: true }),
  ).toBeVisible();
});

test('the reader reopens where it was left', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Guide');
  await tapControl(page, 'Start reading');
  const paragraph = page.getByText(/^A fragile surface/);
  await paragraph.evaluate((element) => element.scrollIntoView());
  await page.waitForFunction(
    () => globalThis.devControls.stores.guide.getState().progress.lastChapterId,
  );
  await tapControl(page, 'Back');

  await tapControl(page, 'Continue reading');

  await expect(paragraph).toBeInViewport();
});
