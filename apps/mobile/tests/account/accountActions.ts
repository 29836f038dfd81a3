import { act, screen } from '@testing-library/react-native';
import { advanceTime, openMenuItem, openTab, pressControl } from '../support/renderApp';

export const BUY_LIFETIME = 'Continue · £14.99 once';

export async function setDevSettings(app, changes) {
  await act(async () => app.devSettings.setState(changes));
  await advanceTime();
}

export async function openPremiumTopic() {
  await openTab('Practice');
  await pressControl(/^Hazardous Substances, /);
}

export async function openAccount() {
  await openMenuItem('Settings');
  await pressControl(/^(Free plan|\w+ Premium), /);
}

export function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

export function expectPracticeSetup() {
  expect(screen.getByRole('button', { name: 'Start 10 questions' })).toBeEnabled();
}
