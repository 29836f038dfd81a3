import type { GuidePack, Question, QuestionPack } from '@hardhat-ready/content';
import { buildPacks } from '@hardhat-ready/content/tools';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { packs } from '../db/schema';
import { startTestServer } from '../dev/testServer';
import { createTranslationPack, uploadPack } from './support/packs';

const builtPacks = buildPacks();
const [questionPack, guidePack] = builtPacks as [QuestionPack, GuidePack];
const [question, ...otherQuestions] = questionPack.questions as [Question, ...Question[]];

const server = await startTestServer();
afterAll(server.stop);
beforeEach(async () => {
  await server.database.delete(packs);
});

function replaceFirstQuestion(changes: Partial<Question>) {
  return { ...questionPack, questions: [{ ...question, ...changes }, ...otherQuestions] };
}

async function listFaults(pack: unknown) {
  const { faults } = await (await uploadPack(server, pack)).json();
  return faults.map(({ itemId, field }: Record<string, string>) => ({ itemId, field }));
}

test.each(builtPacks)('accepts the built pack $code', async (pack) => {
  expect(await (await uploadPack(server, pack)).json()).toMatchObject({ code: pack.code });
});

test('refuses a correctIndex past the options', async () => {
  expect(await listFaults(replaceFirstQuestion({ correctIndex: 9 }))).toContainEqual({
    itemId: question.id,
    field: 'correctIndex',
  });
});

test('refuses an image that the app does not ship', async () => {
  expect(await listFaults(replaceFirstQuestion({ imageRef: 'unknown-image' }))).toContainEqual({
    itemId: question.id,
    field: 'imageRef',
  });
});

test('refuses a pack without a bundled question', async () => {
  expect(await listFaults({ ...questionPack, questions: otherQuestions })).toContainEqual({
    itemId: question.id,
    field: 'id',
  });
});

test('refuses a pack without a chapter that an earlier pack added', async () => {
  const addedChapter = { ...guidePack.chapters[0]!, id: 'added-chapter' };
  await uploadPack(server, { ...guidePack, chapters: [...guidePack.chapters, addedChapter] });
  expect(await listFaults({ ...guidePack, version: guidePack.version + 1 })).toEqual([
    { itemId: 'added-chapter', field: 'id' },
  ]);
});

test('refuses a translation with another option count than the English', async () => {
  const items = [{ id: question.id, sourceHash: 'x', options: ['unu'] }];
  expect(await listFaults({ ...createTranslationPack('ro'), items })).toEqual([
    { itemId: question.id, field: 'options' },
  ]);
});

test('stores nothing for a refused pack', async () => {
  await uploadPack(server, replaceFirstQuestion({ imageRef: 'unknown-image' }));
  expect(await server.database.$count(packs)).toBe(0);
});
