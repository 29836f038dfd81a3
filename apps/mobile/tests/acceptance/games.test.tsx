import { screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { answerStatement, startGame } from '../support/gameActions';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

function recordStreakEndingTwoDaysAgo({ stores, moveClock }) {
  for (let day = 0; day < 5; day++) {
    stores.history.getState().recordActivity();
    moveClock(DAY_MS);
  }
  moveClock(DAY_MS);
}

test('acceptance check 12: a game 2 days after a streak of 5 sets the streak to 1', async () => {
  const app = await renderApp({ prepare: recordStreakEndingTwoDaysAgo });
  expect(app.stores.history.getState().summary.streak).toEqual({
    streakDays: 5,
    lastActiveDate: '2027-01-14',
  });
  await startGame('True/False Sprint');
  await answerStatement(app, true);

  await advanceTime(MINUTE_MS);
  await pressControl('All games');

  expect(screen.getByLabelText('Streak: 1 day. XP: 1')).toBeOnTheScreen();
});
