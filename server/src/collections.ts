export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** The last record of each id wins. */
export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function deduplicateById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...indexById(items).values()];
}
