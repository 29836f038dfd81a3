import { exportProgress, previewImport } from '@/stores/progressTransfer';
import { launchStores } from '../support/device';
import { importProgress, previewImportText } from '../support/progressFiles';
import {
  answerPracticeQuestion,
  completeFreeMock,
  getTopicQuestionIds,
} from '../support/storeActions';

async function exportSample() {
  const app = await launchStores();
  await app.setEntitlement('lifetime');
  completeFreeMock(app.stores, 46);
  app.stores.flags.getState().toggle('q-01-001');
  app.stores.practice
    .getState()
    .start({ title: 'Practice', questionIds: getTopicQuestionIds(2, 10) });
  answerPracticeQuestion(app.stores, true);
  return exportProgress(app.stores, Date.now());
}

async function launchWithImport(text) {
  const { stores } = await launchStores();
  await importProgress(stores, text);
  return stores;
}

test('an import restores mocks and the answers of an interrupted practice', async () => {
  const stores = await launchWithImport(await exportSample());
  expect(stores.progress.getState()).toMatchObject({
    totalXp: 110,
    bestMockScores: { 'mock-01': 46 },
  });
});

test('an import restores flags', async () => {
  const stores = await launchWithImport(await exportSample());
  expect(stores.flags.getState().questionIds).toEqual(['q-01-001']);
});

test('an export holds no entitlement', async () => {
  expect(await exportSample()).not.toMatch(/lifetime|entitlement/);
});

test('a file with an added entitlement is refused', async () => {
  const file = JSON.parse(await exportSample());
  file.values.entitlement = {
    userId: 'a',
    plan: 'lifetime',
    status: 'active',
    expiresAt: null,
    lastCheckedAt: 0,
  };
  expect(await previewImportText(JSON.stringify(file))).toBe('damaged');
});

test('a file saved again with a BOM and CRLF imports', async () => {
  const indentedText = JSON.stringify(JSON.parse(await exportSample()), null, 2);
  const stores = await launchWithImport(`\uFEFF${indentedText.replaceAll('\n', '\r\n')}`);
  expect(stores.progress.getState().totalXp).toBe(110);
});

test.each([
  ['that is truncated', (text) => text.slice(0, -200), 'damaged'],
  ['with a bad record', (text) => text.replace('"score":46', '"score":"x"'), 'damaged'],
  [
    'from a newer version',
    (text) => text.replace('"formatVersion":1', '"formatVersion":2'),
    'newerVersion',
  ],
  ['with an impossible score', (text) => text.replace('"score":46', '"score":400'), 'damaged'],
  [
    'with an impossible date',
    (text) => text.replace('"submittedAt":', '"submittedAt":9999'),
    'damaged',
  ],
  ['that is empty', () => '', 'wrongType'],
])('a file %s is refused', async (_title, alterText, expectedFailure) => {
  expect(await previewImportText(alterText(await exportSample()))).toBe(expectedFailure);
});

test('a file over 25 MB is refused without being read', async () => {
  const readBytes = jest.fn();
  expect(await previewImport({ sizeBytes: 25_000_001, readBytes })).toBe('tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});
