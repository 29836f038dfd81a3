import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { answerStatement, getShownStatement, openGame, startGame } from '../support/gameActions';
import {
  advanceTime,
  backgroundApp,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';

function getSummary(app) {
  return app.stores.history.getState().summary;
}

function expectScore(score) {
  expect(screen.getByLabelText(new RegExp(` score: ${score}$`))).toBeOnTheScreen();
}

async function startSprint(correctCount, options) {
  const app = await renderApp(options);
  await startGame('True/False Sprint');
  for (let index = 0; index < correctCount; index++) await answerStatement(app, true);
  return app;
}

async function startWithOption(title, optionTitle) {
  await openGame(title);
  fireEvent(screen.getByRole('switch', { name: optionTitle }), 'valueChange', true);
  await pressControl('Start');
}

async function swipeCard(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('statement-swipe'), [{ translationX }]),
  );
  await advanceTime();
}

afterEach(() => jest.restoreAllMocks());

describe('round lifecycle', () => {
  test('awards XP once for a finished round', async () => {
    const app = await startSprint(4);

    await advanceTime(3 * MINUTE_MS);

    expect(getSummary(app).totalXp).toBe(5);
  });

  test('shows the best score on the hub after a restart', async () => {
    const app = await startSprint(2);
    await advanceTime(MINUTE_MS);

    await restartApp(app);
    await pressControl(/^Games, /);

    expect(
      screen.getByRole('button', { name: /^True\/False Sprint, .*Best 20$/ }),
    ).toBeOnTheScreen();
  });

  test('keeps a higher personal best on the summary', async () => {
    await startSprint(1, {
      prepare: ({ stores }) => stores.history.getState().recordGameRun('trueFalseSprint', 300),
    });

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Your best: 300')).toBeOnTheScreen();
  });

  test('gives the reason for a miss on the summary', async () => {
    const app = await startSprint(0);
    const { reason } = await answerStatement(app, false);
    await pressControl('Got it');

    await advanceTime(MINUTE_MS);

    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('starts from 0 on Play again', async () => {
    await startSprint(1);
    await advanceTime(MINUTE_MS + SECOND_MS);

    await pressControl('Play again');

    expectScore(0);
  });

  test('ignores a tap on Play again just as the timer ends the round', async () => {
    await startSprint(0);
    await advanceTime(MINUTE_MS);

    await pressControl('Play again');

    expect(screen.getByRole('heading', { name: '0 points' })).toBeOnTheScreen();
  });

  test('resumes with the same time left after 10 minutes in the background', async () => {
    const app = await startSprint(0);
    await advanceTime(10_000);

    await backgroundApp(app, 10 * MINUTE_MS);
    await pressControl('Resume');

    expect(screen.getByRole('timer', { name: '50 seconds left' })).toBeOnTheScreen();
  });

  test('pauses on the hardware back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startSprint(0);
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('stores nothing for a round that is left', async () => {
    const app = await startSprint(2);

    await pressControl('Pause');
    await pressControl('Leave');
    await advanceTime(MINUTE_MS);

    expect(getSummary(app).lastSequenceNumber).toBe(0);
  });

  test('keeps an untimed round open after 2 minutes', async () => {
    await renderApp();
    await startWithOption('True/False Sprint', 'No timer');

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('Statement 1 of 18')).toBeOnTheScreen();
  });
});

describe('boards', () => {
  test('True/False Sprint scores a swipe to the right side', async () => {
    const app = await startSprint(0);

    await swipeCard(getShownStatement(app).isTrue ? 120 : -120);

    expectScore(10);
  });

  test('Sign Match clears a pair chosen meaning first', async () => {
    const app = await renderApp();
    await startGame('Sign Match');
    const label = screen.getAllByRole('checkbox')[0].props.accessibilityLabel;
    const sign = app.services.content.loadImages().find(({ description }) => description === label);

    await pressControl(sign.meaning, 'checkbox');
    await pressControl(sign.description, 'checkbox');

    expect(screen.getAllByRole('checkbox')).toHaveLength(8);
  });

  test('Hazard Spot scores the right advice in a described round', async () => {
    const app = await renderApp();
    await startWithOption('Hazard Spot', 'Play in words');
    const { scenes, hazards } = app.services.content.loadGames();
    const scene = scenes.find(({ description }) => screen.queryByText(description));

    await pressControl(hazards.find(({ sceneId }) => sceneId === scene.id).explanation, 'radio');

    expectScore(45);
  });

  test('Sort the PPE gives the reason for an item sorted by taps', async () => {
    const app = await renderApp();
    await startGame('Sort the PPE');
    const { ppeJobs, ppeItems, ppePlacements } = app.services.content.loadGames();
    const job = ppeJobs.find(({ description }) => screen.queryByText(description));
    const placement = ppePlacements.find(({ jobId }) => jobId === job.id);

    await pressControl(ppeItems.find(({ id }) => id === placement.itemId).name, 'radio');
    await pressControl('Wear it');

    expect(screen.getByText(placement.reason)).toBeOnTheScreen();
  });

  test('Rule Fill-in returns a word that is taken out to the bank', async () => {
    const app = await renderApp();
    await startGame('Rule Fill-in');
    const { rules } = app.services.content.loadGames();
    const rule = rules.find(({ text }) =>
      screen.queryByLabelText(text.replace(/\{\d\}/g, 'blank')),
    );
    await pressControl(rule.answers[0]);

    await pressControl(`Take out ${rule.answers[0]}`);

    expect(screen.getByRole('button', { name: rule.answers[0] })).toBeEnabled();
  });

  test('Quick Fire offers the results after three timeouts', async () => {
    await renderApp();
    await startGame('Quick Fire');

    for (let index = 0; index < 2; index++) {
      await advanceTime(23_000);
      await pressControl('Next question');
    }
    await advanceTime(23_000);

    expect(screen.getByRole('button', { name: 'See results' })).toBeOnTheScreen();
  });
});
