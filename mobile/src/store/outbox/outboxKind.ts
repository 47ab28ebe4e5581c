import type { RouteTarget } from '../../navigation/routeTypes';
import type { Outbox } from '../../offline/outbox';
import type { OutboxEntry, OutboxItem } from '../../offline/outboxItem';
import type { RecordStorage } from '../../offline/recordStorage';
import type { AppDispatch } from '../store';

/** Selects the label and icon of an item on the Unsent screen. */
export type OutboxCategory =
  | 'challenge'
  | 'comment'
  | 'contribution'
  | 'event'
  | 'flag'
  | 'project'
  | 'questionnaire'
  | 'response'
  | 'supportMessage'
  | 'trace';

export interface SendContext {
  dispatch: AppDispatch;
  storage: RecordStorage;
  /** Returns the server's key for a local photo id, and any other value unchanged. */
  resolvePhotoKey: (photoIdOrKey: string) => string;
}

export interface OutboxKind<Payload = unknown> {
  /** Stored with each item, so it must never change. */
  name: string;
  /** See `OutboxItem.isChoice`. A choice is not listed on the Unsent screen. */
  category: OutboxCategory | 'choice';
  /** Returns the form that edits the unsent item. The form queues the same id again. */
  getEditTarget?(item: OutboxItem<Payload>): RouteTarget | undefined;
  /** Returns the path that deletes what the item creates. See `retractionKind`. */
  getDeletionPath?(item: OutboxItem<Payload>): string | undefined;
  /** Sends `payload` and updates the cache before it resolves. Must be idempotent. */
  sendPayload(payload: Payload, context: SendContext): Promise<unknown>;
}

export function isItemOfKind<Payload>(
  item: OutboxItem | undefined,
  kind: OutboxKind<Payload>,
): item is OutboxItem<Payload> {
  return item?.kind === kind.name;
}

/** Resolves when the entry is stored on the device. */
export function enqueueEntry<Payload>(
  outbox: Outbox,
  kind: OutboxKind<Payload>,
  entry: OutboxEntry<Payload>,
): Promise<void> {
  return outbox.enqueueItem({ ...entry, kind: kind.name, isChoice: kind.category === 'choice' });
}
