import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@/domain/time';
import { backgroundApp, openTab, pressControl, renderApp, restartApp } from '../support/renderApp';
import { chooseAnswer } from '../support/screenActions';
import { completeFreeMock, completePractice, getTopicQuestionIds } from '../support/storeActions';

/** Returns a `prepare` step that answers 20 questions in each of the first `topicCount` topics. */
function practiseTopics(topicCount, correctCount) {
  return ({ stores }) => {
    for (let topicId = 1; topicId <= topicCount; topicId++) {
      completePractice(stores, getTopicQuestionIds(topicId, 20), correctCount);
    }
  };
}

describe('today’s plan', () => {
  test('one tap on Home starts 20 questions', async () => {
    await renderApp();

    await pressControl('Today’s plan · 20 questions');

    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });

  test('an interrupted plan resumes', async () => {
    const app = await renderApp();
    await pressControl('Today’s plan · 20 questions');
    await chooseAnswer(app, 'practice', true);
    await pressControl('Next');
    await restartApp(app);

    await pressControl('Today’s plan · 19 left');

    expect(screen.getByText('2 of 20')).toBeOnTheScreen();
  });

  test('answers count on the day of the time zone that the phone has moved to', async () => {
    const app = await renderApp();
    app.devSettings.setState({ timeZone: 'Pacific/Kiritimati' });
    await backgroundApp(app, 1000);
    await pressControl('Today’s plan · 20 questions');

    await chooseAnswer(app, 'practice', true);
    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Today’s plan · 19 left' })).toBeOnTheScreen();
  });

  test('a finished plan offers 10 more questions', async () => {
    await renderApp({ prepare: practiseTopics(1, 20) });

    await pressControl('Today’s plan is done, 20 answered · Do 10 more');

    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  test('a new plan is offered the next day', async () => {
    const app = await renderApp({ prepare: practiseTopics(1, 20) });

    await backgroundApp(app, DAY_MS);

    expect(screen.getByRole('button', { name: 'Today’s plan · 20 questions' })).toBeOnTheScreen();
  });
});

describe('mock suggestion', () => {
  test('a free user is offered the free mock', async () => {
    const app = await renderApp({ prepare: practiseTopics(3, 17) });

    await pressControl('Time for a mock, Mock exam 1 · 45 minutes');
    await pressControl('Start exam');

    expect(app.stores.mock.getState().session.attempt.title).toBe('Mock exam 1');
  });

  test('a premium user is offered a fresh mock a week after the last', async () => {
    const app = await renderApp({
      plan: 'lifetime',
      prepare: ({ stores }) => completeFreeMock(stores, 40),
    });

    await backgroundApp(app, 7 * DAY_MS);

    expect(screen.getByRole('button', { name: /^Time for a mock, Fresh mock/ })).toBeOnTheScreen();
  });

  test('a free user is not offered the free mock again', async () => {
    const app = await renderApp({ prepare: ({ stores }) => completeFreeMock(stores, 40) });

    await backgroundApp(app, 7 * DAY_MS);

    expect(screen.queryByText('Time for a mock')).toBeNull();
  });
});

describe('readiness', () => {
  test('Home asks for more answers before it shows a score', async () => {
    await renderApp({ prepare: practiseTopics(1, 20) });

    expect(screen.getByText(/^Answer 30 new questions to see your likely score/)).toBeOnTheScreen();
  });

  test('Home tells a user at 85% that they are not ready', async () => {
    await renderApp({ plan: 'lifetime', prepare: practiseTopics(21, 17) });

    expect(screen.getByText('Not ready yet')).toBeOnTheScreen();
  });

  test('Home tells a free user how few topics are covered', async () => {
    await renderApp({ prepare: practiseTopics(3, 20) });

    expect(screen.getByText('3 of 21 topics covered.')).toBeOnTheScreen();
  });

  test('Insights opens the topic with the most marks to gain', async () => {
    await renderApp({ prepare: practiseTopics(3, 14) });
    await openTab('Insights');

    await pressControl(/^Manual Handling, About .* marks to gain$/);

    expect(screen.getByRole('button', { name: /^Start \d+ questions/ })).toBeOnTheScreen();
  });
});

describe('fresh mock', () => {
  test('a premium user starts a mock of 50 questions', async () => {
    const app = await renderApp({ plan: 'lifetime' });
    await openTab('Mocks');

    await pressControl(/^Fresh mock, /);
    await pressControl('Start exam');

    expect(app.stores.mock.getState().session.attempt).toMatchObject({
      title: 'Fresh mock',
      total: 50,
    });
  });

  test('a free user is shown the Paywall', async () => {
    await renderApp();
    await openTab('Mocks');

    await pressControl(/^Fresh mock, .*, Locked$/);

    expect(screen.getByRole('heading', { name: 'Revise every topic' })).toBeOnTheScreen();
  });
});
