import { screen } from '@testing-library/react-native';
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
