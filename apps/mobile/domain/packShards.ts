/** The JSON length after which a new shard starts. It bounds what one look-up parses. */
const SHARD_LENGTH_LIMIT = 32_000;

/** Sorts `items` by id and splits them into shards. Related items share an id prefix. */
export function splitIntoShards<Item extends { id: string }>(items: readonly Item[]): Item[][] {
  const sortedItems = [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
  const shards: Item[][] = [];
  let shard: Item[] = [];
  let shardLength = 0;
  for (const item of sortedItems) {
    shard.push(item);
    shardLength += JSON.stringify(item).length;
    if (shardLength >= SHARD_LENGTH_LIMIT) {
      shards.push(shard);
      shard = [];
      shardLength = 0;
    }
  }
  if (shard.length > 0) shards.push(shard);
  return shards;
}

/** Returns the index of the only shard that can hold `id`, or -1. */
export function findShardIndex(lastIdByShard: readonly string[], id: string): number {
  return lastIdByShard.findIndex((lastId) => id <= lastId);
}
