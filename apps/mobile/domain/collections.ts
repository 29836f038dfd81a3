/** Replaces `Map.groupBy`, which Hermes lacks. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: unknown }>(
  items: readonly Item[],
): Map<Item['id'], Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns a function that calls `compute` on first use and then returns the same result. */
export function computeOnce<Result>(compute: () => Result): () => Result {
  let cache: { result: Result } | undefined;
  return () => (cache ??= { result: compute() }).result;
}
