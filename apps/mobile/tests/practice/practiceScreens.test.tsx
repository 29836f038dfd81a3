import { act, fireEvent, screen } from '@testing-library/react-native';
import { openMenuItem, openTab, pressControl, renderApp, restartApp } from '../support/renderApp';
import { chooseAnswer, completePracticeSet, startPractice } from '../support/screenActions';
import { completePractice, getTopicQuestionIds } from '../support/storeActions';

function answerSevenOfTen({ stores }) {
  completePractice(stores, getTopicQuestionIds(1, 10), 7);
}

async function openSetup() {
  await openTab('Practice');
  await pressControl(/^Working at Height, /);
}

test('the All choice starts every question of the topic', async () => {
  await renderApp();
  await openSetup();
  await pressControl('All', 'radio');
  await pressControl('Start 50 questions');
  expect(screen.getByText('1 of 50')).toBeOnTheScreen();
});

test('the weak questions switch is disabled with no weak question', async () => {
  await renderApp();
  await openSetup();
  expect(screen.getByRole('switch', { name: 'Weak questions only' })).toBeDisabled();
});

test('the weak questions switch limits the set to the wrong answers', async () => {
  await renderApp({ prepare: answerSevenOfTen });
  await openSetup();
  fireEvent(screen.getByRole('switch', { name: 'Weak questions only' }), 'valueChange', true);
  expect(screen.getByRole('button', { name: 'Start 3 questions' })).toBeOnTheScreen();
});

test('the weak areas filter lists only weak topics', async () => {
  await renderApp({ prepare: answerSevenOfTen });
  await openTab('Practice');
  await pressControl('Weak areas · 1', 'radio');
  expect(screen.getAllByRole('button', { name: /, 50 questions/ })).toHaveLength(1);
});

test('a wrong answer marks the right option in words', async () => {
  const app = await renderApp();
  await startPractice();
  const question = await chooseAnswer(app, 'practice', false);
  const name = `${question.options[question.correctIndex]}, right answer`;
  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
});

test('the result shows the score', async () => {
  await completePracticeSet(await renderApp(), 8);
  expect(screen.getByRole('img', { name: '8 out of 10' })).toBeOnTheScreen();
});

test('the result shows the XP earned', async () => {
  await completePracticeSet(await renderApp(), 8);
  expect(screen.getByLabelText('XP earned: +80')).toBeOnTheScreen();
});

test('the result starts a set of the mistakes', async () => {
  await completePracticeSet(await renderApp(), 8);
  await pressControl(/^Try your mistakes again/);
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('an interrupted practice resumes at its question after a restart', async () => {
  const app = await renderApp();
  await startPractice();
  await chooseAnswer(app, 'practice', true);
  await pressControl('Next');
  await restartApp(app);
  await pressControl(/^Resume practice/);
  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
});

test('a practice set continues after premium is lost', async () => {
  const app = await renderApp({ plan: 'monthly' });
  await startPractice('PPE');
  await act(() => app.setEntitlement('expired'));
  const question = await chooseAnswer(app, 'practice', true);
  expect(screen.getByText(question.explanation)).toBeOnTheScreen();
});

test('a flagged question is listed after a restart', async () => {
  const app = await renderApp();
  await startPractice();
  const question = await chooseAnswer(app, 'practice', true);
  await pressControl('Flag question');
  await restartApp(app);
  await openMenuItem('Flagged questions');
  expect(screen.getByText(question.stem)).toBeOnTheScreen();
});

test('a flagged set leaves out locked questions', async () => {
  await renderApp({
    prepare: ({ stores }) => ['q-01-001', 'q-10-001'].forEach(stores.flags.getState().toggle),
  });
  await openMenuItem('Flagged questions');
  expect(screen.getByRole('button', { name: 'Practise 1 question' })).toBeOnTheScreen();
});

test('a tap on the title of a switch toggles it', async () => {
  await renderApp({ prepare: answerSevenOfTen });
  await openSetup();
  fireEvent.press(screen.getByText('Weak questions only'));
  expect(screen.getByRole('button', { name: 'Start 3 questions' })).toBeOnTheScreen();
});
