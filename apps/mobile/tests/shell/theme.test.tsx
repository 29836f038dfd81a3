import { screen } from '@testing-library/react-native';
import { openMenuItem, openTab, pressControl, renderApp } from '../support/renderApp';

const DARK_TEXT_STYLE = { color: '#ECEDEE' };

async function switchToDarkTheme() {
  await openMenuItem('Settings');
  await pressControl('Dark', 'radio');
}

test('the tab under Settings changes theme before it is uncovered', async () => {
  await renderApp();

  await switchToDarkTheme();

  expect(screen.getByText('Revise', { includeHiddenElements: true })).toHaveStyle(DARK_TEXT_STYLE);
});

test('a hidden tab has the new theme when it is selected', async () => {
  await renderApp();
  await openTab('Mocks');
  await openTab('Home');
  await switchToDarkTheme();
  await pressControl('Back');

  await openTab('Mocks');

  expect(screen.getByText('Mock exam 1')).toHaveStyle(DARK_TEXT_STYLE);
});

test('the chosen theme is applied to the platform’s own views', async () => {
  const { services } = await renderApp();

  await switchToDarkTheme();

  expect(services.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the System theme removes the override', async () => {
  const { services } = await renderApp();
  await switchToDarkTheme();

  await pressControl('System', 'radio');

  expect(services.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
