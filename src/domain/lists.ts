/** The value under `key`, made on first use. */
export function obtain<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create()));
  return value;
}

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) obtain(groups, keyOf(item), () => []).push(item);
  return groups;
}

export function sumOf<Item>(items: Iterable<Item>, amountOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += amountOf(item);
  return sum;
}

/** Searches from the end, as it is mostly recent things that change. */
export function removeItem<Item>(items: Item[], item: Item): void {
  const index = items.lastIndexOf(item);
  if (index >= 0) items.splice(index, 1);
}

/** In a sorted list, how many items come before the first for which `isBefore` is false. */
export function countBefore<Item>(items: readonly Item[], isBefore: (item: Item) => boolean) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Cuts a list wherever an item cannot join the run before it. */
export function inRuns<Item>(
  items: readonly Item[],
  canJoin: (run: Item[], next: Item) => boolean,
) {
  const runs: Item[][] = [];
  for (const item of items) {
    const last = runs.at(-1);
    if (last && canJoin(last, item)) last.push(item);
    else runs.push([item]);
  }
  return runs;
}
