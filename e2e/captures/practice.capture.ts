import { test } from '@playwright/test';
import { chooseAnswer, openApp, openTab, tap, TWO_WEEK_HISTORY } from '../support/app';
import { capture } from '../support/capture';

test('empty lists', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Practice');
  await capture(page, 'topics-new');
  await tap(page, 'Weak areas · 0', 'radio');
  await capture(page, 'topics-no-weak-areas');
  await tap(page, 'Flagged · 0', 'radio');
  await capture(page, 'flagged-empty');
});

test('a practice set', async ({ page }) => {
  await openApp(page, { history: TWO_WEEK_HISTORY });
  await openTab(page, 'Practice');
  await capture(page, 'topics-history');
  await tap(page, /^Fire Prevention/);
  await capture(page, 'practice-setup');
  await tap(page, 'Start 10 questions');
  await capture(page, 'practice-question');
  for (let index = 0; index < 10; index++) {
    if (index < 2) await tap(page, 'Flag question');
    await chooseAnswer(page, 'practice', index > 0);
    if (index < 2) await capture(page, index === 0 ? 'practice-wrong' : 'practice-right');
    await tap(page, index < 9 ? 'Next' : 'See result');
  }
  await capture(page, 'practice-result');
  await tap(page, 'Done');
  await tap(page, 'Flagged · 2', 'radio');
  await capture(page, 'flagged-list');
});
