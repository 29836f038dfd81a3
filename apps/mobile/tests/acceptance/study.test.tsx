import { screen } from '@testing-library/react-native';
import { openMenuItem, openTab, pressControl, renderApp } from '../support/renderApp';
import { chooseAnswer, completePracticeSet, startPractice } from '../support/screenActions';

async function openWrongAnswers() {
  await openMenuItem('Flashcards');
  await pressControl(/^Wrong Answers, /);
}

test('acceptance check 1: Insights on a fresh install shows 0 tests completed, no average and no weak areas', async () => {
  await renderApp();

  await openTab('Insights');

  expect(screen.getByText('0 tests completed')).toBeOnTheScreen();
  expect(screen.queryByText(/average/i)).toBeNull();
  expect(screen.queryByText(/weak area/i)).toBeNull();
});

test('acceptance check 5: a question answered wrongly appears in Wrong Answers', async () => {
  const app = await renderApp();
  await startPractice();
  const question = await chooseAnswer(app, 'practice', false);
  await pressControl('Close');

  await openWrongAnswers();

  expect(screen.getByRole('heading', { name: question.stem })).toBeOnTheScreen();
});

test('acceptance check 5: a later correct answer removes the question from Wrong Answers', async () => {
  const app = await renderApp();
  await completePracticeSet(app, 9);
  await pressControl(/^Try your mistakes again/);
  await chooseAnswer(app, 'practice', true);
  await pressControl('Close');

  await openWrongAnswers();

  expect(
    screen.getByRole('heading', { name: 'No wrong answers yet — try a practice set' }),
  ).toBeOnTheScreen();
});
