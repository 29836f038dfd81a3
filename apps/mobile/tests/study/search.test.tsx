import { act, fireEvent, screen } from '@testing-library/react-native';
import { library } from '../support/device';
import { advanceTime, pressControl, pressWithoutDelay, renderApp } from '../support/renderApp';

const FREE_QUESTION = library.getQuestion('q-01-002');
const LOCKED_QUESTION = library.getQuestion('q-15-001');
const LOCKED_ROW_NAME = `${LOCKED_QUESTION.stem}, Question · Behavioural Case Studies`;
const INDEXING_TIMEOUT_MS = 2000;

function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

async function searchFor(query, options = {}) {
  const app = await renderApp(options);
  await pressControl('Search');
  typeQuery(query);
  await advanceTime(INDEXING_TIMEOUT_MS);
  return app;
}

test('accepts typing before the index is built', async () => {
  await renderApp();
  pressWithoutDelay('Search');

  typeQuery('ladder');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('ladder');
  expect(screen.getByText('Searching')).toBeOnTheScreen();
});

test('opens a question with its answer', async () => {
  await searchFor(FREE_QUESTION.stem);

  await pressControl(`${FREE_QUESTION.stem}, Question · Working at Height`);

  const answer = FREE_QUESTION.options[FREE_QUESTION.correctIndex];
  expect(screen.getByRole('radio', { name: `${answer}, right answer` })).toBeOnTheScreen();
  expect(screen.getByText(FREE_QUESTION.explanation)).toBeOnTheScreen();
});

test('opens a chapter', async () => {
  await searchFor('planning to prevent falls');

  await pressControl('Planning to prevent falls, Chapter · Working at Height');

  expect(screen.getByRole('heading', { name: 'Planning to prevent falls' })).toBeOnTheScreen();
});

test('opens a sign', async () => {
  await searchFor('wear ear protection');

  await pressControl('Wear ear protection, Sign · Mandatory');

  expect(screen.getByText(/^Put on ear defenders or earplugs/)).toBeOnTheScreen();
});

test('filters the results by kind', async () => {
  await searchFor('harness');

  await pressControl('Signs', 'radio');

  expect(screen.getAllByText(/^Sign · /)).not.toHaveLength(0);
  expect(screen.queryByText(/^Question · /)).toBeNull();
});

test('a locked question opens the Paywall', async () => {
  await searchFor('paving slabs Friday');

  await pressControl(`${LOCKED_ROW_NAME}, Locked`);

  expect(screen.getByRole('heading', { name: 'Revise every topic' })).toBeOnTheScreen();
});

test('unlocks the results when premium starts', async () => {
  const app = await searchFor('paving slabs Friday');

  await act(() => app.setEntitlement('lifetime'));
  await advanceTime(INDEXING_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: LOCKED_ROW_NAME })).toBeOnTheScreen();
});

test('hides an open answer when premium expires', async () => {
  const app = await searchFor('paving slabs Friday', { plan: 'monthly' });
  await pressControl(LOCKED_ROW_NAME);

  await act(() => app.setEntitlement('expired'));

  expect(screen.getByText('This answer is locked')).toBeOnTheScreen();
});

test.each([
  ['Polish without accents', 'glebokiej otwartej studzienki'],
  ['English', FREE_QUESTION.stem],
])('finds a Polish question by a query in %s', async (_description, query) => {
  await searchFor(query, {
    prepare: ({ stores }) => stores.settings.getState().update({ languageCode: 'pl' }),
  });

  expect(screen.getByText(/obok głębokiej otwartej studzienki/)).toBeOnTheScreen();
});

test('shows an empty state when nothing matches', async () => {
  await searchFor('zzzzqqqq');
  expect(screen.getByRole('heading', { name: 'Nothing found' })).toBeOnTheScreen();
});
