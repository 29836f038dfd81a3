import { expectText, fillMock, openApp, openMenuItem, openTab, tap } from '../support/app';
import { capture } from '../support/capture';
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
  await tap(page, /^Study language/);
  await tap(page, /^Română/, 'radio');
  await tap(page, 'Download Română');
  await page.getByRole('button', { name: 'Delete Română' }).waitFor();
  await page.reload();
});

test('practice and the guide', async ({ page }) => {
  await openTab(page, 'Practice');
  await tap(page, /^Hazardous Substances/);
  await tap(page, 'Start 10 questions');
  await capture(page, 'romanian-question');
  await page.getByRole('radio').last().click();
  await capture(page, 'romanian-explanation');
  await tap(page, /^Read more/);
  await capture(page, 'romanian-chapter');
  await page.reload();
  await openTab(page, 'Guide');
  await capture(page, 'romanian-guide');
});

test('a mock and its review', async ({ page }) => {
  await openTab(page, 'Mocks');
  await tap(page, /^Mock exam 2,/);
  await tap(page, 'Start exam');
  await tap(page, 'Show translation');
  await capture(page, 'romanian-mock');
  await fillMock(page, 44);
  for (const name of [/^All questions/, 'Submit exam', 'Submit now', 'Review answers'])
    await tap(page, name);
  await tap(page, 'Wrong only · 6', 'radio');
  await capture(page, 'romanian-review');
});

test('flashcards and signs', async ({ page }) => {
  await openMenuItem(page, 'Safety signs');
  await capture(page, 'romanian-signs');
  await tap(page, 'Back');
  await openMenuItem(page, 'Flashcards');
  await tap(page, /^PPE, /);
  await expectText(page, '1 of 50');
  await capture(page, 'romanian-card');
});

test('games', async ({ page }) => {
  for (const [captureName, title] of Object.entries(GAME_CAPTURES)) {
    await page.reload();
    await openGames(page);
    await openGame(page, title);
    await tap(page, 'Start');
    await capture(page, captureName);
  }
});
