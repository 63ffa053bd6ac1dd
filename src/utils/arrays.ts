export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the item with the greatest value; the last one on a tie. */
export function maxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) =>
      best === undefined || getValue(item) >= getValue(best) ? item : best,
    undefined,
  );
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  return [...iterateChunks(items, chunkSize)];
}

/** Like `splitIntoChunks`, but reads `items` one chunk at a time. */
export function* iterateChunks<Item>(
  items: Iterable<Item>,
  chunkSize: number,
): Generator<Item[]> {
  let chunk: Item[] = [];
  for (const item of items) {
    chunk.push(item);
    if (chunk.length === chunkSize) {
      yield chunk;
      chunk = [];
    }
  }
  if (chunk.length > 0) {
    yield chunk;
  }
}

/** Returns the groups in the order of their first items. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Keeps the first of the `items` that share a key. */
export function uniqueBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const seenKeys = new Set<string>();
  return items.filter(item => {
    const isFirst = !seenKeys.has(getKey(item));
    seenKeys.add(getKey(item));
    return isFirst;
  });
}

/** Returns a copy of `items` with the one at `index` moved by `offset`. */
export function moveElement<Item>(
  items: readonly Item[],
  index: number,
  offset: number,
): Item[] {
  const movedItems = [...items];
  movedItems.splice(index + offset, 0, ...movedItems.splice(index, 1));
  return movedItems;
}

/** The oldest first; the id breaks a tie, so every device has one order. */
export function sortByCreation<Item extends {id: string; createdAt: number}>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
  );
}
