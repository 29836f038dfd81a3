import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { advanceTime, openTab, pressControl, renderApp } from '../support/renderApp';
import { completeFreeMock, completePractice, getTopicQuestionIds } from '../support/storeActions';

async function openInsights(prepare) {
  const app = await renderApp({ prepare });
  await openTab('Insights');
  return app;
}

function openWithMockScores(scores) {
  return openInsights(({ stores }) => scores.forEach((score) => completeFreeMock(stores, score)));
}

function openWithMockCount(mockCount, dayCount = 1) {
  const size = { dayCount, mockCount, answerCount: mockCount * 50 };
  return openInsights((app) => app.loadSampleHistory(size));
}

/** The list is virtualised and tests have no layout, so most of its rows are never mounted. */
function getListedMockCount() {
  return screen.UNSAFE_getByType(FlatList).props.data.length;
}

test('shows "1 test completed" after one mock', async () => {
  await openWithMockScores([40]);
  expect(screen.getByLabelText('1 test completed')).toBeOnTheScreen();
});

test('shows the average as a whole percentage', async () => {
  await openWithMockScores([30, 45, 47]);
  expect(screen.getByLabelText('81% average score')).toBeOnTheScreen();
});

test('describes the trend chart to screen readers', async () => {
  await openWithMockScores([30, 45]);
  const name = 'Mock scores, oldest first: 30, 45. Pass mark 45.';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('marks a topic with 5 of 10 correct as a weak area', async () => {
  await openInsights(({ stores }) => completePractice(stores, getTopicQuestionIds(1, 10), 5));
  expect(screen.getByText('50% · Weak area')).toBeOnTheScreen();
});

test('lists a topic with 1 of 2 correct without marking it weak', async () => {
  await openInsights(({ stores }) => completePractice(stores, getTopicQuestionIds(1, 2), 1));
  expect(screen.getByText('50% correct')).toBeOnTheScreen();
});

test('Practise opens the setup for that topic', async () => {
  await openInsights(({ stores }) => completePractice(stores, getTopicQuestionIds(2, 2), 1));

  await pressControl('Practise Manual Handling');

  expect(screen.getByRole('heading', { name: 'Manual Handling' })).toBeOnTheScreen();
});

test('the calendar marks the days studied this month', async () => {
  await openWithMockCount(10, 3);
  expect(screen.getByRole('img', { name: 'Days studied: 8, 9, 10' })).toBeOnTheScreen();
});

test('the calendar goes back to the previous month', async () => {
  await openWithMockCount(30, 12);

  await pressControl('Previous month');

  expect(screen.getByRole('img', { name: 'Days studied: 30, 31' })).toBeOnTheScreen();
});

test('a past mock reopens its result', async () => {
  await openWithMockScores([30, 45]);

  await pressControl('30 out of 50, Mock exam 1 · 10 Jan 2027, Fail');

  expect(screen.getByRole('img', { name: '30 out of 50' })).toBeOnTheScreen();
});

test('pages through all of 200 mocks', async () => {
  await openWithMockCount(200);

  for (let pageIndex = 1; pageIndex < 10; pageIndex++) await pressControl('Show older mocks');

  expect(getListedMockCount()).toBe(200);
  expect(screen.queryByRole('button', { name: 'Show older mocks' })).toBeNull();
});

test('shows an error when older mocks cannot be read', async () => {
  const app = await openWithMockCount(21);
  jest.spyOn(app.storageBackend, 'getItem').mockRejectedValue(new Error('Read failed'));

  await pressControl('Show older mocks');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t load your older mocks/);
});

test('drops loaded pages when progress is reset', async () => {
  const app = await openWithMockCount(21);
  await pressControl('Show older mocks');

  await act(() => app.stores.replaceProgress([]));
  await advanceTime();

  expect(screen.queryByText('Past mocks')).toBeNull();
});
