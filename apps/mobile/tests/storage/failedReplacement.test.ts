import { MemoryKeyValueStore } from '@/dev/fakes/MemoryKeyValueStore';
import { MINUTE_MS } from '@/domain/time';
import { CARDS_KEY } from '@/storage/cardKeys';
import { FLAGS_KEY } from '@/storage/flagKeys';
import { createDevice, launchStores } from '../support/device';
import { startFreeMock } from '../support/storeActions';

const ENTRIES = [
  { key: FLAGS_KEY, value: ['q-01-001'] },
  { key: CARDS_KEY, value: {} },
];

/** Launches on a store that calls `interruptWrite` before it writes the second of `ENTRIES`. */
async function launchWithInterruption(interruptWrite) {
  class InterruptedStore extends MemoryKeyValueStore {
    async setItem(key, value) {
      if (key === 'progress2/cards') await interruptWrite();
      await super.setItem(key, value);
    }
  }
  return launchStores(createDevice({ storageBackend: new InterruptedStore() }));
}

function throwStorageError() {
  throw new Error('No space left on device');
}

function listImportedKeys({ storageBackend }) {
  return [...storageBackend.values.keys()].filter((key) => key.startsWith('progress2/'));
}

test('a failed import removes the values that it wrote', async () => {
  const app = await launchWithInterruption(throwStorageError);

  await expect(app.stores.replaceProgress(ENTRIES)).rejects.toThrow('No space left on device');

  expect(listImportedKeys(app)).toEqual([]);
});

test('the launch after a kill during an import removes the values that it wrote', async () => {
  const app = await launchWithInterruption(() => new Promise(() => {}));
  void app.stores.replaceProgress(ENTRIES);
  await jest.advanceTimersByTimeAsync(0);

  await launchStores(app);

  expect(listImportedKeys(app)).toEqual([]);
});

test('a mock that expires during a failed import is stored', async () => {
  const app = await launchWithInterruption(() => {
    app.moveClock(45 * MINUTE_MS);
    throwStorageError();
  });
  startFreeMock(app.stores);

  await expect(app.stores.replaceProgress(ENTRIES)).rejects.toThrow('No space left on device');

  expect(await app.stores.history.getState().readAttempt(1)).toMatchObject({ state: 'expired' });
});

test('a mock that expires during a successful import is not stored', async () => {
  const app = await launchWithInterruption(() => app.moveClock(45 * MINUTE_MS));
  startFreeMock(app.stores);

  await app.stores.replaceProgress(ENTRIES);

  expect(await app.stores.history.getState().readAttempt(1)).toBeNull();
});
