import { launchStores } from '../support/device';
import {
  createGuidePack,
  createPackDevice,
  createQuestionPack,
  FIRST_CHAPTER,
  FIRST_QUESTION,
  getFirstStem,
  refreshPacks,
  runPackTasks,
} from '../support/packs';
import { completePractice, startFreeMock } from '../support/storeActions';

const CORRECTED_PACK = createQuestionPack({ stem: 'Corrected stem?' });

async function launchAndRefresh(packs) {
  const app = await launchStores(createPackDevice(packs));
  await refreshPacks(app);
  return app;
}

async function refreshDuringMock() {
  const app = await launchStores(createPackDevice([CORRECTED_PACK]));
  startFreeMock(app.stores);
  await refreshPacks(app);
  return app;
}

test('applies a newer question pack', async () => {
  expect(getFirstStem(await launchAndRefresh([CORRECTED_PACK]))).toBe('Corrected stem?');
});

test('applies a newer guide pack', async () => {
  const app = await launchAndRefresh([createGuidePack({ title: 'Corrected title' })]);

  const [chapter] = app.stores.content.getState().library.getChapters(FIRST_CHAPTER.topicId);

  expect(chapter.title).toBe('Corrected title');
});

test('applies a new chapter together with the question that links to it', async () => {
  const guidePack = createGuidePack({});
  guidePack.chapters.push({ ...FIRST_CHAPTER, id: 'ch-new' });
  const questionPack = createQuestionPack({ stem: 'Corrected stem?', chapterId: 'ch-new' });

  expect(getFirstStem(await launchAndRefresh([questionPack, guidePack]))).toBe('Corrected stem?');
});

test('does not download the version that is bundled', async () => {
  const app = await launchAndRefresh([createQuestionPack({}, 0)]);

  expect(app.services.packs.server.downloadRequests).toEqual([]);
});

test('reads only the index of an installed pack at launch', async () => {
  const app = await launchAndRefresh([CORRECTED_PACK]);
  const readText = jest.spyOn(app.services.packs.files, 'readText');

  await launchStores(app);

  expect(readText.mock.calls).toEqual([[expect.stringMatching(/index\.json$/)]]);
});

test('keeps the statistics through an update', async () => {
  const app = await launchStores(createPackDevice([CORRECTED_PACK]));
  completePractice(app.stores, [FIRST_QUESTION.id], 1);
  const expectedProgress = app.stores.progress.getState();

  await refreshPacks(app);

  expect((await launchStores(app)).stores.progress.getState()).toEqual(expectedProgress);
});

test('defers an update while a mock is in progress', async () => {
  expect(getFirstStem(await refreshDuringMock())).toBe(FIRST_QUESTION.stem);
});

test('still defers the update after a restart during the mock', async () => {
  const app = await launchStores(await refreshDuringMock());

  await refreshPacks(app);

  expect(getFirstStem(app)).toBe(FIRST_QUESTION.stem);
});

test('applies a deferred update when the mock is submitted', async () => {
  const app = await refreshDuringMock();

  app.stores.mock.getState().submit();
  await runPackTasks();

  expect(getFirstStem(app)).toBe('Corrected stem?');
});

test('prefers a newer bundled version to an older download', async () => {
  const app = await launchAndRefresh([CORRECTED_PACK]);

  app.services.content.questionPackVersion = CORRECTED_PACK.version + 1;

  expect(getFirstStem(await launchStores(app))).toBe(FIRST_QUESTION.stem);
});

describe('a pack that uses an image this app version lacks', () => {
  const pack = createQuestionPack({ stem: 'Corrected stem?', imageRef: 'diagram-unreleased' });

  test('is not applied', async () => {
    expect(getFirstStem(await launchAndRefresh([pack]))).toBe(FIRST_QUESTION.stem);
  });

  test('is downloaded only once', async () => {
    const app = await launchAndRefresh([pack]);

    await refreshPacks(await launchStores(app));

    expect(app.services.packs.server.downloadRequests).toHaveLength(1);
  });

  test('is validated only once per launch', async () => {
    const app = await launchAndRefresh([pack]);
    const readText = jest.spyOn(app.services.packs.files, 'readText');

    await refreshPacks(app);

    expect(readText).not.toHaveBeenCalled();
  });
});
