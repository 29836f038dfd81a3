/** The JSON length after which a new shard starts. It bounds what one look-up parses. */
const SHARD_LENGTH_LIMIT = 32_000;

/** Sorts `items` by id and splits them into shards. Related items share an id prefix. */
export function splitIntoShards<Item extends { id: string }>(items: readonly Item[]): Item[][] {
  const shards: Item[][] = [];
  let shardLength = Infinity;
  for (const item of [...items].sort((first, second) => (first.id < second.id ? -1 : 1))) {
    if (shardLength >= SHARD_LENGTH_LIMIT) {
      shards.push([]);
      shardLength = 0;
    }
    shards.at(-1)?.push(item);
    shardLength += JSON.stringify(item).length;
  }
  return shards;
}

/** Returns the index of the only shard that can hold `id`, or -1. */
export function findShardIndex(lastIdByShard: readonly string[], id: string): number {
  return lastIdByShard.findIndex((lastId) => id <= lastId);
}
