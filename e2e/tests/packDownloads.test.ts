import { createHash } from 'node:crypto';
import { buildPacks } from '@hardhat-ready/content/tools';
import { startDownloadFaultProxy } from '@hardhat-ready/server/dev/download-fault-proxy';
import { startTestServer } from '@hardhat-ready/server/testing';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { MemoryFileStore } from '../../apps/mobile/dev/fakes/MemoryFileStore';
import { downloadPack } from '../../apps/mobile/services/packs/downloadPack';
import { fetchManifest } from '../../apps/mobile/services/packs/fetchManifest';

const [PACK] = buildPacks();
const PACK_BYTES = Buffer.from(JSON.stringify(PACK));
const PARTIAL_NAME = `${PACK.code}.${PACK.version}.partial`;
const FAULT_OFFSET = Math.floor((PACK_BYTES.length * 95) / 100);

let server;
let proxy;
let entry;
let files;
let responseStatuses;

function createServices(baseUrl = proxy.url) {
  return {
    files,
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    async fetchPath(path, init) {
      const response = await fetch(baseUrl + path, init);
      responseStatuses.push(response.status);
      return response;
    },
  };
}

/** Resolves to "completed", or to the failure. `onFaultOffset` runs once 95% is stored. */
function runDownload({ baseUrl, signal = new AbortController().signal, onFaultOffset } = {}) {
  function onProgress(byteCount) {
    if (byteCount === FAULT_OFFSET) onFaultOffset?.();
  }
  return downloadPack(createServices(baseUrl), entry, { signal, onProgress }).then(
    () => 'completed',
    (error) => error.failure ?? 'aborted',
  );
}

function setFault(type) {
  proxy.setFault({ type, percent: 95, isOneShot: true });
}

function runStalledDownload() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  setFault('stall');
  return runDownload({ onFaultOffset: () => vi.advanceTimersByTime(30_000) }).finally(() =>
    vi.useRealTimers(),
  );
}

async function expectIdenticalFile() {
  expect(PACK_BYTES.equals(await files.readBytes(PARTIAL_NAME))).toBe(true);
}

beforeAll(async () => {
  server = await startTestServer({ packs: [PACK] });
  proxy = await startDownloadFaultProxy(server.url);
});

afterAll(async () => {
  await proxy?.stop();
  await server?.stop();
});

beforeEach(async () => {
  files = new MemoryFileStore();
  responseStatuses = [];
  [entry] = await fetchManifest({ fetchPath: (path, init) => fetch(proxy.url + path, init) });
});

test('downloads an identical file', async () => {
  expect(await runDownload({ baseUrl: server.url })).toBe('completed');

  await expectIdenticalFile();
});

test('resumes after a stall', async () => {
  expect(await runStalledDownload()).toBe('stalled');

  await runDownload({ baseUrl: server.url });

  expect(responseStatuses).toEqual([200, 206]);
  await expectIdenticalFile();
});

test('resumes after a dropped connection', async () => {
  setFault('drop');
  expect(await runDownload()).toBe('stalled');

  await runDownload();

  expect(responseStatuses).toEqual([200, 206]);
  await expectIdenticalFile();
});

test('resumes after an abort', async () => {
  const controller = new AbortController();
  setFault('stall');
  const options = { signal: controller.signal, onFaultOffset: () => controller.abort() };
  expect(await runDownload(options)).toBe('aborted');

  await runDownload();

  expect(responseStatuses).toEqual([200, 206]);
  await expectIdenticalFile();
});

test('restarts after a corrupt byte', async () => {
  setFault('corrupt');
  expect(await runDownload()).toBe('corrupt');

  await runDownload();

  expect(responseStatuses).toEqual([200, 200]);
  await expectIdenticalFile();
});

test('restarts when Range is refused', async () => {
  await runStalledDownload();
  setFault('refuseRange');

  expect(await runDownload()).toBe('completed');

  expect(responseStatuses).toEqual([200, 200]);
  await expectIdenticalFile();
});

test('reports a version that the server lacks as unreachable', async () => {
  entry = { ...entry, version: entry.version + 1 };

  expect(await runDownload()).toBe('unreachable');
});
