import { bundledContent } from '@hardhat-ready/content/bundle';
import { tapControl } from './app';

export const games = bundledContent.loadGames();
const signs = bundledContent.loadImages().filter(({ kind }) => kind === 'sign');
const questions = bundledContent.topics.flatMap(({ id }) => bundledContent.loadQuestions(id));

export function openGames(page) {
  return tapControl(page, /^Games, /);
}

export function openGame(page, title) {
  return tapControl(page, new RegExp(`^${title}, `));
}

/** Starts a round from the games hub. */
export async function startGame(page, title) {
  await openGame(page, title);
  await tapControl(page, 'Start');
}

function getLabels(locator) {
  return locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

async function getHeadingText(page) {
  const heading = page.getByRole('heading').last();
  return (await heading.getAttribute('aria-label')) ?? heading.textContent();
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
  await page.waitForTimeout(350);
}

export async function pairFirstSign(page, isCorrect = true) {
  const labels = await getLabels(page.getByRole('checkbox'));
  const [sign, otherSign] = signs.filter(({ description }) => labels.includes(description));
  await tapControl(page, sign.description, 'checkbox');
  await tapControl(page, (isCorrect ? sign : otherSign).meaning, 'checkbox');
}

export async function swipeStatement(page, isCorrect = true) {
  const text = await getHeadingText(page);
  const { isTrue } = games.statements.find(({ statement }) => statement === text);
  const from = await getCenter(page.getByRole('heading').last());
  await dragPointer(page, from, { ...from, x: from.x + (isTrue === isCorrect ? 150 : -150) });
}

export async function getShownScene(page) {
  const labels = await getLabels(page.getByRole('img'));
  const scene = games.scenes.find(({ description }) => labels.includes(description));
  return { ...scene, hazards: games.hazards.filter(({ sceneId }) => sceneId === scene.id) };
}

/** `x` and `y` are in the scene's viewBox units. */
export async function tapScene(page, scene, { x, y }) {
  const picture = page.getByRole('img', { name: scene.description });
  const scale = (await picture.boundingBox()).width / scene.width;
  await picture.click({ position: { x: x * scale, y: y * scale }, force: true });
  await page.waitForTimeout(100);
}

export async function dragFirstKitItem(page, isCorrect = true) {
  const text = await getHeadingText(page);
  const job = games.ppeJobs.find(({ description }) => description === text);
  const tile = page.getByRole('radio').first();
  const [label] = await getLabels(tile);
  const item = games.ppeItems.find(({ name }) => name === label);
  const { isWorn } = games.ppePlacements.find(
    ({ jobId, itemId }) => jobId === job.id && itemId === item.id,
  );
  const box = page.getByRole('button', {
    name: isWorn === isCorrect ? 'Wear it' : 'Not for this job',
  });
  await dragPointer(page, await getCenter(tile), await getCenter(box));
}

export async function getShownRule(page) {
  const sentence = await getHeadingText(page);
  return games.rules.find(({ text }) => text.replace(/\{\d\}/g, 'blank') === sentence);
}

export async function answerQuickFire(page, isCorrect = true) {
  const text = await getHeadingText(page);
  const labels = await getLabels(page.getByRole('button'));
  const { options, correctIndex } = questions.find(
    (question) => question.stem === text && labels.includes(question.options[0]),
  );
  await tapControl(page, options[(correctIndex + (isCorrect ? 0 : 1)) % options.length]);
}
