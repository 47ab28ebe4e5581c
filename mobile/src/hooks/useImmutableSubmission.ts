import { useState } from 'react';

import { useAccount } from '../context/AccountContext';
import { usePlatform } from '../context/PlatformContext';
import type { OutboxKind } from '../store/outbox/outboxKind';
import { useOutboxHold, useOutboxItem } from './useOutbox';
import { useSubmitToOutbox } from './useSubmitToOutbox';

/**
 * For a form that creates a resource which the API cannot edit. A lost response may have stored the
 * item `unsentItemId`, so its edited version gets a new `id` and the item is discarded.
 */
export function useImmutableSubmission<Payload>(
  kind: OutboxKind<Payload>,
  unsentItemId: string | undefined,
) {
  const { outbox } = useAccount();
  const [id] = useState(usePlatform().random.createUuid);
  const unsentItem = useOutboxItem(kind, unsentItemId);
  const submitEntry = useSubmitToOutbox(kind);
  useOutboxHold(unsentItemId);

  async function submitPayload(payload: Payload, title: string) {
    const outcome = await submitEntry({ id, title, payload });

    if (unsentItemId) {
      await outbox.discardItem(unsentItemId);
    }
    return outcome;
  }

  return { id, unsentItem, submitPayload };
}
