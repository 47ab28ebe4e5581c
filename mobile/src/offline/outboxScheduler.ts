import { MAX_RETRY_DELAY_MS } from '../api/backoff';
import type { CancelTimer } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { listUnblockedItems } from './outboxItem';
import type { OutboxItem } from './outboxItem';

/** Each queue sends one item at a time, so a slow photo upload never delays a like or comment. */
type QueueName = 'withPhotos' | 'withoutPhotos';

function getQueueName(item: OutboxItem): QueueName {
  return item.photos.length > 0 ? 'withPhotos' : 'withoutPhotos';
}

/** Decides when each item is attempted. Nothing is attempted while the device is offline. */
export function createOutboxScheduler(
  { clock, crashReporter, network }: Platform,
  listItems: () => OutboxItem[],
  attemptItem: (item: OutboxItem) => Promise<void>,
) {
  const sendingIdByQueue = new Map<QueueName, string>();
  const idsExemptFromBackoff = new Set<string>();
  const heldIds = new Set<string>();
  let cancelTimer: CancelTimer | null = null;
  let isStopped = false;

  function canStartItem(item: OutboxItem): boolean {
    const isSending = [...sendingIdByQueue.values()].includes(item.id);
    return !isSending && !heldIds.has(item.id) && !sendingIdByQueue.has(getQueueName(item));
  }

  function startTimer(delayMs: number) {
    cancelTimer?.();
    cancelTimer = clock.startTimer(sendDueItems, delayMs);
  }

  async function runAttempt(item: OutboxItem) {
    const queueName = getQueueName(item);
    sendingIdByQueue.set(queueName, item.id);
    idsExemptFromBackoff.delete(item.id);

    try {
      await attemptItem(item);
      sendingIdByQueue.delete(queueName);
      sendDueItems();
    } catch (error) {
      // The outcome could not be stored, so the item is still due. Waiting prevents a busy loop.
      crashReporter.recordError(error);
      sendingIdByQueue.delete(queueName);
      startTimer(MAX_RETRY_DELAY_MS);
    }
  }

  function sendDueItems() {
    cancelTimer?.();
    if (isStopped || !network.isOnline()) {
      return;
    }

    const nowMs = clock.getTimeMs();
    const remainingDelaysMs: number[] = [];

    for (const item of listUnblockedItems(listItems())) {
      if (item.nextAttemptAtMs > nowMs && !idsExemptFromBackoff.has(item.id)) {
        remainingDelaysMs.push(item.nextAttemptAtMs - nowMs);
      } else if (canStartItem(item)) {
        void runAttempt(item);
      }
    }

    if (remainingDelaysMs.length > 0) {
      startTimer(Math.min(...remainingDelaysMs));
    }
  }

  function sendAllItems() {
    listItems().forEach(item => idsExemptFromBackoff.add(item.id));
    sendDueItems();
  }

  /** Starts no attempt for the item `id` until the result is called. */
  function holdItem(id: string): () => void {
    heldIds.add(id);
    return () => {
      heldIds.delete(id);
      sendDueItems();
    };
  }

  function stopScheduler() {
    isStopped = true;
    cancelTimer?.();
  }

  return { sendDueItems, sendAllItems, holdItem, stop: stopScheduler };
}
