import { exportProgress, previewImport } from '@/stores/progressTransfer';
import { createDevice, launchStores } from '../support/device';
import { exerciseEveryFeature, readProgress } from '../support/everyFeature';

async function launchUsedApp() {
  const device = createDevice();
  const app = await launchStores(device);
  await exerciseEveryFeature(app);
  return { device, stores: app.stores };
}

test('reset leaves the progress of a fresh install', async () => {
  const { stores } = await launchUsedApp();

  await stores.replaceProgress([]);

  expect(readProgress(stores)).toEqual(readProgress((await launchStores()).stores));
});

test('reset deletes every progress key and changes no other value', async () => {
  const { device, stores } = await launchUsedApp();
  const deviceValues = [...device.storageBackend.values].filter(
    ([key]) => !key.startsWith('progress'),
  );

  await stores.replaceProgress([]);

  expect([...device.storageBackend.values].filter(([key]) => key !== 'progressPointer')).toEqual(
    deviceValues,
  );
});

test('reset keeps the entitlement, settings and test date', async () => {
  const { device, stores } = await launchUsedApp();

  await stores.replaceProgress([]);

  const relaunchedStores = (await launchStores(device)).stores;
  expect(relaunchedStores.entitlement.getState().entitlement.plan).toBe('lifetime');
  expect(relaunchedStores.settings.getState().settings).toMatchObject({
    theme: 'dark',
    testDate: '2027-02-01',
    languageCode: 'ro',
  });
});

test('an import restores everything but the attempts in progress', async () => {
  const { stores } = await launchUsedApp();
  const bytes = new TextEncoder().encode(await exportProgress(stores, Date.now()));
  const preview = await previewImport({ sizeBytes: bytes.length, readBytes: async () => bytes });
  const newStores = (await launchStores()).stores;

  await newStores.replaceProgress(preview.entries);

  const expectedProgress = readProgress(stores);
  expect(readProgress(newStores)).toEqual({
    ...expectedProgress,
    totals: { ...expectedProgress.totals, lastSequenceNumber: 5 },
    practice: null,
    mock: null,
  });
});
