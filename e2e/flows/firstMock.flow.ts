import { expect, test } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import {
  chooseAnswer,
  expectText,
  openApp,
  startMock,
  startPractice,
  tapControl,
} from '../support/app';

test('goes from onboarding through practice to a mock result that survives a restart', async ({
  page,
}) => {
  await openApp(page, {
    settings: { hasCompletedOnboarding: false },
    devSettings: { isOffline: true },
  });
  await expectAccessible(page, 'Onboarding');
  await tapControl(page, 'Start revising');
  await expectAccessible(page, 'Home');

  await startPractice(page, 'Working at Height');
  for (let index = 0; index < 10; index++) {
    const question = await chooseAnswer(page, 'practice', index < 8);
    await expectText(page, question.explanation);
    await tapControl(page, index < 9 ? 'Next' : 'See result');
  }
  await expectAccessible(page, 'Practice result');
  await tapControl(page, 'Done');

  await startMock(page, 1);
  await expectAccessible(page, 'Mock run');
  for (let index = 0; index < 50; index++) {
    await chooseAnswer(page, 'mock', index < 46);
    await tapControl(page, index < 49 ? 'Next' : 'Finish');
  }
  await tapControl(page, 'Submit now');
  await expect(page.getByRole('img', { name: '46 out of 50' })).toBeVisible();
  await expectAccessible(page, 'Mock result');

  await page.reload();
  await expect(page.getByLabel('Total XP: 180')).toBeVisible();
  await expect(page.getByLabel('Latest mock: 46/50')).toBeVisible();
});
