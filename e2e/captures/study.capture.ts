import { test } from '@playwright/test';
import { expectText, openApp, openMenuItem, openTab, tap, TWO_WEEK_HISTORY } from '../support/app';
import { capture } from '../support/capture';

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
  await tap(page, 'Learning only', 'radio');
  await capture(page, 'decks-no-learning');
  await tap(page, 'All cards', 'radio');
  await tap(page, /^Wrong Answers/);
  await capture(page, 'cards-empty');
  await tap(page, 'Back');
  await tap(page, /^All Topics/);
  await capture(page, 'card-front');
  await page.mouse.click(200, 400);
  await capture(page, 'card-back');
  await page.mouse.move(120, 400);
  await page.mouse.down();
  await page.mouse.move(260, 400, { steps: 10 });
  await page.screenshot({ path: 'screenshots/card-swipe.light.png' });
  await page.mouse.up();
  await expectText(page, '2 of 20');
  for (let index = 1; index < 20; index++) {
    if (index === 14) await capture(page, 'card-case-study');
    await tap(page, index % 4 === 0 ? 'Learning' : 'Know');
  }
  await capture(page, 'cards-offer');
  await tap(page, 'See how I did');
  await capture(page, 'cards-summary');
  await tap(page, 'Go over 4 learning cards');
  for (let index = 0; index < 4; index++) await tap(page, index === 0 ? 'Learning' : 'Know');
  await tap(page, 'Done');
  await capture(page, 'decks');
});

test('a card with a picture', async ({ page }) => {
  await openApp(page, { plan: 'lifetime' });
  await openMenuItem(page, 'Flashcards');
  await tap(page, /^Fire Prevention/);
  while (!(await page.getByRole('img', { name: /./ }).isVisible())) await tap(page, 'Know');
  await capture(page, 'card-picture');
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
    await capture(page, `insights-${name}`);
    await scrollToText(page, 'Study days');
    await capture(page, `insights-${name}-calendar`);
  });
}

test('search', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Search');
  await capture(page, 'search-start');
  await searchFor(page, 'zzzzqq', 'Nothing found');
  await capture(page, 'search-no-results');
  await searchFor(page, 'harnes', /^\d+ results$/);
  await capture(page, 'search-results');
  await searchFor(page, 'asbestus', /asbestos/i);
  await capture(page, 'search-locked');
  await searchFor(page, 'open manhole', /manhole/);
  await page
    .getByRole('button', { name: /Question · Working at Height$/ })
    .first()
    .click();
  await capture(page, 'search-answer');
});

test('search in Polish', async ({ page }) => {
  await openApp(page, { settings: { languageCode: 'pl' } });
  await tap(page, 'Search');
  await searchFor(page, 'glebokiej studzienki', /głębokiej/);
  await capture(page, 'search-polish');
});

test('signs', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Safety signs');
  await capture(page, 'signs');
  await tap(page, 'Substance', 'radio');
  await capture(page, 'signs-substance');
  await tap(page, 'Mandatory', 'radio');
  await tap(page, 'Wear ear protection');
  await capture(page, 'sign-sheet');
});

test('test day', async ({ page }) => {
  await openApp(page);
  await openMenuItem(page, 'Test day');
  await capture(page, 'test-day');
  await scrollToText(page, 'Help with reading or English');
  await capture(page, 'test-day-help');
});
