import { isDeepStrictEqual } from 'node:util';
import { launchStores } from '../support/device';
import { addHighlight, exerciseEveryFeature } from '../support/everyFeature';
import {
  createPackDevice,
  createQuestionPack,
  createTranslationPack,
  downloadLanguage,
  refreshPacks,
} from '../support/packs';
import { importProgress } from '../support/progressFiles';
import { answerMockQuestions, answerPracticeQuestion } from '../support/storeActions';
import { launchFromDiskState, readUserData, recordDiskStates } from './diskStates';
import progressFile from './fixtures/progress-file-1.json';

/** Differs from the data of `exerciseEveryFeature` in its history and in every other value. */
const IMPORTED_TEXT = JSON.stringify({
  ...progressFile,
  records: progressFile.records.filter(({ type }) => type !== 'gameRun'),
  values: {
    flags: ['q-03-003'],
    cards: { 'q-03-003': { box: 'learning', updatedAt: 1 } },
    guideProgress: { readChapterIds: ['ch-03-1'], paragraphIndexes: {}, lastChapterId: null },
    highlights: [{ ...progressFile.values.highlights[0], id: 'imported' }],
  },
});

function deleteHighlight({ stores }) {
  const { highlights, remove } = stores.highlights.getState();
  remove(highlights[0].id);
}

function installLanguage(app) {
  app.services.packs.server.publish(createTranslationPack());
  return downloadLanguage(app);
}

function installEnglishUpdate(app) {
  // An English update waits for the mock in progress.
  app.stores.mock.getState().abandon();
  app.services.packs.server.publish(createQuestionPack({ stem: 'Corrected?' }));
  return refreshPacks(app);
}

test.each([
  ['a practice answer', ({ stores }) => answerPracticeQuestion(stores, true)],
  ['a mock answer', ({ stores }) => answerMockQuestions(stores, 0, 1)],
  ['a mock submission', ({ stores }) => stores.mock.getState().submit()],
  ['a flag', ({ stores }) => stores.flags.getState().toggle('q-02-002')],
  ['a card mark', ({ stores }) => stores.cards.getState().markCard('q-02-002', 'learning')],
  ['a card undo', ({ stores }) => stores.cards.getState().restoreMark('q-01-002', undefined)],
  ['a game run', ({ stores }) => stores.history.getState().recordGameRun('quickFire', 300)],
  ['a reading position', ({ stores }) => stores.guide.getState().savePosition('ch-02-1', 3)],
  ['a new highlight', ({ stores }) => addHighlight(stores, 1)],
  ['a highlight deletion', deleteHighlight],
  ['a reset', ({ stores }) => stores.replaceProgress([])],
  ['an import', ({ stores }) => importProgress(stores, IMPORTED_TEXT)],
  ['a language installation', installLanguage],
  ['an English update', installEnglishUpdate],
])(
  'a kill at any write of %s leaves the data from before it or after it',
  async (_name, action) => {
    const app = await launchStores(createPackDevice([]));
    await exerciseEveryFeature(app);
    const dataBefore = await readUserData(app);
    const diskStates = await recordDiskStates(app, () => action(app));
    const dataAfter = await readUserData(app);

    const distinctData = [dataBefore];
    for (const diskState of diskStates) {
      const data = await readUserData(await launchFromDiskState(diskState));
      if (!isDeepStrictEqual(data, distinctData.at(-1))) distinctData.push(data);
    }

    expect(distinctData).toEqual([dataBefore, dataAfter]);
  },
);
