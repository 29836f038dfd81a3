import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { library } from '../support/device';
import { advanceTime, openMenuItem, pressControl, renderApp } from '../support/renderApp';
import { completePractice, getTopicQuestionIds } from '../support/storeActions';

const FIRST_QUESTION = library.getQuestion('q-01-001');

async function openDeck(title, options = {}) {
  const app = await renderApp(options);
  await openMenuItem('Flashcards');
  await pressControl(new RegExp(`^${title}, `));
  return app;
}

function openWrongAnswers(cardCount) {
  return openDeck('Wrong Answers', {
    prepare: ({ stores }) => completePractice(stores, getTopicQuestionIds(1, cardCount), 0),
  });
}

async function pressRepeatedly(name, count) {
  for (let index = 0; index < count; index++) await pressControl(name);
}

async function swipeCard(translationX, velocityX = 0, finalState = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId('current-card-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX, velocityX },
    ]),
  );
  await advanceTime(300);
}

function getFirstCardBox(app) {
  return app.stores.cards.getState().marks[FIRST_QUESTION.id]?.box;
}

test('the front shows the stem and hides the answer', async () => {
  await openDeck('Working at Height');

  expect(screen.getByRole('heading', { name: FIRST_QUESTION.stem })).toBeOnTheScreen();
  expect(screen.queryByText(FIRST_QUESTION.explanation)).toBeNull();
});

test('the flip button shows the answer, explanation and rule', async () => {
  await openDeck('Working at Height');

  await pressControl('Flip to the answer');

  const answer = FIRST_QUESTION.options[FIRST_QUESTION.correctIndex];
  expect(screen.getByRole('heading', { name: answer })).toBeOnTheScreen();
  expect(screen.getByText(FIRST_QUESTION.explanation)).toBeOnTheScreen();
  expect(screen.getByText(FIRST_QUESTION.ruleCitation)).toBeOnTheScreen();
});

test('a tap on the card flips it', async () => {
  await openDeck('Working at Height');

  act(() => fireGestureHandler(getByGestureTestId('current-card-tap')));

  expect(screen.getByText(FIRST_QUESTION.explanation)).toBeOnTheScreen();
});

test.each([
  { translationX: 150, velocityX: 0, expectedBox: 'know' },
  { translationX: -150, velocityX: 0, expectedBox: 'learning' },
  { translationX: 40, velocityX: 900, expectedBox: 'know' },
  { translationX: 40, velocityX: 0, expectedBox: undefined },
  { translationX: 40, velocityX: -2000, expectedBox: undefined },
])(
  'a swipe of $translationX pt at $velocityX pt/s sets the box to $expectedBox',
  async ({ translationX, velocityX, expectedBox }) => {
    const app = await openDeck('Working at Height');

    await swipeCard(translationX, velocityX);

    expect(getFirstCardBox(app)).toBe(expectedBox);
  },
);

test('a cancelled swipe leaves the card unmarked', async () => {
  const app = await openDeck('Working at Height');

  await swipeCard(150, 0, State.CANCELLED);

  expect(getFirstCardBox(app)).toBeUndefined();
});

test('undo shows the last card again', async () => {
  await openDeck('Working at Height');
  await pressControl('Know');

  await pressControl('Undo last card');

  expect(screen.getByRole('heading', { name: FIRST_QUESTION.stem })).toBeOnTheScreen();
});

test('undo removes the mark of the last card', async () => {
  const app = await openDeck('Working at Height');
  await pressControl('Know');

  await pressControl('Undo last card');

  expect(getFirstCardBox(app)).toBeUndefined();
});

test('the deck list shows the counts after going back', async () => {
  await openDeck('Working at Height');
  await pressRepeatedly('Know', 2);
  await pressControl('Learning');

  await pressControl('Back');

  const name = 'Working at Height, 50 cards · 20 free, 2 known, 1 learning';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('the 1,096-card deck mounts at most three cards', async () => {
  await openDeck('All Topics', { plan: 'lifetime' });

  await pressRepeatedly('Know', 4);

  expect(screen.getByText('5 of 1,096')).toBeOnTheScreen();
  expect(screen.getAllByTestId('flashcard', { includeHiddenElements: true })).toHaveLength(3);
});

test('card 21 is an offer to unlock for a free user', async () => {
  await openDeck('Working at Height');

  await pressRepeatedly('Know', 20);

  expect(screen.getByRole('heading', { name: '30 more cards in this deck' })).toBeOnTheScreen();
});

test('buying premium at the offer continues with card 21', async () => {
  const app = await openDeck('Working at Height');
  await pressRepeatedly('Know', 20);

  await act(() => app.setEntitlement('lifetime'));

  expect(screen.getByText('21 of 50')).toBeOnTheScreen();
});

test('a round that started with premium continues after premium expires', async () => {
  const app = await openDeck('Working at Height', { plan: 'monthly' });

  await act(() => app.setEntitlement('expired'));

  expect(screen.getByText('1 of 50')).toBeOnTheScreen();
});

test('the summary counts the cards of the round', async () => {
  await openWrongAnswers(3);

  await pressRepeatedly('Know', 2);
  await pressControl('Learning');

  expect(screen.getByLabelText('Know: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Learning: 1')).toBeOnTheScreen();
});

test('the summary starts a round of only the learning cards', async () => {
  await openWrongAnswers(3);
  await pressControl('Know');
  await pressRepeatedly('Learning', 2);

  await pressControl('Go over 2 learning cards');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('the Learning only filter opens a deck on its learning cards', async () => {
  await renderApp({
    prepare: ({ stores }) => stores.cards.getState().markCard('q-02-005', 'learning'),
  });
  await openMenuItem('Flashcards');
  await pressControl('Learning only', 'radio');

  await pressControl(/^Manual Handling, /);

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('Read aloud speaks the side that is shown', async () => {
  const app = await openDeck('Working at Height');
  await pressControl('Flip to the answer');

  await pressControl('Read aloud');

  expect(app.services.speech.currentUtterance.text).toBe('Whenever a fall could injure you');
});
