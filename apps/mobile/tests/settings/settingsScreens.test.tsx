import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { openMenuItem, pressControl, renderApp, restartApp } from '../support/renderApp';
import { earnThirtyXp } from '../support/storeActions';

async function pickDate(date) {
  await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
  if (Platform.OS === 'ios') await pressControl('Save');
}

test('the dark theme gives a light status bar after a restart', async () => {
  const app = await renderApp();
  await openMenuItem('Settings');
  await pressControl('Dark', 'radio');
  await restartApp(app);
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
});

test('a picked test date starts the countdown on Home', async () => {
  const app = await renderApp();
  await openMenuItem('Settings');
  await pressControl('Test date, Not set');
  await pickDate(new Date(2027, 0, 19));
  await restartApp(app);
  expect(screen.getByText('9 days to go')).toBeOnTheScreen();
});

test.each([
  ['2027-01-10', 'Your test is today'],
  ['2027-01-09', 'Set a new test date'],
])('with testDate %s, Home shows "%s"', async (testDate, expectedLabel) => {
  await renderApp({ prepare: ({ stores }) => stores.settings.getState().update({ testDate }) });
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test.each([
  ['Reset everything', 'Total XP: 0'],
  ['Keep my progress', 'Total XP: 30'],
])('Reset progress, then "%s", leaves "%s"', async (choice, expectedLabel) => {
  await renderApp({ prepare: earnThirtyXp });
  await openMenuItem('Settings');
  await pressControl(/^Reset progress/);
  await pressControl(choice);
  await pressControl('Back');
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a reset that cannot be saved says that nothing changed', async () => {
  const app = await renderApp({ prepare: earnThirtyXp });
  await openMenuItem('Settings');
  await pressControl(/^Reset progress/);
  app.devSettings.setState({ isStorageFull: true });
  await pressControl('Reset everything');
  expect(screen.getByRole('alert', { name: /nothing changed/ })).toBeOnTheScreen();
});

test('an exported file imports on another phone', async () => {
  const sourceApp = await renderApp({ prepare: earnThirtyXp });
  await openMenuItem('Settings');
  await pressControl(/^Export progress/);
  screen.unmount();
  const targetApp = await renderApp();
  targetApp.services.fileTransfer.text = sourceApp.services.fileTransfer.text;
  await openMenuItem('Settings');

  await pressControl(/^Import progress/);
  await pressControl('Replace my progress');

  await restartApp(targetApp);
  expect(screen.getByLabelText('Total XP: 30')).toBeOnTheScreen();
});

test('an import previews the file before it changes anything', async () => {
  await renderApp({ prepare: earnThirtyXp });
  await openMenuItem('Settings');
  await pressControl(/^Export progress/);
  await pressControl(/^Import progress/);
  expect(screen.getByLabelText('Answers: 3')).toBeOnTheScreen();
});

test('importing another kind of file names the cause', async () => {
  const app = await renderApp();
  app.services.fileTransfer.text = 'name,hours\n';
  await openMenuItem('Settings');
  await pressControl(/^Import progress/);
  expect(
    screen.getByRole('alert', { name: /isn’t a Hardhat Ready progress file/ }),
  ).toBeOnTheScreen();
});

test.each([
  ['how the content was made', /model-written and model-reviewed/],
  ['that the app is independent', /independent of CITB, CSCS/],
])('About says %s', async (_description, expectedText) => {
  await renderApp();
  await openMenuItem('Settings');
  await pressControl(/^About/);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
