import { createHash } from 'node:crypto';
import { API_PATHS, getPackPath } from '@hardhat-ready/api-contract';

const CHUNK_COUNT = 20;

export function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The content service in memory. It sends a file in steps of 5%, and starts with no packs. */
export class FakePackServer {
  entries = [];
  /** The `{ path, offset }` of each pack request. */
  downloadRequests = [];
  /** No byte past this percentage of a file is sent. */
  stallPercent = 100;
  /** Milliseconds before each chunk. */
  chunkDelayMs = 0;
  /** A status with which to answer a request that has a Range header. */
  rangeErrorStatus = null;
  bodies = new Map();

  /** `entryOverrides` makes the manifest disagree with the file. */
  publish(pack, entryOverrides = {}) {
    const { code, name, kind, formatVersion, version } = pack;
    const body = Buffer.from(JSON.stringify(pack));
    const entry = { code, name, kind, formatVersion, version, sizeBytes: body.length };
    this.entries = [
      ...this.entries.filter((other) => other.code !== code),
      { ...entry, sha256: computeSha256(body), ...entryOverrides },
    ];
    this.bodies.set(getPackPath(code, version), body);
  }

  respond(path, headers = {}) {
    if (path === API_PATHS.manifest) {
      return { ok: true, status: 200, json: async () => ({ packs: this.entries }) };
    }
    const body = this.bodies.get(path);
    const offset = Number(/\d+/.exec(headers.Range)?.[0] ?? 0);
    this.downloadRequests.push({ path, offset });
    if (!body) return { ok: false, status: 404 };
    if (offset > 0 && this.rangeErrorStatus) return { ok: false, status: this.rangeErrorStatus };
    return {
      ok: true,
      status: offset > 0 ? 206 : 200,
      headers: new Map([['Content-Range', `bytes ${offset}-${body.length - 1}/${body.length}`]]),
      body: { getReader: () => this.createReader(body, offset) },
    };
  }

  createReader(body, offset) {
    const limit = Math.ceil((body.length * this.stallPercent) / 100);
    let position = offset;
    return {
      read: async () => {
        if (position === body.length) return { done: true };
        if (position >= limit) return new Promise(() => {});
        if (this.chunkDelayMs) {
          await new Promise((resolve) => setTimeout(resolve, this.chunkDelayMs));
        }
        const end = Math.min(limit, position + Math.ceil(body.length / CHUNK_COUNT));
        const value = body.subarray(position, end);
        position = end;
        return { done: false, value };
      },
    };
  }
}
