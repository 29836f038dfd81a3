import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, backgroundApp, openMenuItem, renderApp } from '../support/renderApp';
import { chooseAnswer, startPractice } from '../support/screenActions';

function enableReminderAt(reminderTime) {
  return ({ stores }) => stores.settings.getState().update({ isReminderOn: true, reminderTime });
}

async function switchReminder(isOn) {
  await openMenuItem('Settings');
  fireEvent(screen.getByRole('switch', { name: 'Daily reminder' }), 'valueChange', isOn);
  await advanceTime();
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 10, 12)));

test('opening Settings does not ask for permission', async () => {
  const { services } = await renderApp();
  await openMenuItem('Settings');
  expect(services.reminders.promptCount).toBe(0);
});

test('switching the reminder on schedules it from this evening', async () => {
  const { services } = await renderApp();
  await switchReminder(true);
  expect(services.reminders.pendingDates.slice(0, 2)).toEqual([
    new Date(2027, 0, 10, 19),
    new Date(2027, 0, 11, 19),
  ]);
});

test('a refused permission schedules no reminder', async () => {
  const { services } = await renderApp();
  services.reminders.isAllowed = false;
  await switchReminder(true);
  expect(services.reminders.pendingDates).toEqual([]);
});

test('a refused permission shows a notice', async () => {
  const { services } = await renderApp();
  services.reminders.isAllowed = false;
  await switchReminder(true);
  expect(screen.getByText('Notifications are off for this app.')).toBeOnTheScreen();
});

test('switching the reminder off cancels every date', async () => {
  const { services } = await renderApp({ prepare: enableReminderAt('19:00') });
  await switchReminder(false);
  expect(services.reminders.pendingDates).toEqual([]);
});

test('a time that has passed starts tomorrow', async () => {
  const { services } = await renderApp({ prepare: enableReminderAt('07:30') });
  expect(services.reminders.pendingDates[0]).toEqual(new Date(2027, 0, 11, 7, 30));
});

test('answering a question cancels the reminder for today', async () => {
  const app = await renderApp({ prepare: enableReminderAt('19:00') });
  await startPractice();
  await chooseAnswer(app, 'practice', true);
  expect(app.services.reminders.pendingDates[0]).toEqual(new Date(2027, 0, 11, 19));
});

test('the notice is removed once the permission is granted in the phone settings', async () => {
  const app = await renderApp();
  app.services.reminders.isAllowed = false;
  await switchReminder(true);
  app.services.reminders.isAllowed = true;
  await backgroundApp(app, 1000);
  expect(screen.queryByText('Notifications are off for this app.')).toBeNull();
});

test('a refused reminder is scheduled once the permission is granted', async () => {
  const app = await renderApp();
  app.services.reminders.isAllowed = false;
  await switchReminder(true);
  app.services.reminders.isAllowed = true;
  await backgroundApp(app, 1000);
  expect(app.services.reminders.pendingDates[0]).toEqual(new Date(2027, 0, 10, 19));
});
