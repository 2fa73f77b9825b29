export function splitIntoChunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / size) },
    (_item, index) => items.slice(index * size, (index + 1) * size),
  );
}
