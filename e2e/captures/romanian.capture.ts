import {
  expectText,
  fillMock,
  openApp,
  openMenuItem,
  openTab,
  startMock,
  startPractice,
  submitMock,
  tapControl,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { openGames, startGame } from '../support/games';
import { test } from '../support/serverStack';

const GAME_CAPTURES = {
  'romanian-sign-match': 'Sign Match',
  'romanian-sprint': 'True/False Sprint',
  'romanian-hazard-spot': 'Hazard Spot',
  'romanian-ppe': 'Sort the PPE',
  'romanian-fill-in': 'Rule Fill-in',
  'romanian-quick-fire': 'Quick Fire',
};

test.beforeEach(async ({ page, stack }) => {
  await openApp(page, { plan: 'lifetime', devSettings: { serverUrl: stack.url } });
  await openMenuItem(page, 'Settings');
  await tapControl(page, /^Study language/);
  await tapControl(page, /^Română/, 'radio');
  await tapControl(page, 'Download Română');
  await page.getByRole('button', { name: 'Delete Română' }).waitFor();
  await page.reload();
});

test('practice and the guide', async ({ page }) => {
  await startPractice(page, 'Hazardous Substances');
  await captureScreen(page, 'romanian-question');
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'romanian-explanation', { anchorText: /^(Not quite|That’s right)/ });
  await tapControl(page, /^Read more/);
  await captureScreen(page, 'romanian-chapter');
  await page.reload();
  await openTab(page, 'Guide');
  await captureScreen(page, 'romanian-guide');
});

test('a mock and its review', async ({ page }) => {
  await startMock(page, 2);
  await tapControl(page, 'Show translation');
  await captureScreen(page, 'romanian-mock');
  await fillMock(page, 44);
  await submitMock(page);
  await tapControl(page, 'Review answers');
  await tapControl(page, 'Wrong only · 6', 'radio');
  await captureScreen(page, 'romanian-review');
});

test('flashcards and signs', async ({ page }) => {
  await openMenuItem(page, 'Safety signs');
  await captureScreen(page, 'romanian-signs');
  await tapControl(page, 'Back');
  await openMenuItem(page, 'Flashcards');
  await tapControl(page, /^PPE, /);
  await expectText(page, '1 of 50');
  await captureScreen(page, 'romanian-card');
});

test('games', async ({ page }) => {
  for (const [captureName, title] of Object.entries(GAME_CAPTURES)) {
    await page.reload();
    await openGames(page);
    await startGame(page, title);
    await captureScreen(page, captureName);
  }
});
