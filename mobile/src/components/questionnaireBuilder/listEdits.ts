export function insertItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function replaceItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return items.map((other, otherIndex) => (otherIndex === index ? item : other));
}

export function removeItem<Item>(items: Item[], index: number): Item[] {
  return items.filter((_, otherIndex) => otherIndex !== index);
}
