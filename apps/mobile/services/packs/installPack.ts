import { summarizeChapter, summarizeQuestion, type Pack } from '@hardhat-ready/content';
import type { PackId } from '@/domain/packs';
import { splitIntoShards } from '@/domain/packShards';
import { yieldToEventLoop } from '@/storage/yieldToEventLoop';
import type { FileStore } from './FileStore';
import { runFileWrite, throwIfAborted } from './PackError';
import { getPackName, getShardFileName, INDEX_FILE_NAME } from './packFiles';
import type { PackIndex } from './readPack';

function getItems(pack: Pack): { id: string }[] {
  if (pack.kind === 'translation') return pack.items;
  return pack.kind === 'questions' ? pack.questions : pack.chapters;
}

function getSummaries(pack: Pack): PackIndex['summaries'] {
  switch (pack.kind) {
    case 'questions':
      return {
        mockExams: pack.mockExams,
        questionSummaries: pack.questions.map(summarizeQuestion),
      };
    case 'guide':
      return { chapterSummaries: pack.chapters.map(summarizeChapter) };
    case 'translation':
      return {};
  }
}

/** Writes `pack` as shards and an index, without installing it. */
export async function stagePack(files: FileStore, pack: Pack, signal: AbortSignal): Promise<void> {
  const directoryName = getPackName(pack, 'staged');

  async function writeJson(fileName: string, value: unknown): Promise<void> {
    await yieldToEventLoop();
    throwIfAborted(signal);
    runFileWrite(() => files.writeText(`${directoryName}/${fileName}`, JSON.stringify(value)));
  }

  const shards = splitIntoShards(getItems(pack));
  for (const [shardIndex, shard] of shards.entries()) {
    await writeJson(getShardFileName(shardIndex), shard);
  }
  const index: PackIndex = {
    lastIdByShard: shards.flatMap((shard) => shard.at(-1)?.id ?? []),
    summaries: getSummaries(pack),
  };
  await writeJson(INDEX_FILE_NAME, index);
}

/** Installs a staged pack by creating its marker file, then removes its download. */
export function commitPack(files: FileStore, pack: PackId): void {
  runFileWrite(() => files.writeText(getPackName(pack, 'installed'), ''));
  files.remove(getPackName(pack, 'partial'));
}
