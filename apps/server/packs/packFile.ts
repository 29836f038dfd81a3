import { createHash } from 'node:crypto';
import type { ManifestEntry } from '@hardhat-ready/api-contract';
import type { Pack } from '@hardhat-ready/content';

export type PackFile = ManifestEntry & { body: Buffer };

export function createPackFile(pack: Pack): PackFile {
  const { code, name, kind, formatVersion, version } = pack;
  const body = Buffer.from(JSON.stringify(pack));
  const sha256 = createHash('sha256').update(body).digest('hex');
  return { code, name, kind, formatVersion, version, sizeBytes: body.length, sha256, body };
}
