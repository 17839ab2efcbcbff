/** Returns `items[index]`, wrapping around. Varies the demo data without randomness. */
export function pickCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}
