/** Orders ISO dates, ISO instants and ids without parsing them. */
export function compareStrings(first: string, second: string): number {
  return first < second ? -1 : first > second ? 1 : 0;
}

/** Returns the length of the prefix of sorted `items` for which `isInPrefix` holds. */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  isInPrefix: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isInPrefix(items[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
