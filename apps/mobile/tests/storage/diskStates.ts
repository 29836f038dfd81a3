import { getRecordKey } from '@/storage/historyKeys';
import { launchStores } from '../support/device';
import { readProgress } from '../support/everyFeature';
import {
  createPackDevice,
  getFirstStem,
  getTranslationPrefix,
  LAST_QUESTION,
} from '../support/packs';

/** Returns a copy of what a kill at this moment would leave on the device. */
function copyDiskState({ storageBackend, services, devSettings }) {
  return {
    values: new Map(storageBackend.values),
    files: new Map(services.packs.files.contents),
    clockOffsetMs: devSettings.getState().clockOffsetMs,
  };
}

/** Runs `action`, and resolves to the disk state after each of its value and file writes. */
export async function recordDiskStates(app, action) {
  const diskStates = [];

  function spyOnWrites(store, methodName) {
    const write = store[methodName].bind(store);
    return jest.spyOn(store, methodName).mockImplementation((...parameters) => {
      // The memory stores apply a write before they return.
      const result = write(...parameters);
      diskStates.push(copyDiskState(app));
      return result;
    });
  }

  const spies = [
    spyOnWrites(app.storageBackend, 'setItem'),
    spyOnWrites(app.storageBackend, 'removeItem'),
    spyOnWrites(app.services.packs.files, 'updateContents'),
  ];
  await action();
  await app.stores.storage.flush();
  for (const spy of spies) spy.mockRestore();
  return diskStates;
}

export function launchFromDiskState({ values, files, clockOffsetMs }) {
  const device = createPackDevice([]);
  for (const [key, value] of values) device.storageBackend.values.set(key, value);
  device.services.packs.files.contents = new Map(files);
  device.devSettings.setState({ clockOffsetMs });
  return launchStores(device);
}

function listAnswers({ id, answers }) {
  return answers
    .filter(({ chosenIndex }) => chosenIndex !== null)
    .map(({ questionId, chosenIndex }) => `${id} ${questionId} ${chosenIndex}`);
}

/**
 * Returns the data that one action must change atomically. It omits the streak, because an active
 * day is a record of its own.
 */
export async function readUserData(app) {
  const { totals, practice, mock, ...otherProgress } = readProgress(app.stores);
  const records = [];
  for (let sequenceNumber = 1; sequenceNumber <= totals.lastSequenceNumber; sequenceNumber++) {
    records.push(await app.stores.storage.read(getRecordKey(sequenceNumber)));
  }
  const attempts = [...records, practice, mock].flatMap((source) => source?.attempt ?? []);
  return {
    ...otherProgress,
    totalXp: totals.totalXp,
    mockCount: totals.mockCount,
    answers: attempts.flatMap(listAnswers).sort(),
    gameRuns: records.flatMap((record) => record.gameRun ?? []),
    englishStem: getFirstStem(app),
    translationPrefix: getTranslationPrefix(app, LAST_QUESTION),
  };
}
