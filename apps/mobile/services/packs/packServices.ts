import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { fetch } from 'expo/fetch';
import { createDeviceFileStore } from './deviceFileStore';
import type { FileStore } from './FileStore';

export interface PackServices {
  files: FileStore;
  /** Requests a path of the content service. The reply's body must be a stream. */
  fetchPath(
    path: string,
    init: { signal: AbortSignal; headers?: Record<string, string> },
  ): Promise<Response>;
  /** Resolves to lowercase hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

export function createDevicePackServices(apiBaseUrl: string): PackServices {
  return {
    files: createDeviceFileStore('packs'),
    fetchPath: (path, init) => fetch(apiBaseUrl + path, init),
    async computeSha256(bytes) {
      const hashBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
      return Array.from(hashBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}
