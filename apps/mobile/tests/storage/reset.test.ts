import { exportProgress } from '@/stores/progressTransfer';
import { createDevice, launchStores } from '../support/device';
import { exerciseEveryFeature, readProgress } from '../support/everyFeature';
import { importProgress } from '../support/progressFiles';

async function launchWithEveryFeature() {
  const device = createDevice();
  const app = await launchStores(device);
  await exerciseEveryFeature(app);
  return { device, stores: app.stores };
}

test('reset leaves the progress of a fresh install', async () => {
  const { stores } = await launchWithEveryFeature();

  await stores.replaceProgress([]);

  expect(readProgress(stores)).toEqual(readProgress((await launchStores()).stores));
});

test('reset deletes every progress key and changes no other value', async () => {
  const { device, stores } = await launchWithEveryFeature();
  const deviceValues = [...device.storageBackend.values].filter(
    ([key]) => !key.startsWith('progress'),
  );

  await stores.replaceProgress([]);

  expect([...device.storageBackend.values].filter(([key]) => key !== 'progressPointer')).toEqual(
    deviceValues,
  );
});

test('reset keeps the entitlement', async () => {
  const { device, stores } = await launchWithEveryFeature();

  await stores.replaceProgress([]);

  const { entitlement } = (await launchStores(device)).stores;
  expect(entitlement.getState().entitlement.plan).toBe('lifetime');
});

test('reset keeps the settings, including the test date', async () => {
  const { device, stores } = await launchWithEveryFeature();

  await stores.replaceProgress([]);

  const { settings } = (await launchStores(device)).stores;
  expect(settings.getState().settings).toMatchObject({
    theme: 'dark',
    testDate: '2027-02-01',
    languageCode: 'ro',
  });
});

test('an import restores everything but the attempts in progress', async () => {
  const { stores } = await launchWithEveryFeature();
  const text = await exportProgress(stores, Date.now());
  const newStores = (await launchStores()).stores;

  await importProgress(newStores, text);

  const expectedProgress = readProgress(stores);
  expect(readProgress(newStores)).toEqual({
    ...expectedProgress,
    totals: { ...expectedProgress.totals, lastSequenceNumber: 5 },
    practice: null,
    mock: null,
  });
});
