import { countBoxes, createDeck, createRoundDeck } from '@/domain/flashcards';
import { createDevice, launchStores, library } from '../support/device';
import { completePractice } from '../support/storeActions';

const MARKS = {
  a: { box: 'know', updatedAt: 2 },
  b: { box: 'learning', updatedAt: 1 },
};
const DECK = { unlockedIds: ['a', 'b', 'c'], lockedIds: ['d'] };

describe('createDeck', () => {
  test('holds each of the 1,096 questions once in All Topics', () => {
    const { unlockedIds } = createDeck('all', library, {}, true);
    expect([unlockedIds.length, new Set(unlockedIds).size]).toEqual([1096, 1096]);
  });

  test('alternates topics in All Topics', () => {
    const { unlockedIds } = createDeck('all', library, {}, true);
    expect(unlockedIds.slice(0, 3)).toEqual(['q-01-001', 'q-02-001', 'q-03-001']);
  });

  test('unlocks 20 of the 50 cards of a locked topic for a free user', () => {
    const { unlockedIds, lockedIds } = createDeck(10, library, {}, false);
    expect([unlockedIds.length, lockedIds.length]).toEqual([20, 30]);
  });

  test('orders Wrong Answers newest first', async () => {
    const { stores } = await launchStores();
    completePractice(stores, ['q-01-001'], 0);
    jest.advanceTimersByTime(1000);
    completePractice(stores, ['q-01-002'], 0);

    const deck = createDeck('wrong', library, stores.progress.getState().questionStats, false);

    expect(deck.unlockedIds).toEqual(['q-01-002', 'q-01-001']);
  });

  test('omits a wrong answer whose question is no longer in the content', () => {
    const stats = { 'q-removed': { seen: 1, correct: 0, lastAnsweredAt: 1, lastWrongAt: 1 } };
    expect(createDeck('wrong', library, stats, true).unlockedIds).toEqual([]);
  });
});

describe('createRoundDeck', () => {
  test('orders unmarked cards first, then the least recently marked', () => {
    expect(createRoundDeck(1, DECK, MARKS, false).unlockedIds).toEqual(['c', 'b', 'a']);
  });

  test('keeps the order of Wrong Answers', () => {
    expect(createRoundDeck('wrong', DECK, MARKS, false).unlockedIds).toEqual(['a', 'b', 'c']);
  });

  test('holds only learning cards when isLearningOnly is true', () => {
    expect(createRoundDeck(1, DECK, MARKS, true)).toEqual({ unlockedIds: ['b'], lockedIds: [] });
  });
});

test('countBoxes ignores unmarked cards', () => {
  expect(countBoxes(['a', 'b', 'c'], MARKS)).toEqual({ know: 1, learning: 1 });
});

describe('card store', () => {
  test('keeps a mark after a restart', async () => {
    const device = createDevice();
    const { stores } = await launchStores(device);
    stores.cards.getState().markCard('q-01-001', 'know');
    await stores.storage.flush();

    const restartedApp = await launchStores(device);

    expect(restartedApp.stores.cards.getState().marks['q-01-001'].box).toBe('know');
  });

  test('counts a marked card for the streak', async () => {
    const { stores } = await launchStores();
    stores.cards.getState().markCard('q-01-001', 'learning');
    expect(stores.progress.getState().streak.streakDays).toBe(1);
  });

  test('leaves question statistics unchanged', async () => {
    const { stores } = await launchStores();
    stores.cards.getState().markCard('q-01-001', 'learning');
    expect(stores.progress.getState().questionStats).toEqual({});
  });

  test('clears marks on reset', async () => {
    const { stores } = await launchStores();
    stores.cards.getState().markCard('q-01-001', 'know');
    await stores.replaceProgress([]);
    expect(stores.cards.getState().marks).toEqual({});
  });
});
