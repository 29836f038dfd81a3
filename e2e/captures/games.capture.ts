import { test } from '@playwright/test';
import { expectText, moveClock, openApp, tapControl, TWO_WEEK_HISTORY } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture';
import {
  answerQuickFire,
  dragFirstKitItem,
  games,
  getShownRule,
  getShownScene,
  openGame,
  openGames,
  pairFirstSign,
  startGame,
  swipeStatement,
  tapScene,
} from '../support/games';
import { MINUTE_MS } from '../support/time';

test.beforeEach(async ({ page }) => {
  await openApp(page, { history: TWO_WEEK_HISTORY });
  await openGames(page);
});

test('Sign Match and the hub', async ({ page }) => {
  await startGame(page, 'Sign Match');
  for (const isCorrect of [true, true, false]) await pairFirstSign(page, isCorrect);
  await captureScreen(page, 'game-sign-match');
  for (let index = 0; index < 13; index++) await pairFirstSign(page);
  await captureScreen(page, 'game-summary');
  await tapControl(page, 'All games');
  await captureScreen(page, 'games-hub');
});

test('True/False Sprint', async ({ page }) => {
  await openGame(page, 'True/False Sprint');
  await captureScreen(page, 'game-how-to');
  await tapControl(page, 'Start');
  for (let index = 0; index < 3; index++) await swipeStatement(page);
  await captureScreen(page, 'game-sprint');
  await swipeStatement(page, false);
  await captureScreen(page, 'game-sprint-wrong');
  await tapControl(page, 'Pause');
  await captureScreen(page, 'game-paused');
});

test('Hazard Spot', async ({ page }) => {
  await startGame(page, 'Hazard Spot');
  const scene = await getShownScene(page);
  for (const point of [{ x: 345, y: 15 }, ...scene.hazards.slice(0, 2)]) {
    await tapScene(page, scene, point);
  }
  await captureScreen(page, 'game-hazard-spot');
  await tapControl(page, 'Give up and show the rest');
  await captureScreen(page, 'game-hazard-spot-revealed');
  await tapControl(page, 'Pause');
  await tapControl(page, 'Leave');
  await openGame(page, 'Hazard Spot');
  await tapControl(page, 'Play in words', 'switch');
  await tapControl(page, 'Start');
  await captureScreen(page, 'game-hazard-spot-words');
});

test('every Hazard Spot scene at 320 pt', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startGame(page, 'Hazard Spot');
  const remainingIds = new Set(games.scenes.map(({ id }) => id));
  while (remainingIds.size > 0) {
    const { id } = await getShownScene(page);
    if (remainingIds.delete(id)) {
      await saveScreenshot(page, id);
    }
    await tapControl(page, 'Pause');
    await tapControl(page, 'Restart');
  }
});

test('Sort the PPE', async ({ page }) => {
  await openGame(page, 'Sort the PPE');
  await captureScreen(page, 'game-how-to-artwork');
  await tapControl(page, 'Start');
  for (const isCorrect of [true, false]) await dragFirstKitItem(page, isCorrect);
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'game-ppe');
  for (let index = 0; index < 4; index++) await dragFirstKitItem(page);
  await captureScreen(page, 'game-ppe-sorted');
});

test('Rule Fill-in', async ({ page }) => {
  await startGame(page, 'Rule Fill-in');
  const { answers, distractors } = await getShownRule(page);
  await tapControl(page, answers[0]);
  await captureScreen(page, 'game-fill-in');
  await tapControl(page, distractors[0]);
  await tapControl(page, 'Check');
  await captureScreen(page, 'game-fill-in-wrong');
});

test('Quick Fire', async ({ page }) => {
  await startGame(page, 'Quick Fire');
  await answerQuickFire(page);
  await answerQuickFire(page, false);
  await captureScreen(page, 'game-quick-fire-wrong');
  await tapControl(page, 'Next question');
  await captureScreen(page, 'game-quick-fire');
});

test('a Quick Fire question that times out', async ({ page }) => {
  await startGame(page, 'Quick Fire');
  await moveClock(page, MINUTE_MS);
  await expectText(page, /^Out of time/);
  await captureScreen(page, 'game-quick-fire-timeout');
});

test('a round with no answer', async ({ page }) => {
  await startGame(page, 'True/False Sprint');
  await moveClock(page, MINUTE_MS);
  await expectText(page, /^Time ran out/);
  await captureScreen(page, 'game-summary-no-answers');
});

test('a faultless round', async ({ page }) => {
  await startGame(page, 'Rule Fill-in');
  for (let index = 0; index < 6; index++) {
    for (const answer of (await getShownRule(page)).answers) await tapControl(page, answer);
    await tapControl(page, 'Check');
    if (index === 0) await captureScreen(page, 'game-fill-in-right');
    await tapControl(page, /^(Next rule|See results)$/);
  }
  await captureScreen(page, 'game-summary-faultless');
});
