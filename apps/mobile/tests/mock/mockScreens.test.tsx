import { screen } from '@testing-library/react-native';
import * as textModule from '@/components/ui/Text';
import { createGuideDevice, selectRomanian } from '../support/guideActions';
import { advanceTime, openTab, pressControl, renderApp } from '../support/renderApp';
import { chooseAnswer, startMock, submitMock } from '../support/screenActions';
import { answerMockQuestions, completeFreeMock, startFreeMock } from '../support/storeActions';

const renderText = jest.spyOn(textModule, 'Text');

function leaveMockWith48Correct({ stores }) {
  startFreeMock(stores);
  answerMockQuestions(stores, 48, 50);
}

test('a timer tick re-renders no text but the timer', async () => {
  await renderApp();
  await startMock();
  renderText.mockClear();

  await advanceTime(1000);

  expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['44:59']);
});

test('going back asks before leaving the exam', async () => {
  await renderApp();
  await startMock();
  await pressControl('Close');
  expect(screen.getByText('Leave this exam?')).toBeOnTheScreen();
});

test('abandoning from the exam returns to the list with no mock running', async () => {
  await renderApp();
  await startMock();
  await pressControl('Close');
  await pressControl('Abandon exam');
  expect(screen.getByRole('button', { name: 'Mock exam 1, Not taken yet' })).toBeOnTheScreen();
  expect(screen.queryByText('Resume mock exam')).toBeNull();
});

test('the list shows the best score and its badge', async () => {
  await renderApp({ prepare: ({ stores }) => completeFreeMock(stores, 46) });
  await openTab('Mocks');
  expect(screen.getByRole('button', { name: 'Mock exam 1, Best 46/50, Pass' })).toBeOnTheScreen();
});

test('a locked exam opens the Paywall', async () => {
  await renderApp();
  await openTab('Mocks');
  await pressControl('Mock exam 2, Not taken yet, Locked');
  expect(screen.getByRole('heading', { name: 'Revise every topic' })).toBeOnTheScreen();
});

test('the navigator opens the chosen question', async () => {
  await renderApp();
  await startMock();
  await pressControl(/^All questions/);
  await pressControl('Question 37, not answered');
  expect(screen.getByText('Question 37 of 50')).toBeOnTheScreen();
});

test('submitting asks first with the unanswered and flagged counts', async () => {
  const app = await renderApp();
  await startMock();
  await chooseAnswer(app, 'mock', true);
  await pressControl('Flag question');
  await pressControl(/^All questions/);
  await pressControl('Submit exam');
  expect(screen.getByText(/^49 unanswered and 1 flagged/)).toBeOnTheScreen();
});

test.each([
  ['Resume', 'All questions, 50 done'],
  ['Abandon it and start new', 'All questions, 0 done'],
])('starting another mock and choosing "%s" shows "%s"', async (choice, expectedLabel) => {
  await renderApp({ plan: 'lifetime', prepare: leaveMockWith48Correct });
  await openTab('Mocks');
  await pressControl(/^Mock exam 2, /);
  await pressControl(choice);
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('the result gives the score of each topic', async () => {
  await renderApp({ prepare: leaveMockWith48Correct });
  await pressControl(/^Resume mock exam/);
  await submitMock();
  expect(screen.getByLabelText('Behavioural Case Studies: 4 of 6, Locked')).toBeOnTheScreen();
});

test('review can step through the wrong answers only', async () => {
  await renderApp({ prepare: leaveMockWith48Correct });
  await pressControl(/^Resume mock exam/);
  await submitMock();
  await pressControl('Review answers');
  await pressControl('Wrong only · 2', 'radio');
  await pressControl('Next');
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('buying from a locked exam offers to start that exam', async () => {
  await renderApp({ plan: 'none' });
  await openTab('Mocks');
  await pressControl(/^Mock exam 2, /);
  await pressControl(/^Continue/);
  expect(screen.getByRole('heading', { name: 'Mock exam 2' })).toBeOnTheScreen();
});

test('a topic in the result opens its practice', async () => {
  await renderApp({ plan: 'lifetime', prepare: leaveMockWith48Correct });
  await pressControl(/^Resume mock exam/);
  await submitMock();

  await pressControl(/^Working at Height: /);

  expect(screen.getByRole('button', { name: 'Start 10 questions' })).toBeOnTheScreen();
});

test('Show translation says so when the question has no translation', async () => {
  await renderApp({ device: createGuideDevice(), prepare: selectRomanian });
  await startMock();

  await pressControl('Show translation');

  expect(screen.getByText(/^No translation for this question yet/)).toBeOnTheScreen();
});
