import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

import { useAccount } from '../context/AccountContext';
import type { Outbox } from '../offline/outbox';
import { compareQueueOrder } from '../offline/outboxItem';
import type { OutboxEntry, OutboxItem } from '../offline/outboxItem';
import { CONTRIBUTION_DRAFT_COLLECTION } from '../store/contributionDrafts';
import { getOutboxKind } from '../store/outbox/kindRegistry';
import { enqueueEntry, isItemOfKind } from '../store/outbox/outboxKind';
import type { OutboxKind } from '../store/outbox/outboxKind';
import { retractionKind } from '../store/outbox/retractionKind';

type ItemPredicate = (item: OutboxItem) => boolean;

/** The selector returns the same array until a matching item changes. */
function createItemSelector(outbox: Outbox, predicate: ItemPredicate): () => OutboxItem[] {
  let selectedItems: OutboxItem[] = [];

  return () => {
    const items = outbox.listItems().filter(predicate).sort(compareQueueOrder);
    selectedItems = shallowEqual(items, selectedItems) ? selectedItems : items;
    return selectedItems;
  };
}

function useMatchingItems(predicate: ItemPredicate): OutboxItem[] {
  const { outbox } = useAccount();
  const selectItems = useMemo(() => createItemSelector(outbox, predicate), [outbox, predicate]);
  return useSyncExternalStore(outbox.subscribe, selectItems);
}

/** Returns the unsent items of `kind`, oldest first. */
export function useOutboxItems<Payload>(kind: OutboxKind<Payload>): OutboxItem<Payload>[] {
  const hasKind = useCallback((item: OutboxItem) => isItemOfKind(item, kind), [kind]);
  return useMatchingItems(hasKind) as OutboxItem<Payload>[];
}

function holdsContent(item: OutboxItem): boolean {
  return !item.isChoice;
}

/** Returns the items that the Unsent screen lists, oldest first. */
export function useUnsentItems(): OutboxItem[] {
  return useMatchingItems(holdsContent);
}

export function useOutboxItem<Payload>(
  kind: OutboxKind<Payload>,
  id: string | undefined,
): OutboxItem<Payload> | undefined {
  const { outbox } = useAccount();

  return useSyncExternalStore(outbox.subscribe, () => {
    const item = id === undefined ? undefined : outbox.getItem(id);
    return isItemOfKind(item, kind) ? item : undefined;
  });
}

/** Returns a function that queues an entry and resolves when it is stored on the device. */
export function useEnqueue<Payload>(kind: OutboxKind<Payload>) {
  const { outbox } = useAccount();
  return useCallback(
    (entry: OutboxEntry<Payload>) => enqueueEntry(outbox, kind, entry),
    [outbox, kind],
  );
}

/** Keeps the item `id` unsent while a form edits it, since sending deletes its photo files. */
export function useOutboxHold(id: string | undefined): void {
  const { outbox } = useAccount();
  useEffect(() => (id ? outbox.holdItem(id) : undefined), [outbox, id]);
}

/** Returns a function that discards an item, its draft, and any copy that the server stored. */
export function useDiscardItem(): (id: string) => Promise<void> {
  const { outbox, storage } = useAccount();

  return async function discardItem(id) {
    const item = outbox.getItem(id);
    const deletionPath = item && getOutboxKind(item).getDeletionPath?.(item);

    await outbox.discardItem(id);
    if (deletionPath) {
      // The same id makes the deletion wait for an attempt that is still in flight.
      await enqueueEntry(outbox, retractionKind, { id, payload: { path: deletionPath } });
    }
    await storage.getCollection(CONTRIBUTION_DRAFT_COLLECTION).removeRecord(id);
  };
}
