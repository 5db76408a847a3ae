/** Both databases limit the values in one statement, so long lists are written a chunk at a time. */
export function* chunks<Item>(items: readonly Item[], size = 500): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
