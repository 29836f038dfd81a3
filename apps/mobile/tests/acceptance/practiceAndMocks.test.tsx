import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';
import { MINUTE_MS } from '@/domain/time';
import { advanceTime, backgroundApp, openTab, pressControl, renderApp } from '../support/renderApp';
import { chooseAnswer, startMock, startPractice, submitMock } from '../support/screenActions';
import { getLatestAttempt } from '../support/storeActions';

async function answerMockCorrectly(app, questionCount) {
  for (let index = 0; index < questionCount; index++) {
    await chooseAnswer(app, 'mock', true);
    await pressControl('Next');
  }
}

/** A list mounts the rows after its first screenful only once it has a layout. */
async function layOutTopicList() {
  const list = screen.UNSAFE_getByType(FlatList).findByType(ScrollView);
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(list, 'contentSizeChange', 390, 2000);
  await advanceTime(1000);
}

test('acceptance check 2: a mock that times out with 30 correct shows 30/50 and Fail', async () => {
  const app = await renderApp();
  await startMock();
  await answerMockCorrectly(app, 30);

  await advanceTime(45 * MINUTE_MS);

  expect(screen.getByRole('img', { name: '30 out of 50' })).toBeOnTheScreen();
  expect(screen.getByText('Fail')).toBeOnTheScreen();
  expect(getLatestAttempt(app.stores).state).toBe('expired');
});

test('acceptance check 3: a mock with 45 correct shows Pass and adds exactly 100 XP', async () => {
  const app = await renderApp();
  await startMock();
  await answerMockCorrectly(app, 45);

  await submitMock();

  expect(screen.getByText('Pass')).toBeOnTheScreen();
  await pressControl('Close');
  await openTab('Home');
  expect(screen.getByLabelText('Total XP: 100')).toBeOnTheScreen();
});

test('acceptance check 4: a mock backgrounded for 46 minutes is submitted as expired', async () => {
  const app = await renderApp();
  await startMock();

  await backgroundApp(app, 46 * MINUTE_MS);

  expect(screen.getByText(/^Time ran out/)).toBeOnTheScreen();
  expect(getLatestAttempt(app.stores)).toMatchObject({ state: 'expired', durationSec: 2700 });
});

test('acceptance check 6: topic 10 opens the Paywall for a free user', async () => {
  await renderApp();
  await openTab('Practice');
  await layOutTopicList();

  await pressControl('General Responsibilities, 50 questions, Locked');

  expect(screen.getByRole('heading', { name: 'Revise every topic' })).toBeOnTheScreen();
});

test('acceptance check 9: offline practice shows explanations and updates statistics', async () => {
  const app = await renderApp({
    prepare: ({ devSettings }) => devSettings.setState({ isOffline: true }),
  });
  await startPractice();

  await chooseAnswer(app, 'practice', true);
  await pressControl('Next');
  const question = await chooseAnswer(app, 'practice', false);

  expect(screen.getByText(question.explanation)).toBeOnTheScreen();
  expect(screen.getByText(question.ruleCitation)).toBeOnTheScreen();
  await pressControl('Close');
  expect(screen.getByText('50 questions · 50% correct')).toBeOnTheScreen();
});
