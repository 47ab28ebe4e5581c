import type { OutboxItem } from './outboxItem';
import type { RecordCollection } from './recordStorage';

export interface OutboxTransport {
  /** Resolves with the server's key. */
  uploadPhoto: (photoId: string) => Promise<string>;
  /** Called when every photo of `item` has a key. Must be idempotent. */
  sendItem: (item: OutboxItem) => Promise<unknown>;
}

/** Returns the stored state of `item`, or undefined once it has been replaced or discarded. */
export function findUnchangedItem(
  items: RecordCollection<OutboxItem>,
  item: OutboxItem,
): OutboxItem | undefined {
  const storedItem = items.getRecord(item.id);
  return storedItem?.payload === item.payload ? storedItem : undefined;
}

/**
 * Uploads the photos that have no key yet, storing each key as it arrives, and then sends the
 * item. Stops early when the user replaces or discards the item in the meantime.
 */
export async function deliverItem(
  items: RecordCollection<OutboxItem>,
  transport: OutboxTransport,
  item: OutboxItem,
): Promise<void> {
  for (const { id } of item.photos.filter(photo => photo.key === null)) {
    const key = await transport.uploadPhoto(id);

    const storedItem = findUnchangedItem(items, item);
    if (!storedItem) {
      return;
    }
    const photos = storedItem.photos.map(photo => (photo.id === id ? { id, key } : photo));
    await items.putRecord(item.id, { ...storedItem, photos });
  }

  const itemWithKeys = findUnchangedItem(items, item);
  if (itemWithKeys) {
    await transport.sendItem(itemWithKeys);
  }
}
