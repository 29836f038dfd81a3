import { API_PATHS, manifestSchema } from '@hardhat-ready/api-contract';
import type { TranslationPack } from '@hardhat-ready/content';
import type { TestServer } from '../../dev/testServer';
import { requestWithToken, type Target } from './http';

/** About 120 kB, with multi-byte characters. */
export function createTranslationPack(code: string, version = 1): TranslationPack {
  const items = Array.from({ length: 1000 }, (_, index) => ({
    id: `item-${index}`,
    sourceHash: 'abc123',
    stem: `Întrebarea ${index} despre siguranța pe șantier, în versiunea ${version}.`,
  }));
  return { formatVersion: 1, name: 'Română', version, kind: 'translation', code, items };
}

export function uploadBody(server: TestServer, body: BodyInit) {
  const init = { method: 'POST', body, duplex: 'half' };
  return requestWithToken(server, API_PATHS.packs, server.secrets.EDITOR_TOKEN, init);
}

export function uploadPack(server: TestServer, pack: unknown) {
  return uploadBody(server, JSON.stringify(pack));
}

export async function findManifestEntry(server: Target, code: string) {
  const response = await fetch(server.url + API_PATHS.manifest);
  return manifestSchema.parse(await response.json()).packs.find((entry) => entry.code === code);
}
