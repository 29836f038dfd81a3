import { screen } from '@testing-library/react-native';
import { TYPICAL_HISTORY } from '@/dev/sampleHistory';
import { startGame } from '../support/gameActions';
import { openMenuItem, openTab, pressControl, renderApp } from '../support/renderApp';
import { startMock, startPractice } from '../support/screenActions';

const GAME_TITLES = [
  'Sign Match',
  'True/False Sprint',
  'Hazard Spot',
  'Sort the PPE',
  'Rule Fill-in',
  'Quick Fire',
];
const MENU_TITLES = [
  'Flashcards',
  'Games',
  'Highlights',
  'Flagged questions',
  'Safety signs',
  'Test day',
  'Official sources',
  'Settings',
];

async function pressInOrder(...names) {
  for (const name of names) await pressControl(name);
}

const SCREENS = [
  ...['Home', 'Practice', 'Mocks', 'Guide', 'Insights'].map((tab) => [tab, () => openTab(tab)]),
  ...MENU_TITLES.map((title) => [title, () => openMenuItem(title)]),
  ...GAME_TITLES.map((title) => [title, () => startGame(title)]),
  ['Menu', () => pressControl('Menu')],
  ['Search', () => pressControl('Search')],
  ['Paywall', () => pressControl(/^Ad: /)],
  ['Card', () => pressInOrder(/^Flashcards, /, /^All Topics, /)],
  ['Chapter', () => pressInOrder(/^Study Guide, /, /Planning to prevent falls/)],
  ['Practice question', () => startPractice()],
  ['Mock navigator', () => startMock().then(() => pressControl(/^All questions/))],
];

/** Returns the host views that a screen reader offers to activate. */
function findControls() {
  return screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.accessible && props.onClick,
  );
}

test.each(SCREENS)('every control on %s has a role and a label', async (_name, openScreen) => {
  await renderApp({ prepare: (app) => app.loadSampleHistory(TYPICAL_HISTORY) });
  await openScreen();

  const controls = findControls().map(({ props }) => ({
    role: props.role ?? props.accessibilityRole,
    label: props.accessibilityLabel,
  }));

  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
});
