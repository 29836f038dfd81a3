import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  openTab,
  PRESS_EVENT,
  pressControl,
  pressWithoutDelay,
  renderApp,
} from '../support/renderApp';
import {
  chooseAnswer,
  completePracticeSet,
  getShownQuestion,
  startMock,
  startPractice,
} from '../support/screenActions';
import { answerMockQuestions, startFreeMock } from '../support/storeActions';

async function doubleTap(name, role = 'button') {
  const element = screen.getByRole(role, { name });
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    fireEvent.press(element, PRESS_EVENT);
  }
  await advanceTime();
}

test('a double tap on an option gives XP once', async () => {
  const app = await renderApp();
  await startPractice();
  const question = getShownQuestion(app, 'practice');

  await doubleTap(question.options[question.correctIndex], 'radio');

  expect(app.stores.progress.getState().totalXp).toBe(10);
});

test('a double tap on Next in practice moves one question', async () => {
  const app = await renderApp();
  await startPractice();
  await chooseAnswer(app, 'practice', true);

  await doubleTap('Next');

  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
});

test('a double tap on Next in a mock moves one question', async () => {
  await renderApp();
  await startMock();

  await doubleTap('Next');

  expect(screen.getByText('Question 2 of 50')).toBeOnTheScreen();
});

test('a double tap on Submit exam does not confirm the submission', async () => {
  await renderApp();
  await startMock();
  await pressControl(/^All questions/);

  pressWithoutDelay('Submit exam');
  await pressControl('Submit now');

  expect(screen.getByText('Submit your exam?')).toBeOnTheScreen();
});

test('a double tap on Menu leaves the menu open', async () => {
  await renderApp();

  pressWithoutDelay('Menu');
  await pressControl('Dismiss');

  expect(screen.getByRole('link', { name: 'Settings' })).toBeOnTheScreen();
});

test('a double tap on Submit now records one mock', async () => {
  const app = await renderApp({
    prepare({ stores }) {
      startFreeMock(stores);
      answerMockQuestions(stores, 45);
    },
  });
  await pressControl(/^Resume mock exam/);
  await pressControl(/^All questions/);
  await pressControl('Submit exam');

  await doubleTap('Submit now');

  expect(app.stores.progress.getState()).toMatchObject({ mockCount: 1, totalXp: 100 });
});

test('a double tap on Done does not open the tab under it', async () => {
  await completePracticeSet(await renderApp(), 10);

  pressWithoutDelay('Done');
  await openTab('Mocks');

  expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
});
