import { test } from '@playwright/test';
import {
  fillMock,
  moveClock,
  openApp,
  openTab,
  startMock,
  submitMock,
  tapControl,
  TWO_WEEK_HISTORY,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { MINUTE_MS } from '../support/time';

test('a passed mock', async ({ page }) => {
  await openApp(page, { history: TWO_WEEK_HISTORY, plan: 'lifetime' });
  await openTab(page, 'Mocks');
  await captureScreen(page, 'mock-list');
  await tapControl(page, /^Mock exam 1,/);
  await captureScreen(page, 'mock-start');
  await tapControl(page, 'Start exam');
  await fillMock(page, 18, 18);
  await moveClock(page, 14 * MINUTE_MS);
  await tapControl(page, 'Flag question');
  await captureScreen(page, 'mock-run');
  await tapControl(page, /^All questions/);
  await captureScreen(page, 'mock-navigator');
  await fillMock(page, 46);
  await tapControl(page, 'Submit exam');
  await captureScreen(page, 'mock-submit');
  await tapControl(page, 'Submit now');
  await captureScreen(page, 'mock-result-pass');
  await tapControl(page, 'Review answers');
  await tapControl(page, 'Wrong only · 4', 'radio');
  await captureScreen(page, 'mock-review');
});

test('an interrupted mock that expires', async ({ page }) => {
  await openApp(page);
  await startMock(page, 1);
  await fillMock(page, 30, 36);
  await moveClock(page, 41 * MINUTE_MS);
  await tapControl(page, 'Close');
  await captureScreen(page, 'mock-leave');
  await tapControl(page, 'Leave and come back');
  await captureScreen(page, 'mock-list-running');
  await tapControl(page, /^Mock exam 1,/);
  await captureScreen(page, 'mock-resume-or-abandon');
  await tapControl(page, 'Resume');
  await moveClock(page, 5 * MINUTE_MS);
  await captureScreen(page, 'mock-result-expired');
  await captureScreen(page, 'mock-result-topics', { anchorText: 'By topic, weakest first' });
});

test('the review of a premium mock on the free plan', async ({ page }) => {
  await openApp(page, { history: TWO_WEEK_HISTORY });
  await openTab(page, 'Insights');
  await tapControl(page, /out of 50, Mock exam 6/);
  await tapControl(page, 'Review answers');
  while (!(await page.getByText('This answer is locked').isVisible()))
    await tapControl(page, 'Next');
  await captureScreen(page, 'mock-review-locked');
});

test('the review of a faultless mock', async ({ page }) => {
  await openApp(page);
  await startMock(page, 1);
  await fillMock(page, 50);
  await submitMock(page);
  await tapControl(page, 'Review answers');
  await tapControl(page, 'Wrong only · 0', 'radio');
  await captureScreen(page, 'mock-review-no-wrong');
});

test('the review of an unanswered mock', async ({ page }) => {
  await openApp(page);
  await startMock(page, 1);
  await submitMock(page);
  await captureScreen(page, 'mock-result-zero');
  await tapControl(page, 'Review answers');
  await captureScreen(page, 'mock-review-unanswered');
});

test('the review of a question whose answer was corrected', async ({ page }) => {
  await openApp(page);
  await startMock(page, 1);
  await fillMock(page, 50);
  await submitMock(page);
  await page.evaluate(() => {
    const { content } = globalThis.devControls.stores;
    const { library } = content.getState();
    function getQuestion(questionId) {
      const question = library.getQuestion(questionId);
      return { ...question, correctIndex: (question.correctIndex + 1) % question.options.length };
    }
    content.setState({ library: { ...library, getQuestion } });
  });
  await tapControl(page, 'Review answers');
  await captureScreen(page, 'mock-review-corrected');
});
