import { MemoryKeyValueStore } from '@/dev/fakes/MemoryKeyValueStore';
import { createSeededRandom } from '@/domain/random';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { getRecordKey } from '@/storage/historyKeys';
import { createDevice, launchStores, library } from '../support/device';
import { addHighlight, readProgress } from '../support/everyFeature';
import {
  answerPracticeQuestion,
  getOptionIndex,
  getTopicQuestionIds,
  startFreeMock,
} from '../support/storeActions';

const ACTION_COUNT = 120;

/** Keeps a copy of the disk after each write: what a kill at that moment would leave. */
class RecordingStore extends MemoryKeyValueStore {
  snapshots = [];

  async setItem(key, value) {
    await super.setItem(key, value);
    this.snapshots.push(new Map(this.values));
  }

  async removeItem(key) {
    await super.removeItem(key);
    this.snapshots.push(new Map(this.values));
  }
}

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
    // A reset, or an import.
    () =>
      random() < 0.5
        ? stores.replaceProgress([])
        : loadSampleHistory({ dayCount: 2, answerCount: 30, mockCount: 0 }),
  ];
}

async function readSavedWork(stores) {
  const { totals, practice, mock, ...otherValues } = readProgress(stores);
  const records = [];
  for (let sequenceNumber = 1; sequenceNumber <= totals.lastSequenceNumber; sequenceNumber++) {
    records.push(await stores.storage.read(getRecordKey(sequenceNumber)));
  }
  const answers = [...records, practice, mock]
    .flatMap((holder) => holder?.attempt ?? [])
    .flatMap(({ id, answers: attemptAnswers }) =>
      attemptAnswers
        .filter(({ chosenIndex }) => chosenIndex !== null)
        .map(({ questionId, chosenIndex }) => `${id} ${questionId} ${chosenIndex}`),
    );
  return {
    answers: answers.sort(),
    gameRuns: records.flatMap((record) => record.gameRun ?? []),
    ...otherValues,
  };
}

/** Returns one entry for each write that a seeded sequence of user actions makes. */
async function listCutOffs(seed) {
  const random = createSeededRandom(seed);
  const storageBackend = new RecordingStore();
  const app = await launchStores(createDevice({ storageBackend }));
  const actions = createActions(app, random);
  const cutOffs = [];
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    const workBefore = await readSavedWork(app.stores);
    await actions[Math.floor(random() * actions.length)]();
    await app.stores.storage.flush();
    const workAfter = await readSavedWork(app.stores);
    const { clockOffsetMs } = app.devSettings.getState();
    const snapshots = storageBackend.snapshots.splice(0);
    cutOffs.push(
      ...snapshots.map((values, index) => ({
        values,
        clockOffsetMs,
        allowedWork: index === snapshots.length - 1 ? [workAfter] : [workBefore, workAfter],
      })),
    );
  }
  return cutOffs;
}

async function restartFrom(values, clockOffsetMs) {
  const device = createDevice({ storageBackend: new MemoryKeyValueStore(new Map(values)) });
  device.devSettings.setState({ clockOffsetMs });
  return (await launchStores(device)).stores;
}

describe.each(['first', 'second', 'third'])(
  'a restart after each write, with seed "%s"',
  (seed) => {
    test('finds all the work from before the interrupted action, or all from after it', async () => {
      const cutOffs = await listCutOffs(seed);
      expect(cutOffs.length).toBeGreaterThan(ACTION_COUNT);

      for (const { values, clockOffsetMs, allowedWork } of cutOffs) {
        expect(allowedWork).toContainEqual(
          await readSavedWork(await restartFrom(values, clockOffsetMs)),
        );
      }
    });

    test('has the XP, streak and statistics that the history rebuilds', async () => {
      for (const { values, clockOffsetMs } of await listCutOffs(seed)) {
        const valuesWithoutSummary = [...values].filter(([key]) => !key.endsWith('/summary'));
        const stores = await restartFrom(values, clockOffsetMs);
        const rebuiltStores = await restartFrom(valuesWithoutSummary, clockOffsetMs);

        expect(stores.progress.getState()).toEqual(rebuiltStores.progress.getState());
      }
    });
  },
);
