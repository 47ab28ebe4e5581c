import { SECOND_MS } from '@nabura/domain/time';
import { useTranslation } from 'react-i18next';

import { FailureError } from '../api/failures';
import { useToast } from '../components/common/ToastProvider';
import { useAccount } from '../context/AccountContext';
import { usePlatform } from '../context/PlatformContext';
import type { OutboxEntry } from '../offline/outboxItem';
import type { OutboxKind } from '../store/outbox/outboxKind';
import { useEnqueue } from './useOutbox';

const FIRST_ATTEMPT_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * For a form whose next screen needs the server's copy. The returned function queues an entry and
 * waits briefly for its first attempt. It resolves with `queued`, after a toast, when the item
 * will be sent later. It rejects when the server refuses the item, which then stays under Unsent
 * until the form submits the same id again.
 */
export function useSubmitToOutbox<Payload>(kind: OutboxKind<Payload>) {
  const { t } = useTranslation();
  const { clock, network } = usePlatform();
  const { outbox } = useAccount();
  const { showToast } = useToast();
  const enqueueEntry = useEnqueue(kind);

  function waitForFirstAttempt(id: string): Promise<void> {
    return new Promise(resolve => {
      const cancelTimer = clock.startTimer(stopWaiting, FIRST_ATTEMPT_TIMEOUT_MS);
      const unsubscribe = outbox.subscribe(checkItem);
      checkItem();

      function checkItem() {
        if (!network.isOnline() || outbox.getItem(id)?.attempts !== 0) {
          stopWaiting();
        }
      }

      function stopWaiting() {
        cancelTimer();
        unsubscribe();
        resolve();
      }
    });
  }

  return async function submitEntry(entry: OutboxEntry<Payload>): Promise<'sent' | 'queued'> {
    await enqueueEntry(entry);
    await waitForFirstAttempt(entry.id);

    const item = outbox.getItem(entry.id);
    if (!item) {
      return 'sent';
    }
    if (item.status === 'failed' && item.lastError) {
      throw new FailureError(item.lastError, `The server refused an item of kind ${kind.name}`);
    }

    showToast(t('delivery.queued'));
    return 'queued';
  };
}
