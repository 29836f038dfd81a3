import { createSeededRandom } from '@/domain/random';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { launchStores, library } from '../support/device';
import { addHighlight } from '../support/everyFeature';
import { createPackDevice } from '../support/packs';
import {
  answerPracticeQuestion,
  getOptionIndex,
  getTopicQuestionIds,
  startFreeMock,
} from '../support/storeActions';
import { launchFromDiskState, readUserData, recordDiskStates } from './diskStates';

const ACTION_COUNT = 120;

function createActions({ stores, moveClock, loadSampleHistory }, random) {
  const pickIndex = (count) => Math.floor(random() * count);
  const pickQuestionId = () => getTopicQuestionIds(1, 5)[pickIndex(5)];

  function answerPractice() {
    const { session, start } = stores.practice.getState();
    if (session) answerPracticeQuestion(stores, random() < 0.7);
    else start({ title: 'Practice', questionIds: getTopicQuestionIds(1, 5) });
  }

  function answerMock() {
    const { session, answer } = stores.mock.getState();
    if (!session) return startFreeMock(stores);
    const question = library.getQuestion(session.attempt.answers[pickIndex(50)].questionId);
    answer(question, getOptionIndex(question, random() < 0.7));
  }

  return [
    ...Array(6).fill(answerPractice),
    ...Array(6).fill(answerMock),
    () => stores.practice.getState().finish(),
    () =>
      stores.practice.getState().start({ title: 'Other', questionIds: getTopicQuestionIds(2, 5) }),
    () => stores.mock.getState().submit(),
    () => stores.mock.getState().abandon(),
    () => moveClock(DAY_MS),
    () => moveClock(20 * MINUTE_MS),
    () => stores.flags.getState().toggle(pickQuestionId()),
    () => stores.cards.getState().markCard(pickQuestionId(), 'know'),
    () => stores.history.getState().recordGameRun('quickFire', pickIndex(600)),
    () => stores.guide.getState().savePosition('ch-01-1', pickIndex(5)),
    () => addHighlight(stores, pickIndex(5)),
    () => stores.replaceProgress([]),
    () => loadSampleHistory({ dayCount: 2, answerCount: 30, mockCount: 0 }),
  ];
}

/** Returns one entry for each write that a seeded sequence of user actions makes. */
async function listCutOffs(seed) {
  const random = createSeededRandom(seed);
  const app = await launchStores(createPackDevice([]));
  const actions = createActions(app, random);
  const cutOffs = [];
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    const dataBefore = await readUserData(app);
    const diskStates = await recordDiskStates(app, actions[Math.floor(random() * actions.length)]);
    const dataAfter = await readUserData(app);
    for (const diskState of diskStates) {
      const isLastWrite = diskState === diskStates.at(-1);
      cutOffs.push({ diskState, allowedData: isLastWrite ? [dataAfter] : [dataBefore, dataAfter] });
    }
  }
  return cutOffs;
}

function removeSummary(diskState) {
  const values = new Map([...diskState.values].filter(([key]) => !key.endsWith('/summary')));
  return { ...diskState, values };
}

describe.each(['first', 'second', 'third'])(
  'a restart after each write, with seed "%s"',
  (seed) => {
    test('finds all the data from before the interrupted action, or all from after it', async () => {
      const cutOffs = await listCutOffs(seed);
      expect(cutOffs.length).toBeGreaterThan(ACTION_COUNT);

      for (const { diskState, allowedData } of cutOffs) {
        expect(allowedData).toContainEqual(
          await readUserData(await launchFromDiskState(diskState)),
        );
      }
    });

    test('has the XP, streak and statistics that the history rebuilds', async () => {
      for (const { diskState } of await listCutOffs(seed)) {
        const app = await launchFromDiskState(diskState);
        const rebuiltApp = await launchFromDiskState(removeSummary(diskState));

        expect(app.stores.progress.getState()).toEqual(rebuiltApp.stores.progress.getState());
      }
    });
  },
);
