import { MemoryKeyValueStore } from '@/dev/fakes/MemoryKeyValueStore';
import { getRemainingSeconds } from '@/domain/mockExam';
import { createDevice, launchStores } from '../support/device';
import { previewImportText } from '../support/progressFiles';
import progressFile from './fixtures/progress-file-1.json';
import storedValues from './fixtures/stored-data-1.json';

// The fixtures are what version 1.0.0 stored and exported. Never regenerate them: add a migration.
async function openFixture(values = storedValues) {
  const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  const { stores } = await launchStores(
    createDevice({ storageBackend: new MemoryKeyValueStore(new Map(entries)) }),
  );
  return stores;
}

describe('data stored in format 1', () => {
  test('has no unreadable value', async () => {
    expect((await openFixture()).status.getState()).toMatchObject({
      loadState: 'ready',
      hasUnreadableValue: false,
    });
  });

  test('keeps the settings', async () => {
    expect((await openFixture()).settings.getState().settings).toMatchObject({
      theme: 'dark',
      languageCode: 'ro',
      ttsRate: 1.25,
      testDate: '2027-02-01',
      reminderTime: '19:00',
    });
  });

  test('keeps the entitlement', async () => {
    expect((await openFixture()).entitlement.getState().entitlement.plan).toBe('lifetime');
  });

  test('keeps the totals', async () => {
    expect((await openFixture()).progress.getState()).toMatchObject({
      totalXp: 165,
      streak: { streakDays: 1, lastActiveDate: '2027-01-10' },
      bestMockScores: { 'mock-01': 46 },
      bestGameScores: { signMatch: 250 },
      questionStats: { 'q-01-004': { seen: 1, correct: 0 } },
    });
  });

  test('has records that rebuild its summary', async () => {
    const { 'progress2/summary': _summary, ...otherValues } = storedValues;
    expect((await openFixture(otherValues)).progress.getState()).toEqual(
      (await openFixture()).progress.getState(),
    );
  });

  test('keeps the practice in progress', async () => {
    expect((await openFixture()).practice.getState().session).toMatchObject({
      questionIndex: 1,
      attempt: { score: 1 },
    });
  });

  test('keeps the mock in progress', async () => {
    const { attempt } = (await openFixture()).mock.getState().session;
    expect(attempt.score).toBe(2);
  });

  test('keeps the mock timer', async () => {
    const { timer } = (await openFixture()).mock.getState().session;
    expect(getRemainingSeconds(timer)).toBe(2700);
  });

  test('keeps the flags', async () => {
    expect((await openFixture()).flags.getState().questionIds).toEqual(['q-01-001']);
  });

  test('keeps the cards', async () => {
    expect((await openFixture()).cards.getState().marks['q-01-002'].box).toBe('know');
  });

  test('keeps the read marks', async () => {
    expect((await openFixture()).guide.getState().progress.readChapterIds).toEqual(['ch-01-1']);
  });

  test('keeps the highlights', async () => {
    expect((await openFixture()).highlights.getState().highlights).toMatchObject([
      { chapterId: 'ch-01-1', text: 'Falls kill m' },
    ]);
  });
});

test('a progress file in format 1 imports', async () => {
  const { summary } = await previewImportText(JSON.stringify(progressFile));
  expect(summary.totalXp).toBe(165);
});
