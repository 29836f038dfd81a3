import { test } from '@playwright/test';
import { fillMock, moveClock, openApp, openTab, tap, TWO_WEEK_HISTORY } from '../support/app';
import { capture } from '../support/capture';

const MINUTE_MS = 60_000;

test('a passed mock', async ({ page }) => {
  await openApp(page, { history: TWO_WEEK_HISTORY, plan: 'lifetime' });
  await openTab(page, 'Mocks');
  await capture(page, 'mock-list');
  await tap(page, /^Mock exam 1,/);
  await capture(page, 'mock-start');
  await tap(page, 'Start exam');
  await fillMock(page, 18, 18);
  await moveClock(page, 14 * MINUTE_MS);
  await tap(page, 'Flag question');
  await capture(page, 'mock-run');
  await tap(page, /^All questions/);
  await capture(page, 'mock-navigator');
  await fillMock(page, 46);
  await tap(page, 'Submit exam');
  await capture(page, 'mock-submit');
  await tap(page, 'Submit now');
  await capture(page, 'mock-result-pass');
  await tap(page, 'Review answers');
  await tap(page, 'Wrong only · 4', 'radio');
  await capture(page, 'mock-review');
});

test('an interrupted mock that expires', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Mocks');
  await tap(page, /^Mock exam 1,/);
  await tap(page, 'Start exam');
  await fillMock(page, 30, 36);
  await moveClock(page, 41 * MINUTE_MS);
  await tap(page, 'Close');
  await capture(page, 'mock-leave');
  await tap(page, 'Leave and come back');
  await capture(page, 'mock-list-running');
  await tap(page, /^Mock exam 1,/);
  await capture(page, 'mock-resume-or-abandon');
  await tap(page, 'Resume');
  await moveClock(page, 5 * MINUTE_MS);
  await capture(page, 'mock-result-expired');
});

test('the review of a premium mock on the free plan', async ({ page }) => {
  await openApp(page, { history: TWO_WEEK_HISTORY });
  await openTab(page, 'Insights');
  await tap(page, /out of 50, Mock exam 6/);
  await tap(page, 'Review answers');
  while (!(await page.getByText('This answer is locked').isVisible())) await tap(page, 'Next');
  await capture(page, 'mock-review-locked');
});
