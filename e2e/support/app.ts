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
      const controls = globalThis.devControls;
      if (options.plan) await controls.setEntitlement(options.plan);
      if (options.history) await controls.loadSampleHistory(options.history);
      controls.stores.settings
        .getState()
        .update({ hasCompletedOnboarding: true, ...options.settings });
    },
    { plan, history, settings },
  );
}

export function setDevSettings(page, changes) {
  return page.evaluate((state) => globalThis.devControls.devSettings.setState(state), changes);
}

export function setStoreState(page, storeName, state) {
  return page.evaluate(
    (change) => globalThis.devControls.stores[change.storeName].setState(change.state),
    { storeName, state },
  );
}

export function setEntitlement(page, plan) {
  return page.evaluate((planId) => globalThis.devControls.setEntitlement(planId), plan);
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

/** Screens lower in the stack stay in the DOM, hidden. */
function locateVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function expectText(page, text) {
  await expect(locateVisibleText(page, text)).toBeVisible();
}

export function scrollToText(page, text) {
  return locateVisibleText(page, text).evaluate((element) => element.scrollIntoView());
}

export async function startPractice(page, topicName) {
  await openTab(page, 'Practice');
  await tapControl(page, new RegExp(`^${topicName}`));
  await tapControl(page, /^Start \d+ questions$/);
}

export async function startMock(page, mockNumber) {
  await openTab(page, 'Mocks');
  await tapControl(page, new RegExp(`^Mock exam ${mockNumber},`));
  await tapControl(page, 'Start exam');
}

export async function submitMock(page) {
  for (const name of [/^All questions/, 'Submit exam', 'Submit now']) await tapControl(page, name);
}

/** Taps a right or wrong option of the English question on screen. */
export async function chooseAnswer(page, storeName, isCorrect) {
  const question = await page.evaluate((name) => {
    const { stores } = globalThis.devControls;
    const { attempt, questionIndex } = stores[name].getState().session;
    return stores.content.getState().library.getQuestion(attempt.answers[questionIndex].questionId);
  }, storeName);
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
