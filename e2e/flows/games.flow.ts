import { expect, test } from '@playwright/test';
import { moveClock, openApp, tapControl } from '../support/app';
import {
  answerQuickFire,
  dragFirstKitItem,
  getShownRule,
  getShownScene,
  openGames,
  pairFirstSign,
  startGame,
  swipeStatement,
  tapScene,
} from '../support/games';
import { MINUTE_MS } from '../support/time';

// Layout animations run only with motion on, and the games rely on them more than other screens.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function repeatAction(count, action) {
  for (let index = 0; index < count; index++) await action();
}

async function expectScore(page, score) {
  await expect(page.getByRole('heading', { name: `${score} points` })).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openGames(page);
});

test('Sign Match scores 540 for 15 pairs with no miss', async ({ page }) => {
  await startGame(page, 'Sign Match');
  await repeatAction(15, () => pairFirstSign(page));
  await expectScore(page, 540);
});

test('True/False Sprint scores 50 for 4 right swipes when time runs out', async ({ page }) => {
  await startGame(page, 'True/False Sprint');
  await repeatAction(4, () => swipeStatement(page));
  await moveClock(page, MINUTE_MS);
  await expectScore(page, 50);
});

test('Hazard Spot scores 450 for 5 finds in each scene', async ({ page }) => {
  await startGame(page, 'Hazard Spot');
  for (const buttonTitle of ['Next scene', 'See results']) {
    const scene = await getShownScene(page);
    for (const hazard of scene.hazards.slice(0, 5)) await tapScene(page, scene, hazard);
    if (scene.hazards.length > 5) await tapControl(page, 'Give up and show the rest');
    await tapControl(page, buttonTitle);
  }
  await expectScore(page, 450);
});

test('Sort the PPE scores 540 for 18 items dragged to the right box', async ({ page }) => {
  await startGame(page, 'Sort the PPE');
  for (const buttonTitle of ['Next job', 'Next job', 'See results']) {
    await repeatAction(6, () => dragFirstKitItem(page));
    await tapControl(page, buttonTitle);
  }
  await expectScore(page, 540);
});

test('Rule Fill-in scores 540 for 6 right rules', async ({ page }) => {
  await startGame(page, 'Rule Fill-in');
  await repeatAction(6, async () => {
    for (const answer of (await getShownRule(page)).answers) await tapControl(page, answer);
    await tapControl(page, 'Check');
    await tapControl(page, /^(Next rule|See results)$/);
  });
  await expectScore(page, 540);
});

test('Quick Fire scores 540 for 15 right answers', async ({ page }) => {
  await startGame(page, 'Quick Fire');
  await repeatAction(15, () => answerQuickFire(page));
  await expectScore(page, 540);
});
