import { test } from '@playwright/test';
import { openApp, openMenuItem, openTab, tapControl } from '../support/app';
import { captureScreen } from '../support/capture';

test('every chapter read', async ({ page }) => {
  await openApp(page, { plan: 'lifetime' });
  await page.evaluate(() => {
    const { guide, content } = globalThis.devControls.stores;
    for (const { id } of content.getState().library.chapterSummaries) guide.getState().markRead(id);
  });
  await openTab(page, 'Guide');
  await captureScreen(page, 'guide-finished');
});

test('every card known', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Flashcards');
  await tapControl(page, /^Working at Height, /);
  for (let index = 0; index < 20; index++) await tapControl(page, 'Know');
  await tapControl(page, 'See how I did');
  await captureScreen(page, 'cards-all-known');
});

test('an unreadable stored value', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => localStorage.setItem('progress1/flags', 'garbled'));
  await page.reload();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'home-unreadable-value');
});
