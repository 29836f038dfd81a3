import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { startGame } from '../support/gameActions';
import { createPackDevice } from '../support/packs';
import { advanceTime, mountApp, pressControl, renderApp } from '../support/renderApp';
import { chooseAnswer, getShownQuestion, startMock, startPractice } from '../support/screenActions';

function getLastAnnouncement() {
  return AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
}

test('Next announces the new practice question', async () => {
  const app = await renderApp();
  await startPractice();
  await chooseAnswer(app, 'practice', true);

  await pressControl('Next');

  expect(getLastAnnouncement()).toBe(getShownQuestion(app, 'practice').stem);
});

test('Next announces the new mock question', async () => {
  const app = await renderApp();
  await startMock();

  await pressControl('Next');

  expect(getLastAnnouncement()).toBe(getShownQuestion(app, 'mock').stem);
});

test('the second step of a sheet is announced', async () => {
  await renderApp();
  await startMock();
  await pressControl(/^All questions/);

  await pressControl('Submit exam');

  expect(getLastAnnouncement()).toMatch(/^Submit your exam\? 50 unanswered/);
});

test('a failure notice is announced', async () => {
  const device = createPackDevice();
  device.devSettings.setState({ isOffline: true });
  await mountApp(device);
  await pressControl(/^Study language/);

  await pressControl('Download Română');

  expect(getLastAnnouncement()).toBe("You're offline — try again when connected");
});

test('a translated question carries its language', async () => {
  await renderApp({
    device: createPackDevice(),
    prepare: ({ stores }) => stores.packs.getState().selectLanguage('ro'),
  });

  await startPractice();

  expect(screen.getByText(/^\[bundled\]/)).toHaveProp('accessibilityLanguage', 'ro');
});

test('a dismissed toast is hidden', async () => {
  const app = await renderApp();
  app.services.speech.voices = [];
  await startPractice();
  await pressControl('Read question aloud');
  const toast = screen.getByText(/no voice for English/);

  await advanceTime(10_000);

  expect(isHiddenFromAccessibility(toast)).toBe(true);
});

test('a return to the first step of a sheet is announced', async () => {
  await renderApp();
  await startMock();
  await pressControl(/^All questions/);
  await pressControl('Submit exam');

  await pressControl('Check my answers');

  expect(getLastAnnouncement()).toMatch(/^All questions/);
});

test('a game announces the right answer directly after its lead-in', async () => {
  await renderApp();
  await startGame('Quick Fire');

  await advanceTime(23_000);

  expect(getLastAnnouncement()).toMatch(/^Out of time\. The answer is: \S/);
});
