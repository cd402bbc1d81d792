export function splitIntoChunks<Item>(items: Item[], maxLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / maxLength) }, (_, chunkIndex) =>
    items.slice(chunkIndex * maxLength, (chunkIndex + 1) * maxLength),
  );
}
