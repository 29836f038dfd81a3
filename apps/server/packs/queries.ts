import type { ManifestEntry } from '@hardhat-ready/api-contract';
import { and, desc, eq } from 'drizzle-orm';
import type { QueryRunner } from '../db/client';
import { packs } from '../db/schema';
import type { PackFile } from './packFile';

const manifestColumns = {
  code: packs.code,
  name: packs.name,
  kind: packs.kind,
  formatVersion: packs.formatVersion,
  version: packs.version,
  sizeBytes: packs.sizeBytes,
  sha256: packs.sha256,
};

export async function listLatestPacks(runner: QueryRunner): Promise<ManifestEntry[]> {
  return runner
    .selectDistinctOn([packs.code], manifestColumns)
    .from(packs)
    .orderBy(packs.code, desc(packs.version));
}

export async function findPackFile(
  runner: QueryRunner,
  code: string,
  version: number,
): Promise<PackFile | undefined> {
  const [file] = await runner
    .select({ ...manifestColumns, body: packs.body })
    .from(packs)
    .where(and(eq(packs.code, code), eq(packs.version, version)));
  return file;
}
