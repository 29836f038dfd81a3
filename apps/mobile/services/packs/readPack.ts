import { indexById } from '@/domain/collections';
import { computeOnce } from '@/domain/computeOnce';
import type { ContentSummaries, InstalledPack } from '@/domain/contentLibrary';
import type { PackId } from '@/domain/packs';
import { findShardIndex } from '@/domain/packShards';
import type { FileStore } from './FileStore';
import { getPackName, getShardFileName, INDEX_FILE_NAME } from './packFiles';

export interface PackIndex {
  lastIdByShard: string[];
  summaries: Partial<ContentSummaries>;
}

/**
 * Opens an installed pack without reading it: the index and each shard are read on first use. They
 * were validated at installation. An unreadable file counts as empty and calls `onUnreadable`.
 */
export function openPack(
  files: FileStore,
  packId: PackId,
  onUnreadable: () => void,
): InstalledPack {
  function readJson<Value>(fileName: string): Value | undefined {
    try {
      return JSON.parse(files.readText(`${getPackName(packId, 'staged')}/${fileName}`));
    } catch {
      onUnreadable();
      return undefined;
    }
  }

  const getIndex = computeOnce(() => readJson<PackIndex>(INDEX_FILE_NAME));
  const shards: Map<string, { id: string }>[] = [];

  return {
    version: packId.version,
    getSummaries: () => getIndex()?.summaries ?? {},
    findItem<Item>(id: string) {
      const shardIndex = findShardIndex(getIndex()?.lastIdByShard ?? [], id);
      if (shardIndex === -1) return undefined;
      const shard = (shards[shardIndex] ??= indexById(
        readJson<{ id: string }[]>(getShardFileName(shardIndex)) ?? [],
      ));
      return shard.get(id) as Item | undefined;
    },
  };
}
