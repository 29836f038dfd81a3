import { act, screen } from '@testing-library/react-native';
import { createPackDevice, createTranslationPack } from '../support/packs';
import { backgroundApp, mountApp, pressControl, restartApp } from '../support/renderApp';

const LITHUANIAN_PACK = createTranslationPack({ code: 'lt', name: 'Lietuvių' });

async function openLanguageScreen(device = createPackDevice()) {
  const app = await mountApp(device);
  await pressControl(/^Study language/);
  return app;
}

test('labels a translation as model-translated', async () => {
  await openLanguageScreen();

  expect(screen.getByText('Romanian · Translated by an AI model')).toBeOnTheScreen();
});

test('shows the download size from the manifest', async () => {
  const device = createPackDevice([]);
  device.services.packs.server.publish(createTranslationPack(), { sizeBytes: 1_240_000 });

  await openLanguageScreen(device);

  expect(screen.getByText('Get every topic · 1.2 MB')).toBeOnTheScreen();
});

test('selects a bundled language while offline', async () => {
  const device = createPackDevice();
  device.devSettings.setState({ isOffline: true });
  await openLanguageScreen(device);

  await pressControl(/^Română/, 'radio');
  await pressControl('Done');

  expect(screen.getByText('Română · Download to get every topic')).toBeOnTheScreen();
});

test('shows the offline message when a download starts offline', async () => {
  const app = await openLanguageScreen();
  act(() => app.devSettings.setState({ isOffline: true }));

  await pressControl('Download Română');

  expect(screen.getByText("You're offline — try again when connected")).toBeOnTheScreen();
});

test('shows its own message when the disk is full', async () => {
  const app = await openLanguageScreen();
  act(() => app.devSettings.setState({ isStorageFull: true }));

  await pressControl('Download Română');

  expect(screen.getByText(/^Your phone is out of space/)).toBeOnTheScreen();
});

test('offers Download again after a cancellation', async () => {
  const app = await openLanguageScreen();
  app.services.packs.server.stallPercent = 50;
  await pressControl('Download Română');

  await pressControl('Cancel Română download');

  expect(screen.getByRole('button', { name: 'Download Română' })).toBeOnTheScreen();
});

test('completes an interrupted download after a restart, with no tap', async () => {
  const app = await openLanguageScreen();
  app.services.packs.server.stallPercent = 50;
  await pressControl('Download Română');
  app.services.packs.server.stallPercent = 100;

  await restartApp(app);
  await pressControl(/^Study language/);

  expect(screen.getByText('Downloaded')).toBeOnTheScreen();
});

test('downloads a language that is only in the manifest when it is selected', async () => {
  await openLanguageScreen(createPackDevice([LITHUANIAN_PACK]));

  await pressControl('Lietuvių, Translated by an AI model', 'radio');

  expect(screen.getByRole('button', { name: 'Delete Lietuvių' })).toBeOnTheScreen();
});

test('installs a newer version through Update', async () => {
  const app = await openLanguageScreen();
  await pressControl('Download Română');
  app.services.packs.server.publish(createTranslationPack({ version: 2 }));
  await backgroundApp(app, 1000);

  await pressControl('Update Română');

  expect(app.stores.packs.getState().installedVersions).toEqual({ ro: 2 });
});

test('returns to English when the language in use is deleted', async () => {
  await openLanguageScreen();
  await pressControl(/^Română/, 'radio');
  await pressControl('Download Română');

  await pressControl('Delete Română');
  await pressControl('Delete download');

  expect(screen.getByRole('radio', { name: /^English/ })).toBeChecked();
});

test('Download selects the language when English is selected', async () => {
  await openLanguageScreen();

  await pressControl('Download Română');

  expect(screen.getByRole('radio', { name: /^Română/ })).toBeChecked();
});

test('Download keeps another translation selected', async () => {
  await openLanguageScreen(createPackDevice([createTranslationPack(), LITHUANIAN_PACK]));
  await pressControl(/^Română/, 'radio');

  await pressControl('Download Lietuvių');

  expect(screen.getByRole('radio', { name: /^Română/ })).toBeChecked();
});
