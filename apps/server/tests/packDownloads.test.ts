import { createHash } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../dev/testServer';
import { describeRefusal, readBytes } from './support/http';
import { createTranslationPack, findManifestEntry } from './support/packs';

const pack = createTranslationPack('ro', 2);
const packBytes = Buffer.from(JSON.stringify(pack));
const sha256 = createHash('sha256').update(packBytes).digest('hex');
const etag = `"${sha256}"`;

const server = await startTestServer({ packs: [createTranslationPack('ro', 1), pack] });
afterAll(server.stop);

function downloadPack(headers: Record<string, string> = {}) {
  return fetch(`${server.url}/packs/ro/2`, { headers });
}

test('lists the newest version in the manifest', async () => {
  expect(await findManifestEntry(server, 'ro')).toEqual({
    code: 'ro',
    name: 'Română',
    kind: 'translation',
    formatVersion: 1,
    version: 2,
    sizeBytes: packBytes.length,
    sha256,
  });
});

describe('whole file', () => {
  test('has the published bytes', async () => {
    expect((await readBytes(await downloadPack())).equals(packBytes)).toBe(true);
  });

  test('has headers that let a proxy cache it', async () => {
    expect(Object.fromEntries((await downloadPack()).headers)).toMatchObject({
      etag,
      'accept-ranges': 'bytes',
      'cache-control': 'public, max-age=31536000, immutable, no-transform',
    });
  });

  test('stays available for an older version', async () => {
    expect((await fetch(`${server.url}/packs/ro/1`)).status).toBe(200);
  });

  test('is answered with 304 for a matching If-None-Match', async () => {
    expect((await downloadPack({ 'If-None-Match': etag })).status).toBe(304);
  });

  test.each(['ro/3', 'xx/1', 'ro/0', 'ro/1e0', 'ro/99999999999', '%00/1'])(
    'is not found at /packs/%s',
    async (path) => {
      expect(await describeRefusal(await fetch(`${server.url}/packs/${path}`))).toBe(
        '404 not_found',
      );
    },
  );
});

describe('range', () => {
  test('is answered with 206 and Content-Range', async () => {
    const response = await downloadPack({ Range: 'bytes=100-199', 'If-Range': etag });
    expect([response.status, response.headers.get('Content-Range')]).toEqual([
      206,
      `bytes 100-199/${packBytes.length}`,
    ]);
  });

  test('has the bytes from the offset to the end', async () => {
    const bytes = await readBytes(await downloadPack({ Range: 'bytes=5000-' }));
    expect(bytes.equals(packBytes.subarray(5000))).toBe(true);
  });

  test('is not compressed for a client that accepts gzip', async () => {
    const response = await downloadPack({ Range: 'bytes=5000-', 'Accept-Encoding': 'gzip' });
    expect(response.headers.get('Content-Encoding')).toBeNull();
  });

  test('is answered with 416 when it starts at the end', async () => {
    const response = await downloadPack({ Range: `bytes=${packBytes.length}-` });
    expect([response.status, response.headers.get('Content-Range')]).toEqual([
      416,
      `bytes */${packBytes.length}`,
    ]);
  });

  test.each([
    ['If-Range is another ETag', { Range: 'bytes=100-', 'If-Range': '"other"' }],
    ['it is malformed', { Range: 'bytes=abc' }],
    ['it has several parts', { Range: 'bytes=0-9,100-109' }],
  ])('is ignored when %s', async (_, headers) => {
    expect((await downloadPack(headers)).status).toBe(200);
  });
});

test('serves 200 concurrent downloads intact', async () => {
  const files = await Promise.all(
    Array.from({ length: 200 }, async () => readBytes(await downloadPack())),
  );
  expect(files.filter((bytes) => bytes.equals(packBytes))).toHaveLength(200);
});
