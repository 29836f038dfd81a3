import { test } from '@playwright/test';
import {
  expectText,
  openApp,
  openMenuItem,
  openTab,
  tapControl,
  TWO_WEEK_HISTORY,
} from '../support/app';
import { captureScreen } from '../support/capture';

async function scrollToText(page, text) {
  const element = page.getByText(text).filter({ visible: true }).first();
  await element.evaluate((node) => node.scrollIntoView());
}

async function searchFor(page, query, expectedText) {
  await page.getByRole('searchbox').fill(query);
  await expectText(page, expectedText);
}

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
  await page.screenshot({ path: 'screenshots/card-swipe.light.png' });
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

const INSIGHTS_HISTORIES = {
  empty: undefined,
  'one-mock': { dayCount: 1, answerCount: 50, mockCount: 1 },
  'two-weeks': TWO_WEEK_HISTORY,
  '200-mocks': { dayCount: 120, answerCount: 10_000, mockCount: 200 },
};

for (const [name, history] of Object.entries(INSIGHTS_HISTORIES)) {
  test(`insights: ${name}`, async ({ page }) => {
    await openApp(page, { history });
    await openTab(page, 'Insights');
    await scrollToText(page, /^\d+ tests completed$|^\d+%$/);
    await captureScreen(page, `insights-${name}`);
    await scrollToText(page, 'Study days');
    await captureScreen(page, `insights-${name}-calendar`);
  });
}

test('search', async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'Search');
  await captureScreen(page, 'search-start');
  await searchFor(page, 'zzzzqq', 'Nothing found');
  await captureScreen(page, 'search-no-results');
  await searchFor(page, 'harnes', /^\d+ results$/);
  await captureScreen(page, 'search-results');
  await searchFor(page, 'asbestus', /asbestos/i);
  await captureScreen(page, 'search-locked');
  await searchFor(page, 'open manhole', /manhole/);
  await page
    .getByRole('button', { name: /Question · Working at Height$/ })
    .first()
    .click();
  await captureScreen(page, 'search-answer');
});

test('search in Polish', async ({ page }) => {
  await openApp(page, { settings: { languageCode: 'pl' } });
  await tapControl(page, 'Search');
  await searchFor(page, 'glebokiej studzienki', /głębokiej/);
  await captureScreen(page, 'search-polish');
});

test('signs', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Safety signs');
  await captureScreen(page, 'signs');
  await tapControl(page, 'Substance', 'radio');
  await captureScreen(page, 'signs-substance');
  await tapControl(page, 'Mandatory', 'radio');
  await tapControl(page, 'Wear ear protection');
  await captureScreen(page, 'sign-sheet');
});

test('test day', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Test day');
  await captureScreen(page, 'test-day');
  await scrollToText(page, 'Help with reading or English');
  await captureScreen(page, 'test-day-help');
});
