/** Keeps the items that no other item dominates. Of equal items, the first is kept. */
export function removeDominated<Item>(
  items: Item[],
  isAtLeastAsGood: (left: Item, right: Item) => boolean,
): Item[] {
  let keptItems: Item[] = [];
  for (const item of items) {
    if (!keptItems.some((kept) => isAtLeastAsGood(kept, item))) {
      keptItems = [...keptItems.filter((kept) => !isAtLeastAsGood(item, kept)), item];
    }
  }
  return keptItems;
}
