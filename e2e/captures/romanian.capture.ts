import { expectText, fillMock, openApp, openMenuItem, openTab, tapControl } from '../support/app';
import { captureScreen } from '../support/capture';
import { openGame, openGames } from '../support/games';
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
  await openTab(page, 'Practice');
  await tapControl(page, /^Hazardous Substances/);
  await tapControl(page, 'Start 10 questions');
  await captureScreen(page, 'romanian-question');
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'romanian-explanation');
  await tapControl(page, /^Read more/);
  await captureScreen(page, 'romanian-chapter');
  await page.reload();
  await openTab(page, 'Guide');
  await captureScreen(page, 'romanian-guide');
});

test('a mock and its review', async ({ page }) => {
  await openTab(page, 'Mocks');
  await tapControl(page, /^Mock exam 2,/);
  await tapControl(page, 'Start exam');
  await tapControl(page, 'Show translation');
  await captureScreen(page, 'romanian-mock');
  await fillMock(page, 44);
  for (const name of [/^All questions/, 'Submit exam', 'Submit now', 'Review answers'])
    await tapControl(page, name);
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
    await openGame(page, title);
    await tapControl(page, 'Start');
    await captureScreen(page, captureName);
  }
});
