import { API_PATHS, MAX_PACK_BYTES } from '@hardhat-ready/api-contract';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../dev/testServer';
import { describeRefusal, postJson } from './support/http';
import { createTranslationPack, findManifestEntry, uploadBody, uploadPack } from './support/packs';

const server = await startTestServer();
afterAll(server.stop);

describe('accepted upload', () => {
  test('is in the next manifest', async () => {
    await findManifestEntry(server, 'ro');
    await uploadPack(server, createTranslationPack('ro', 7));
    expect(await findManifestEntry(server, 'ro')).toMatchObject({ version: 7 });
  });

  test('can be downloaded even if it was requested before it existed', async () => {
    const pack = createTranslationPack('pl');
    await fetch(`${server.url}/packs/pl/1`);
    await uploadPack(server, pack);
    expect(await (await fetch(`${server.url}/packs/pl/1`)).json()).toEqual(pack);
  });

  test('can have a BOM and CRLF line endings', async () => {
    const json = JSON.stringify(createTranslationPack('lt'), null, 2).replaceAll('\n', '\r\n');
    expect((await uploadBody(server, `\uFEFF${json}`)).status).toBe(201);
  });
});

describe('refused upload', () => {
  test('has no editor token', async () => {
    const response = await fetch(server.url + API_PATHS.packs, { method: 'POST', body: '{}' });
    expect(await describeRefusal(response)).toBe('401 unauthorized');
  });

  test('has a wrong editor token', async () => {
    const response = await postJson(server, API_PATHS.packs, 'wrong', createTranslationPack('de'));
    expect(await describeRefusal(response)).toBe('401 unauthorized');
  });

  test.each([
    ['an existing', 'fr', 5],
    ['an older', 'es', 4],
  ])('has %s version', async (_, code, version) => {
    await uploadPack(server, createTranslationPack(code, 5));
    expect(
      await describeRefusal(await uploadPack(server, createTranslationPack(code, version))),
    ).toBe('409 version_conflict');
  });

  test('declares more than 20 MiB', async () => {
    expect(await describeRefusal(await uploadBody(server, Buffer.alloc(MAX_PACK_BYTES + 1)))).toBe(
      '413 payload_too_large',
    );
  });

  test('streams more than 20 MiB and is answered before its body ends', async () => {
    const body = new ReadableStream({
      start: (controller) => controller.enqueue(Buffer.alloc(MAX_PACK_BYTES + 1)),
    });
    expect(await describeRefusal(await uploadBody(server, body))).toBe('413 payload_too_large');
  });

  test.each([
    ['JSON', '{"code":'],
    ['UTF-8', Buffer.from('"é"', 'latin1')],
  ])('is not %s', async (_, body) => {
    expect(await describeRefusal(await uploadBody(server, body))).toBe('400 invalid_request');
  });

  test.each([
    ['an empty field', { items: [{ id: 'a', sourceHash: '' }] }, 'a', 'sourceHash'],
    ['an item with no id', { items: [{ sourceHash: 'x' }] }, 'items[0]', 'id'],
    ['an unknown formatVersion', { formatVersion: 2 }, 'pack', 'formatVersion'],
    ['an unknown key', { author: 'x' }, 'pack', 'author'],
    ['a control character in its name', { name: 'a\u0000b' }, 'pack', 'name'],
  ])('has %s', async (_, changes, itemId, field) => {
    const response = await uploadPack(server, { ...createTranslationPack('it'), ...changes });
    expect(await response.json()).toMatchObject({
      error: 'invalid_pack',
      faults: [{ itemId, field }],
    });
  });
});
