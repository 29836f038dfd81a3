import { computeSourceHash } from '@hardhat-ready/content';
import { bundledContent } from '@hardhat-ready/content/bundle';
import { createDevice, launchStores, library } from './device';

const questions = library.topics.flatMap(({ id }) => bundledContent.loadQuestions(id));
const chapters = library.topics.flatMap(({ id }) => bundledContent.loadChapters(id));

export const FIRST_QUESTION = questions[0];
export const LAST_QUESTION = questions.at(-1);
export const FIRST_CHAPTER = chapters[0];

/** Each stem is the English one after `prefix`, so no test depends on a real translation. */
export function createTranslationPack({
  code = 'ro',
  name = 'Română',
  version = 1,
  prefix = `[${code} ${version}]`,
  sourceQuestions = questions,
} = {}) {
  const items = sourceQuestions.map((question) => ({
    id: question.id,
    sourceHash: computeSourceHash(question),
    stem: `${prefix} ${question.stem}`,
  }));
  return { formatVersion: 1, kind: 'translation', code, name, version, items };
}

/** The next version of the English questions, with `changes` applied to the first. */
export function createQuestionPack(changes, versionOffset = 1) {
  return {
    formatVersion: 1,
    kind: 'questions',
    code: 'en-questions',
    name: 'English questions',
    version: bundledContent.questionPackVersion + versionOffset,
    questions: [{ ...FIRST_QUESTION, ...changes }, ...questions.slice(1)],
    mockExams: bundledContent.mockExams,
  };
}

export function createGuidePack(changes) {
  return {
    formatVersion: 1,
    kind: 'guide',
    code: 'en-guide',
    name: 'English guide',
    version: bundledContent.guidePackVersion + 1,
    chapters: [{ ...FIRST_CHAPTER, ...changes }, ...chapters.slice(1)],
  };
}

/** A device that bundles topic 1 in Romanian, and whose server has `publishedPacks`. */
export function createPackDevice(publishedPacks = [createTranslationPack()], bundledVersion = 1) {
  const sourceQuestions = bundledContent.loadQuestions(1);
  const language = {
    code: 'ro',
    name: 'Română',
    englishName: 'Romanian',
    version: bundledVersion,
    loadPack: () => createTranslationPack({ prefix: '[bundled]', sourceQuestions }),
  };
  const device = createDevice({ content: { ...bundledContent, languages: [language] } });
  for (const pack of publishedPacks) device.services.packs.server.publish(pack);
  return device;
}

/** Runs the timers on which an installation yields. */
export function runPackTasks() {
  return jest.advanceTimersByTimeAsync(1000);
}

export async function downloadLanguage({ stores }, code = 'ro') {
  void stores.packs.getState().downloadLanguage(code);
  await runPackTasks();
}

export async function refreshPacks({ stores }) {
  void stores.packs.getState().refresh();
  await runPackTasks();
}

/** Launches with Romanian selected and its published pack installed. */
export async function launchWithRomanian(device = createPackDevice()) {
  const app = await launchStores(device);
  app.stores.packs.getState().selectLanguage('ro');
  await downloadLanguage(app);
  return app;
}

/** Returns the `[…]` prefix of the question's translated stem. */
export function getTranslationPrefix({ stores }, question) {
  return stores.content
    .getState()
    .getTranslations()
    .get(question.id)
    ?.stem.match(/^\[.*?\]/)[0];
}

export function getFirstStem({ stores }) {
  return stores.content.getState().library.getQuestion(FIRST_QUESTION.id).stem;
}
