import { expect } from '@playwright/test';

/** The app ignores a second tap on the same spot within 300 ms. */
const TAP_INTERVAL_MS = 320;

export const TWO_WEEK_HISTORY = { dayCount: 14, answerCount: 900, mockCount: 6 };

export async function waitForLaunch(page) {
  await page.waitForFunction(() => globalThis.devControls);
}

/** Opens the dev entry past onboarding, on fake billing, unless the options say otherwise. */
export async function openApp(page, { plan, history, settings, devSettings } = {}) {
  // Without a stack, the app would take content updates from any dev server that is running.
  if (!devSettings?.serverUrl) await page.route('**/packs/**', (route) => route.abort());
  await page.addInitScript(
    (initialSettings) => {
      localStorage.devSettings ??= JSON.stringify(initialSettings);
    },
    { isMenuButtonHidden: true, billingBackend: 'fake', ...devSettings },
  );
  await page.goto('/');
  await waitForLaunch(page);
  await page.evaluate(
    async (options) => {
      const { stores, setEntitlement, loadSampleHistory } = globalThis.devControls;
      if (options.plan) await setEntitlement(options.plan);
      if (options.history) await loadSampleHistory(options.history);
      stores.settings.getState().update({ hasCompletedOnboarding: true, ...options.settings });
    },
    { plan, history, settings },
  );
}

export function setDevSettings(page, changes) {
  return page.evaluate((state) => globalThis.devControls.devSettings.setState(state), changes);
}

export function moveClock(page, offsetMs) {
  return page.evaluate((offset) => globalThis.devControls.moveClock(offset), offsetMs);
}

export async function tapControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
  await page.waitForTimeout(TAP_INTERVAL_MS);
}

export function openTab(page, name) {
  return tapControl(page, name, 'tab');
}

export async function openMenuItem(page, name) {
  await tapControl(page, 'Menu');
  await tapControl(page, name, 'link');
}

export async function expectText(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Taps a right or wrong option of the English question on screen. `mode` is a store's name. */
export async function chooseAnswer(page, mode, isCorrect) {
  const question = await page.evaluate((storeName) => {
    const { stores } = globalThis.devControls;
    const { attempt, questionIndex } = stores[storeName].getState().session;
    return stores.content.getState().library.getQuestion(attempt.answers[questionIndex].questionId);
  }, mode);
  const optionIndex = (question.correctIndex + (isCorrect ? 0 : 1)) % question.options.length;
  await tapControl(page, question.options[optionIndex], 'radio');
  return question;
}

/** Answers the running mock's first `answerCount` questions through its store. */
export function fillMock(page, correctCount, answerCount = 50) {
  return page.evaluate(
    (counts) => {
      const { mock, content } = globalThis.devControls.stores;
      const { session, answer } = mock.getState();
      session.attempt.answers.slice(0, counts.answerCount).forEach(({ questionId }, index) => {
        const question = content.getState().library.getQuestion(questionId);
        const offset = index < counts.correctCount ? 0 : 1;
        answer(question, (question.correctIndex + offset) % question.options.length);
      });
    },
    { correctCount, answerCount },
  );
}
