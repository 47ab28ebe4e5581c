import { FailureError, toFailure } from '../api/failures';
import type { Failure } from '../api/failures';
import type { Platform } from '../platform/platform';
import { createEmitter } from '../platform/subscriptions';
import { deliverItem, findUnchangedItem } from './outboxDelivery';
import type { OutboxTransport } from './outboxDelivery';
import { applyFailure, INITIAL_DELIVERY_STATE, listPhotoIds } from './outboxItem';
import type { OutboxEntry, OutboxItem } from './outboxItem';
import { createOutboxScheduler } from './outboxScheduler';
import { createPhotoLibrary } from './photoLibrary';
import type { CollectionDefinition, RecordStorage } from './recordStorage';

export const MAX_OUTBOX_ITEM_COUNT = 2000;

const OUTBOX_COLLECTION: CollectionDefinition<OutboxItem> = {
  name: 'outbox',
  isKeptAfterSignOut: true,
};

export interface AttemptResult {
  /** The item's state after the attempt. */
  item: OutboxItem;
  /** Null when the server accepted the item. */
  failure: Failure | null;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** The durable queue through which one account's writes reach the server. */
export function createOutbox(
  platform: Platform,
  storage: RecordStorage,
  transport: OutboxTransport,
) {
  const { clock, network } = platform;
  const photoLibrary = createPhotoLibrary(platform, storage);
  const items = storage.getCollection(OUTBOX_COLLECTION);
  const attemptResults = createEmitter<AttemptResult>();
  const scheduler = createOutboxScheduler(platform, items.listRecords, attemptItem);
  let isClosed = false;

  /** Deletes the local files among `photoIds` that no queued item refers to. */
  async function releasePhotos(photoIds: string[]): Promise<void> {
    const queuedPhotoIds = new Set(items.listRecords().flatMap(listPhotoIds));
    const unusedPhotoIds = photoIds.filter(photoId => !queuedPhotoIds.has(photoId));
    await Promise.all(unusedPhotoIds.map(photoLibrary.deletePhoto));
  }

  async function discardItem(id: string): Promise<void> {
    const item = items.getRecord(id);
    if (item) {
      await items.removeRecord(id);
      await releasePhotos(listPhotoIds(item));
    }
  }

  async function attemptItem(item: OutboxItem): Promise<void> {
    const failure = await deliverItem(items, transport, item).then(() => null, toFailure);

    const storedItem = findUnchangedItem(items, item);
    const isInterrupted = failure?.failureCode === 'network_error' && !network.isOnline();
    if (isClosed || !storedItem || isInterrupted) {
      return;
    }

    const attemptedItem = failure
      ? applyFailure(storedItem, failure, clock.getTimeMs())
      : storedItem;
    const isRefusedChoice = attemptedItem.isChoice && attemptedItem.status === 'failed';
    if (!failure || isRefusedChoice) {
      await discardItem(item.id);
    } else {
      await items.putRecord(item.id, attemptedItem);
    }
    attemptResults.emit({ item: attemptedItem, failure });
  }

  /** Resolves when the item is stored on the device. */
  async function enqueueItem(
    entry: OutboxEntry & Pick<OutboxItem, 'kind' | 'isChoice'>,
  ): Promise<void> {
    const { photoIds = [], ...fields } = entry;
    const replacedItem = items.getRecord(entry.id);
    const sequenceNumbers = items.listRecords().map(item => item.sequenceNumber);

    if (!replacedItem && sequenceNumbers.length >= MAX_OUTBOX_ITEM_COUNT) {
      throw new FailureError('outbox_full', `The outbox holds ${MAX_OUTBOX_ITEM_COUNT} items`);
    }

    await items.putRecord(entry.id, {
      ...fields,
      ...INITIAL_DELIVERY_STATE,
      photos: photoIds
        .filter(photoLibrary.hasPhoto)
        .map(id => replacedItem?.photos.find(photo => photo.id === id) ?? { id, key: null }),
      sequenceNumber: replacedItem?.sequenceNumber ?? Math.max(0, ...sequenceNumbers) + 1,
      createdAt: replacedItem?.createdAt ?? new Date(clock.getTimeMs()).toISOString(),
    });
    scheduler.sendDueItems();

    if (replacedItem) {
      await releasePhotos(listPhotoIds(replacedItem));
    }
  }

  async function retryItem(id: string): Promise<void> {
    const item = items.getRecord(id);
    if (item) {
      await items.putRecord(id, { ...item, ...INITIAL_DELIVERY_STATE });
      scheduler.sendDueItems();
    }
  }

  /** Also discards the items that depend on it, which the server could only refuse. */
  async function discardWithDependents(id: string): Promise<void> {
    const dependents = items.listRecords().filter(item => item.dependsOnId === id);
    await Promise.all(dependents.map(item => discardWithDependents(item.id)));
    await discardItem(id);
    scheduler.sendDueItems();
  }

  function closeOutbox() {
    isClosed = true;
    scheduler.stop();
  }

  return {
    getItem: items.getRecord,
    listItems: items.listRecords,
    subscribe: items.subscribe,
    subscribeToAttempts: attemptResults.subscribe,
    enqueueItem,
    retryItem,
    discardItem: discardWithDependents,
    /** Removes an item but keeps its photo files, for a caller that turns it back into a draft. */
    withdrawItem: items.removeRecord,
    holdItem: scheduler.holdItem,
    releasePhotos,
    /** Attempts every pending item now, without waiting for its backoff. */
    sendAllItems: scheduler.sendAllItems,
    close: closeOutbox,
  };
}
