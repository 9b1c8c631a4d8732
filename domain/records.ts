/** Keeps each id at its first index, with its last record. */
export function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
