import { getPackPath, type ManifestEntry } from '@hardhat-ready/api-contract';
import { PackError, runFileWrite, throwIfAborted } from './PackError';
import { getPackName, removeStoredPacks } from './packFiles';
import type { PackServices } from './packServices';
import { runWithStallTimeout } from './stallTimeout';

export interface DownloadOptions {
  signal: AbortSignal;
  /** Called with the size of the partial file. */
  onProgress(byteCount: number): void;
}

type BodyReader = ReadableStreamDefaultReader<Uint8Array>;

/** Requests the bytes that the partial file lacks, or the whole pack if Range is refused. */
async function requestRemainingBytes(
  services: PackServices,
  entry: ManifestEntry,
  signal: AbortSignal,
): Promise<BodyReader> {
  const { files, fetchPath } = services;
  const partialName = getPackName(entry, 'partial');
  const offset = files.getSize(partialName);
  const path = getPackPath(entry.code, entry.version);
  const headers = {
    // Range offsets count encoded bytes, so the reply must not be compressed.
    'Accept-Encoding': 'identity',
    // A pack is served as immutable, so the phone's HTTP cache would repeat a corrupt reply.
    'Cache-Control': 'no-store',
    ...(offset > 0 && { Range: `bytes=${offset}-`, 'If-Range': `"${entry.sha256}"` }),
  };
  const response = await fetchPath(path, { headers, signal });
  throwIfAborted(signal);

  const isResumed =
    response.status === 206 &&
    response.headers.get('Content-Range')?.startsWith(`bytes ${offset}-`);
  if (offset > 0 && !isResumed && [200, 206, 416].includes(response.status)) {
    files.remove(partialName);
    if (response.status !== 200) return requestRemainingBytes(services, entry, signal);
  }
  if (!response.ok || !response.body) {
    throw new PackError('unreachable', `GET ${path} returned ${response.status}`);
  }
  return response.body.getReader();
}

async function receiveRemainingBytes(
  services: PackServices,
  entry: ManifestEntry,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const { files } = services;
  const partialName = getPackName(entry, 'partial');
  await runWithStallTimeout(async (requestSignal, restartTimeout) => {
    const reader = await requestRemainingBytes(services, entry, requestSignal);
    let byteCount = files.getSize(partialName);
    while (byteCount < entry.sizeBytes) {
      // A cut stream either rejects or ends early.
      const chunk = await reader.read().then(
        ({ value }) => value,
        () => undefined,
      );
      throwIfAborted(requestSignal);
      if (!chunk) {
        const message = `${partialName}: expected ${entry.sizeBytes} bytes, received ${byteCount}`;
        throw new PackError('stalled', message);
      }
      runFileWrite(() => files.appendBytes(partialName, chunk));
      byteCount += chunk.length;
      restartTimeout();
      onProgress(byteCount);
    }
  }, signal);
}

/**
 * Completes the pack's partial file, resuming from its last byte, and verifies its size and
 * SHA-256. A file that fails verification is removed; after any other failure it is kept.
 */
export async function downloadPack(
  services: PackServices,
  entry: ManifestEntry,
  options: DownloadOptions,
): Promise<void> {
  const { files, computeSha256 } = services;
  const partialName = getPackName(entry, 'partial');
  throwIfAborted(options.signal);
  removeStoredPacks(
    files,
    ({ code, version, stage }) =>
      code === entry.code && version !== entry.version && stage === 'partial',
  );
  const initialSize = files.getSize(partialName);
  options.onProgress(initialSize);
  if (initialSize < entry.sizeBytes) await receiveRemainingBytes(services, entry, options);

  const bytes = await files.readBytes(partialName);
  const sha256 = await computeSha256(bytes);
  throwIfAborted(options.signal);
  if (bytes.length !== entry.sizeBytes || sha256 !== entry.sha256) {
    files.remove(partialName);
    throw new PackError(
      'corrupt',
      `${partialName}: expected ${entry.sizeBytes} bytes with SHA-256 ${entry.sha256}, received ${bytes.length} with ${sha256}`,
    );
  }
}
