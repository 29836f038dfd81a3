import path from 'node:path';
import { test } from '@playwright/test';
import { openApp, tap, TWO_WEEK_HISTORY } from '../support/app';
import { capture } from '../support/capture';
import {
  answerQuickFire,
  dragFirstKitItem,
  games,
  getShownRule,
  getShownScene,
  openGame,
  openGames,
  pairFirstSign,
  swipeStatement,
  tapScene,
} from '../support/games';

test.beforeEach(async ({ page }) => {
  await openApp(page, { history: TWO_WEEK_HISTORY });
  await openGames(page);
});

test('Sign Match and the hub', async ({ page }) => {
  await openGame(page, 'Sign Match');
  await tap(page, 'Start');
  for (const isCorrect of [true, true, false]) await pairFirstSign(page, isCorrect);
  await capture(page, 'game-sign-match');
  for (let index = 0; index < 13; index++) await pairFirstSign(page);
  await capture(page, 'game-summary');
  await tap(page, 'All games');
  await capture(page, 'games-hub');
});

test('True/False Sprint', async ({ page }) => {
  await openGame(page, 'True/False Sprint');
  await capture(page, 'game-how-to');
  await tap(page, 'Start');
  for (let index = 0; index < 3; index++) await swipeStatement(page);
  await capture(page, 'game-sprint');
  await swipeStatement(page, false);
  await capture(page, 'game-sprint-wrong');
  await tap(page, 'Pause');
  await capture(page, 'game-paused');
});

test('Hazard Spot', async ({ page }) => {
  await openGame(page, 'Hazard Spot');
  await tap(page, 'Start');
  const scene = await getShownScene(page);
  for (const point of [{ x: 345, y: 15 }, ...scene.hazards.slice(0, 2)]) {
    await tapScene(page, scene, point);
  }
  await capture(page, 'game-hazard-spot');
  await tap(page, 'Give up and show the rest');
  await capture(page, 'game-hazard-spot-revealed');
  await tap(page, 'Pause');
  await tap(page, 'Leave');
  await openGame(page, 'Hazard Spot');
  await tap(page, 'Play in words', 'switch');
  await tap(page, 'Start');
  await capture(page, 'game-hazard-spot-words');
});

test('every Hazard Spot scene at 320 pt', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openGame(page, 'Hazard Spot');
  await tap(page, 'Start');
  const remainingIds = new Set(games.scenes.map(({ id }) => id));
  while (remainingIds.size > 0) {
    const { id } = await getShownScene(page);
    if (remainingIds.delete(id)) {
      await page.screenshot({ path: path.join(import.meta.dirname, `../screenshots/${id}.png`) });
    }
    await tap(page, 'Pause');
    await tap(page, 'Restart');
  }
});

test('Sort the PPE', async ({ page }) => {
  await openGame(page, 'Sort the PPE');
  await capture(page, 'game-how-to-artwork');
  await tap(page, 'Start');
  for (const isCorrect of [true, false]) await dragFirstKitItem(page, isCorrect);
  await page.getByRole('radio').first().click();
  await capture(page, 'game-ppe');
  for (let index = 0; index < 4; index++) await dragFirstKitItem(page);
  await capture(page, 'game-ppe-sorted');
});

test('Rule Fill-in', async ({ page }) => {
  await openGame(page, 'Rule Fill-in');
  await tap(page, 'Start');
  const { answers, distractors } = await getShownRule(page);
  await tap(page, answers[0]);
  await capture(page, 'game-fill-in');
  await tap(page, distractors[0]);
  await tap(page, 'Check');
  await capture(page, 'game-fill-in-wrong');
});

test('Quick Fire', async ({ page }) => {
  await openGame(page, 'Quick Fire');
  await tap(page, 'Start');
  await answerQuickFire(page);
  await answerQuickFire(page, false);
  await capture(page, 'game-quick-fire-wrong');
  await tap(page, 'Next question');
  await capture(page, 'game-quick-fire');
});
