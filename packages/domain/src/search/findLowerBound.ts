/** Returns the index of the first element whose key does not sort before text. elements must be sorted by key. */
export function findLowerBound<Key extends string>(
  elements: readonly Record<Key, string>[],
  key: Key,
  text: string,
): number {
  let low = 0;
  let high = elements.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((elements[middle] as Record<Key, string>)[key] < text) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
