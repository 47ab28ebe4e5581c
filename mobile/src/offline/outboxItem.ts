import { calculateRetryDelayMs } from '../api/backoff';
import { isRefusal } from '../api/failures';
import type { Failure, FailureCode } from '../api/failures';

export const MAX_ATTEMPT_COUNT = 5;

export interface OutboxPhoto {
  /** The id of the local file. */
  id: string;
  /** The server's key, once the upload has succeeded. */
  key: string | null;
}

export interface OutboxEntry<Payload = unknown> {
  /** An entry replaces the queued item that has the same id. */
  id: string;
  payload: Payload;
  /** Identifies the item on the Unsent screen. */
  title?: string;
  /**
   * The photos that `payload` refers to; keys from the server are ignored. The outbox deletes the
   * local files when it is done.
   */
  photoIds?: string[];
  /** The item is not sent while the item with this id is still in the outbox. */
  dependsOnId?: string;
  /** Pending items that share this key are sent in the order in which they were queued. */
  orderingKey?: string;
}

export interface OutboxItem<Payload = unknown> extends Omit<OutboxEntry<Payload>, 'photoIds'> {
  kind: string;
  /**
   * A choice, such as a like, holds nothing that the user wrote. It is retried without limit, and
   * dropped when the server refuses it.
   */
  isChoice: boolean;
  photos: OutboxPhoto[];
  status: 'pending' | 'failed';
  attempts: number;
  lastError: FailureCode | null;
  sequenceNumber: number;
  createdAt: string;
  nextAttemptAtMs: number;
}

export const INITIAL_DELIVERY_STATE = {
  status: 'pending',
  attempts: 0,
  lastError: null,
  nextAttemptAtMs: 0,
} satisfies Partial<OutboxItem>;

export function compareQueueOrder(first: OutboxItem, second: OutboxItem): number {
  return first.sequenceNumber - second.sequenceNumber;
}

export function listPhotoIds(item: OutboxItem): string[] {
  return item.photos.map(photo => photo.id);
}

/** Returns the pending items that wait for no other item, in queue order. */
export function listUnblockedItems(items: OutboxItem[]): OutboxItem[] {
  const queuedIds = new Set(items.map(item => item.id));
  const usedOrderingKeys = new Set<string>();
  const pendingItems = items.filter(item => item.status === 'pending').sort(compareQueueOrder);

  return pendingItems.filter(({ id, dependsOnId, orderingKey = id }) => {
    const isFirstInOrder = !usedOrderingKeys.has(orderingKey);
    usedOrderingKeys.add(orderingKey);
    return isFirstInOrder && (dependsOnId === undefined || !queuedIds.has(dependsOnId));
  });
}

/** Returns `item` after an attempt that ended in `failure` at `nowMs`. */
export function applyFailure(item: OutboxItem, failure: Failure, nowMs: number): OutboxItem {
  const attempts = item.attempts + 1;
  const isExhausted = !item.isChoice && attempts >= MAX_ATTEMPT_COUNT;

  // The server removes a photo that stays unattached, so an old key needs a new upload.
  const needsNewUpload = failure.failureCode === 'photo_unavailable' && item.photos.length > 0;
  const isRefused = isRefusal(failure) && !needsNewUpload;

  return {
    ...item,
    attempts,
    lastError: failure.failureCode,
    status: isRefused || isExhausted ? 'failed' : 'pending',
    nextAttemptAtMs: nowMs + calculateRetryDelayMs(attempts),
    photos: needsNewUpload ? item.photos.map(({ id }) => ({ id, key: null })) : item.photos,
  };
}
