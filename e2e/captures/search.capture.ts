import { test } from '@playwright/test';
import { expectText, openApp, setEntitlement, tapControl } from '../support/app';
import { captureScreen } from '../support/capture';
import { suppressTimers } from '../support/time';

async function searchFor(page, query, expectedText) {
  await page.getByRole('searchbox').fill(query);
  await expectText(page, expectedText);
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

test('search before its index is built', async ({ page }) => {
  await openApp(page);
  // The index is built in timers that are given no delay.
  await suppressTimers(page, undefined);
  await tapControl(page, 'Search');
  await searchFor(page, 'ladder', 'Searching');
  await captureScreen(page, 'search-loading');
});

test('an answer that is open when premium ends', async ({ page }) => {
  await openApp(page, { plan: 'monthly' });
  await tapControl(page, 'Search');
  await searchFor(page, 'asbestos', /^\d+ results$/);
  await tapControl(page, 'Questions', 'radio');
  await page
    .getByRole('button', { name: /, Question · / })
    .first()
    .click();
  await setEntitlement(page, 'expired');
  await captureScreen(page, 'search-answer-locked');
});
