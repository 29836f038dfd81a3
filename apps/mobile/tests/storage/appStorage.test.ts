import { createStores } from '@/stores/createStores';
import { createDevice, launchStores } from '../support/device';
import { completePractice, getTopicQuestionIds } from '../support/storeActions';

async function createDeviceWithProgress() {
  const device = createDevice();
  const { stores } = await launchStores(device);
  completePractice(stores, getTopicQuestionIds(1, 3), 2);
  stores.flags.getState().toggle('q-01-001');
  stores.settings.getState().update({ theme: 'dark' });
  await stores.storage.flush();
  return device;
}

test('actions before the stores have loaded write nothing', async () => {
  const device = await createDeviceWithProgress();
  const storedValues = new Map(device.storageBackend.values);
  const stores = createStores(device.services);

  stores.settings.getState().update({ theme: 'light' });
  stores.flags.getState().toggle('q-02-002');
  completePractice(stores, getTopicQuestionIds(2, 1), 1);
  await stores.storage.flush();

  expect(device.storageBackend.values).toEqual(storedValues);
});

test('launch reads no record that the summary covers', async () => {
  const device = await createDeviceWithProgress();
  const getItem = jest.spyOn(device.storageBackend, 'getItem');

  await launchStores(device);

  const recordKeys = getItem.mock.calls.flat().filter((key) => key.includes('record/'));
  expect(recordKeys).toEqual(['progress1/record/3']);
});

test('an unreadable summary is rebuilt from the records', async () => {
  const device = await createDeviceWithProgress();
  device.storageBackend.values.set('progress1/summary', '{"formatVersion":1,"da');

  const { stores } = await launchStores(device);

  expect(stores.progress.getState().totalXp).toBe(20);
});

test('an unreadable value survives a later write to its key', async () => {
  const device = await createDeviceWithProgress();
  device.storageBackend.values.set('progress1/flags', 'garbled');
  const { stores } = await launchStores(device);

  stores.flags.getState().toggle('q-01-002');
  await stores.storage.flush();

  expect(device.storageBackend.values.get('unreadable/progress1/flags/1')).toBe('garbled');
});

test('a value with a newer format version is reported as unreadable', async () => {
  const device = await createDeviceWithProgress();
  device.storageBackend.values.set('progress1/flags', '{"formatVersion":2,"data":[]}');

  const { stores } = await launchStores(device);

  expect(stores.status.getState().hasUnreadableValue).toBe(true);
});

test('an unreadable generation pointer still opens the progress', async () => {
  const device = createDevice();
  const { stores } = await launchStores(device);
  await stores.replaceProgress([]);
  completePractice(stores, getTopicQuestionIds(1, 3), 3);
  await stores.storage.flush();
  device.storageBackend.values.set('progressPointer', '');

  const relaunch = await launchStores(device);

  expect(relaunch.stores.progress.getState().totalXp).toBe(30);
});

test('writes that failed on full storage are saved by the next flush', async () => {
  const device = createDevice();
  const { stores } = await launchStores(device);
  device.devSettings.setState({ isStorageFull: true });
  completePractice(stores, getTopicQuestionIds(1, 3), 3);
  await stores.storage.flush();
  device.devSettings.setState({ isStorageFull: false });

  await stores.storage.flush();

  expect((await launchStores(device)).stores.progress.getState().totalXp).toBe(30);
});
