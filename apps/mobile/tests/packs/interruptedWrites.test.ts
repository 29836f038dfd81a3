import { launchStores } from '../support/device';
import {
  createPackDevice,
  createQuestionPack,
  createTranslationPack,
  downloadLanguage,
  FIRST_QUESTION,
  getFirstStem,
  getTranslationPrefix,
  launchWithRomanian,
  refreshPacks,
} from '../support/packs';

/**
 * Runs `operation`, and returns the files as a kill would leave them: after each write, and halfway
 * through each write that adds bytes.
 */
async function recordFileStates({ services }, operation) {
  const { files } = services.packs;
  const states = [new Map(files.contents)];
  const spy = jest.spyOn(files, 'updateContents').mockImplementation((update) => {
    const previousState = states.at(-1);
    update(files.contents);
    for (const [path, bytes] of files.contents) {
      const previousLength = previousState.get(path)?.length ?? 0;
      if (bytes.length <= previousLength) continue;
      const truncatedBytes = bytes.slice(0, (previousLength + bytes.length) / 2);
      states.push(new Map(files.contents).set(path, truncatedBytes));
    }
    states.push(new Map(files.contents));
  });
  await operation();
  spy.mockRestore();
  return states;
}

/** Restarts from each state, and returns the results of `inspect` with repeats collapsed. */
async function inspectRestarts(app, states, inspect) {
  const results = [];
  for (const state of states) {
    app.services.packs.files.contents = new Map(state);
    const result = await inspect(await launchStores(app));
    if (result !== results.at(-1)) results.push(result);
  }
  return results;
}

/** Returns the distinct sources of the translations of topics 2 and up, which are not bundled. */
function listTranslationSources(app) {
  const prefixes = app.stores.content
    .getState()
    .library.questionSummaries.filter(({ topicId }) => topicId > 1)
    .map((question) => getTranslationPrefix(app, question) ?? 'English');
  return [...new Set(prefixes)].join();
}

describe('a kill at any write of a language update', () => {
  let app;
  let states;

  beforeEach(async () => {
    app = await launchWithRomanian();
    app.services.packs.server.publish(createTranslationPack({ version: 2 }));
    states = await recordFileStates(app, () => downloadLanguage(app));
  });

  test('leaves the whole old version or the whole new one', async () => {
    expect(await inspectRestarts(app, states, listTranslationSources)).toEqual([
      '[ro 1]',
      '[ro 2]',
    ]);
  });

  test('is completed by the next download, with no file left over', async () => {
    const results = await inspectRestarts(app, states, async (restartedApp) => {
      await downloadLanguage(restartedApp);
      const sources = listTranslationSources(await launchStores(restartedApp));
      return `${sources} ${app.services.packs.files.listNames().sort()}`;
    });

    expect(results).toEqual(['[ro 2] ro.2.installed,ro.2.staged']);
  });
});

test('a kill at any write of an English update leaves the old question or the new one', async () => {
  const app = await launchStores(createPackDevice([createQuestionPack({ stem: 'Corrected?' })]));
  const states = await recordFileStates(app, () => refreshPacks(app));

  const stems = await inspectRestarts(app, states, getFirstStem);

  expect(stems).toEqual([FIRST_QUESTION.stem, 'Corrected?']);
});

test('a kill at any write of a deletion leaves the whole pack or no file', async () => {
  const app = await launchWithRomanian();
  const { files } = app.services.packs;
  const fileCount = files.contents.size;
  const states = await recordFileStates(app, () =>
    app.stores.packs.getState().deleteLanguage('ro'),
  );

  expect(await inspectRestarts(app, states, () => files.contents.size)).toEqual([fileCount, 0]);
});
