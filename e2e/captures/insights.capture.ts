import { test } from '@playwright/test';
import { openApp, openTab, tapControl, TWO_WEEK_HISTORY } from '../support/app';
import { captureScreen } from '../support/capture';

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
    await captureScreen(page, `insights-${name}`, { anchorText: /^\d+ tests completed$|^\d+%$/ });
    await captureScreen(page, `insights-${name}-calendar`, { anchorText: 'Study days' });
  });
}

test('older mocks that fail to load', async ({ page }) => {
  await openApp(page, { history: { dayCount: 30, answerCount: 1500, mockCount: 25 } });
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights-past-mocks', { anchorText: 'Past mocks' });
  await page.evaluate(() => {
    globalThis.devControls.stores.history.setState({
      readMockResultsBefore: () => Promise.reject(new Error('Storage read failed')),
    });
  });
  await tapControl(page, 'Show older mocks');
  await captureScreen(page, 'insights-older-failed', {
    anchorText: /^We couldn’t load your older mocks/,
  });
});

test('a result that loads slowly and then fails', async ({ page }) => {
  await openApp(page, { history: TWO_WEEK_HISTORY });
  await page.evaluate(() => {
    const { promise, reject } = Promise.withResolvers();
    globalThis.rejectAttemptRead = reject;
    globalThis.devControls.stores.history.setState({ readAttempt: () => promise });
  });
  await openTab(page, 'Insights');
  await tapControl(page, /out of 50, Mock exam 6/);
  await captureScreen(page, 'result-loading');
  await page.evaluate(() => globalThis.rejectAttemptRead());
  await captureScreen(page, 'result-unreadable');
});
