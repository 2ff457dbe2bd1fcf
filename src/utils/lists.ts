export const ascending = (values: Iterable<number>) =>
  [...values].sort((a, b) => a - b);

/** From least to greatest, each once. */
export const inOrderOnce = (values: readonly number[]) =>
  ascending(new Set(values));

export function soleItem<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

export function without<Item>(items: readonly Item[], ...gone: Item[]): Item[] {
  return items.filter(item => !gone.includes(item));
}

/** The last run may be shorter. */
export function inRunsOf<Item>(size: number, items: readonly Item[]): Item[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({length}, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );
}

export function groupsBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const known = groups.get(key);
    groups.set(key, known ? [...known, item] : [item]);
  }
  return [...groups.values()];
}

/** The first item with each key. */
export function distinct<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Item[] {
  return groupsBy(items, keyOf).map(([first]) => first);
}

/** Whether each item of either list has a match in the other. */
export function sameSet<Item>(
  a: readonly Item[],
  b: readonly Item[],
  isSame: (a: Item, b: Item) => boolean,
): boolean {
  const matched: Item[] = [];
  for (const mine of a) {
    const match = b.find(theirs => isSame(mine, theirs));
    if (match === undefined) return false;
    matched.push(match);
  }
  return b.every(
    theirs => matched.includes(theirs) || a.some(mine => isSame(mine, theirs)),
  );
}
