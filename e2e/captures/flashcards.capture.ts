import { test } from '@playwright/test';
import { expectText, openApp, openMenuItem, tapControl } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture';

test('flashcards', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Flashcards');
  await tapControl(page, 'Learning only', 'radio');
  await captureScreen(page, 'decks-no-learning');
  await tapControl(page, 'All cards', 'radio');
  await tapControl(page, /^Wrong Answers/);
  await captureScreen(page, 'cards-empty');
  await tapControl(page, 'Back');
  await tapControl(page, /^All Topics/);
  await captureScreen(page, 'card-front');
  await page.mouse.click(200, 400);
  await captureScreen(page, 'card-back');
  await page.mouse.move(120, 400);
  await page.mouse.down();
  await page.mouse.move(260, 400, { steps: 10 });
  await saveScreenshot(page, 'card-swipe.light');
  await page.mouse.up();
  await expectText(page, '2 of 20');
  for (let index = 1; index < 20; index++) {
    if (index === 14) await captureScreen(page, 'card-case-study');
    await tapControl(page, index % 4 === 0 ? 'Learning' : 'Know');
  }
  await captureScreen(page, 'cards-offer');
  await tapControl(page, 'See how I did');
  await captureScreen(page, 'cards-summary');
  await tapControl(page, 'Go over 4 learning cards');
  for (let index = 0; index < 4; index++) await tapControl(page, index === 0 ? 'Learning' : 'Know');
  await tapControl(page, 'Done');
  await captureScreen(page, 'decks');
});

test('a card with a picture', async ({ page }) => {
  await openApp(page, { plan: 'lifetime' });
  await openMenuItem(page, 'Flashcards');
  await tapControl(page, /^Fire Prevention/);
  while (!(await page.getByRole('img', { name: /./ }).isVisible())) await tapControl(page, 'Know');
  await captureScreen(page, 'card-picture');
});

test('every card known', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Flashcards');
  await tapControl(page, /^Working at Height, /);
  for (let index = 0; index < 20; index++) await tapControl(page, 'Know');
  await tapControl(page, 'See how I did');
  await captureScreen(page, 'cards-all-known');
});
