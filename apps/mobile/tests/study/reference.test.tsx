import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { openMenuItem, pressControl, renderApp } from '../support/renderApp';

test('a sign in the library opens its guidance', async () => {
  await renderApp();
  await openMenuItem('Safety signs');

  await pressControl('Wear ear protection');

  expect(screen.getByText(/^Put on ear defenders or earplugs/)).toBeOnTheScreen();
});

test('the sign library filters by category', async () => {
  await renderApp();
  await openMenuItem('Safety signs');

  await pressControl('Fire', 'radio');

  expect(screen.getByRole('heading', { name: 'Fire' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Mandatory' })).toBeNull();
});

test('Test day opens offline', async () => {
  await renderApp({ prepare: ({ devSettings }) => devSettings.setState({ isOffline: true }) });

  await openMenuItem('Test day');

  expect(screen.getByText('Bring photo ID')).toBeOnTheScreen();
});

test('the note about a missing voice is shown above the sign’s sheet', async () => {
  const app = await renderApp();
  app.services.speech.voices = [];
  await openMenuItem('Safety signs');
  await pressControl('Wear ear protection');

  await pressControl('Read aloud');

  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(sheet.getByText(/no voice for English/)).toBeOnTheScreen();
});
