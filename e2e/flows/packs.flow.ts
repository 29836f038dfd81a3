import { buildPacks } from '@hardhat-ready/content/tools';
import { expect } from '@playwright/test';
import { expectText, openApp, startPractice, tapControl, waitForLaunch } from '../support/app';
import { openLanguageScreen, publishToStack, returnToForeground } from '../support/packs';
import { test } from '../support/serverStack';

const [QUESTION_PACK] = buildPacks();
const CORRECTED_STEM = 'Which of these answers is right after the correction?';

function getShownQuestionId(page) {
  return page.evaluate(() => {
    const { attempt, questionIndex } = globalThis.devControls.stores.practice.getState().session;
    return attempt.answers[questionIndex].questionId;
  });
}

function createCorrectedPack(questionId) {
  const version = QUESTION_PACK.version + 1;
  const questions = QUESTION_PACK.questions.map((question) =>
    question.id === questionId
      ? { ...question, stem: CORRECTED_STEM, packVersion: version }
      : question,
  );
  return { ...QUESTION_PACK, version, questions };
}

test('publishing a corrected question changes it in a running app', async ({ page, stack }) => {
  await openApp(page, { devSettings: { serverUrl: stack.url } });
  await startPractice(page, 'Working at Height');
  const questionId = await getShownQuestionId(page);
  await tapControl(page, 'Close');

  await publishToStack(stack, createCorrectedPack(questionId));
  await returnToForeground(page);
  await page.waitForFunction(
    () => globalThis.devControls.stores.packs.getState().installedVersions['en-questions'],
  );

  await tapControl(page, /^Resume practice/);
  await expectText(page, CORRECTED_STEM);
});

test('a stalled language download resumes after a restart', async ({ page, stack }) => {
  await openLanguageScreen(page, stack);
  stack.setDownloadFault({ type: 'stall', percent: 50, isOneShot: true });
  await tapControl(page, 'Download Română');
  await expectText(page, /^(49|50)% of /);

  const resumedResponse = page.waitForResponse(
    (response) => response.url().includes('/packs/ro/') && response.request().method() === 'GET',
  );
  await page.reload();
  await waitForLaunch(page);

  expect((await resumedResponse).status()).toBe(206);
  await tapControl(page, /^Study language/);
  await expect(page.getByRole('button', { name: 'Delete Română' })).toBeVisible();
});
