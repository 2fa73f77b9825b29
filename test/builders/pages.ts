export function buildPage<Item>(
  items: Item[],
  nextOffset: number | null = null,
) {
  return { items, nextOffset };
}
