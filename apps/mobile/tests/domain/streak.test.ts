import fc from 'fast-check';
import { extendStreak, getCurrentStreakDays } from '@/domain/streak';
import { addLocalDays } from '@/domain/time';
import { createDevice, launchStores } from '../support/device';

const FIVE_DAY_STREAK = { streakDays: 5, lastActiveDate: '2027-01-10' };

async function getStreakAfter(activities) {
  const { stores, devSettings } = await launchStores(createDevice());
  for (const [time, timeZone = 'Europe/London'] of activities) {
    jest.setSystemTime(new Date(time));
    devSettings.setState({ timeZone });
    stores.history.getState().recordActivity();
  }
  return stores.progress.getState().streak.streakDays;
}

test.each([
  ['keeps streakDays on the same day', '2027-01-10', 5],
  ['adds 1 on the next day', '2027-01-11', 6],
  ['sets streakDays to 1 after a missed day', '2027-01-12', 1],
  ['keeps streakDays for a date before lastActiveDate', '2027-01-09', 5],
])('extendStreak %s', (_title, date, expectedDays) => {
  expect(extendStreak(FIVE_DAY_STREAK, date).streakDays).toBe(expectedDays);
});

test('the streak still shows on the day after the last activity', () => {
  expect(getCurrentStreakDays(FIVE_DAY_STREAK, '2027-01-11')).toBe(5);
});

test('the streak shows 0 once a day has been missed', () => {
  expect(getCurrentStreakDays(FIVE_DAY_STREAK, '2027-01-12')).toBe(0);
});

test('the streak survives the 23-hour day in March', async () => {
  const activities = [['2027-03-27T23:30Z'], ['2027-03-28T00:30Z'], ['2027-03-28T23:10Z']];
  expect(await getStreakAfter(activities)).toBe(3);
});

test('the streak survives the 25-hour day in October', async () => {
  const activities = [['2027-10-29T23:10Z'], ['2027-10-31T23:50Z'], ['2027-11-01T00:10Z']];
  expect(await getStreakAfter(activities)).toBe(3);
});

test('the streak survives a flight from Bucharest back across midnight to London', async () => {
  const activities = [
    ['2027-01-09T12:00Z', 'Europe/Bucharest'],
    ['2027-01-10T12:00Z', 'Europe/Bucharest'],
    ['2027-01-10T22:10Z', 'Europe/Bucharest'],
    ['2027-01-10T23:50Z', 'Europe/London'],
    ['2027-01-12T08:00Z', 'Europe/London'],
  ];
  expect(await getStreakAfter(activities)).toBe(4);
});

test('streakDays equals the length of the last run of consecutive days', () => {
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 3 })), (gaps) => {
    let streak = { streakDays: 1, lastActiveDate: '2027-02-20' };
    for (const gap of gaps) streak = extendStreak(streak, addLocalDays(streak.lastActiveDate, gap));
    expect(streak.streakDays).toBe(gaps.length - gaps.findLastIndex((gap) => gap > 1));
  });
  fc.assert(property, { seed: 1 });
});
