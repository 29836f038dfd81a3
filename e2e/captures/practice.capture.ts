import { test } from '@playwright/test';
import {
  chooseAnswer,
  openApp,
  openTab,
  setEntitlement,
  startPractice,
  tapControl,
  TWO_WEEK_HISTORY,
} from '../support/app';
import { captureScreen } from '../support/capture';

test('empty lists', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Practice');
  await captureScreen(page, 'topics-new');
  await tapControl(page, 'Weak areas · 0', 'radio');
  await captureScreen(page, 'topics-no-weak-areas');
  await tapControl(page, 'Flagged · 0', 'link');
  await captureScreen(page, 'flagged-empty');
});

test('a practice set', async ({ page }) => {
  await openApp(page, { history: TWO_WEEK_HISTORY });
  await openTab(page, 'Practice');
  await captureScreen(page, 'topics-history');
  await tapControl(page, /^Fire Prevention/);
  await captureScreen(page, 'practice-setup');
  await tapControl(page, 'Start 10 questions');
  await captureScreen(page, 'practice-question');
  for (let index = 0; index < 10; index++) {
    if (index < 2) await tapControl(page, 'Flag question');
    await chooseAnswer(page, 'practice', index > 0);
    if (index === 0) await captureScreen(page, 'practice-wrong', { anchorText: /^Not quite/ });
    if (index === 1) await captureScreen(page, 'practice-right');
    await tapControl(page, index < 9 ? 'Next' : 'See result');
  }
  await captureScreen(page, 'practice-result');
  await tapControl(page, 'Done');
  await tapControl(page, 'Flagged · 2', 'link');
  await captureScreen(page, 'flagged-list');
});

test('a low practice score', async ({ page }) => {
  await openApp(page);
  await startPractice(page, 'Manual Handling');
  for (let index = 0; index < 10; index++) {
    await chooseAnswer(page, 'practice', index < 4);
    await tapControl(page, index < 9 ? 'Next' : 'See result');
  }
  await captureScreen(page, 'practice-result-low');
  await tapControl(page, 'Done');
  await tapControl(page, 'Weak areas · 1', 'radio');
  await captureScreen(page, 'topics-weak-areas');
});

test('a premium topic after premium ends', async ({ page }) => {
  await openApp(page, { plan: 'monthly' });
  await startPractice(page, 'Behavioural');
  await tapControl(page, 'Flag question');
  await captureScreen(page, 'practice-case-study');
  await tapControl(page, 'Close');
  await tapControl(page, /^PPE/);
  await setEntitlement(page, 'expired');
  await captureScreen(page, 'practice-setup-locked');
  await tapControl(page, 'Back');
  await tapControl(page, 'Flagged · 1', 'link');
  await captureScreen(page, 'flagged-locked');
});
