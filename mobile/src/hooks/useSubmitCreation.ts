import type { CreationKind } from '../store/outbox/creation';
import { useEnqueue, useOutboxHold } from './useOutbox';
import { useSubmitToOutbox } from './useSubmitToOutbox';

interface InputOrigin {
  /** The outbox item that the form edits. It is not sent until the form closes. */
  unsentItemId: string | undefined;
  /** The input comes from a draft, which may have been queued just before the app was killed. */
  isRestored: boolean;
}

/** Returns a function that queues `input` and resolves with whether the server has stored it. */
export function useSubmitCreation<Input extends { id: string; title: string }>(
  kind: CreationKind<Input>,
  { unsentItemId, isRestored }: InputOrigin,
): (input: Input) => Promise<boolean> {
  const enqueueEntry = useEnqueue(kind);
  const submitEntry = useSubmitToOutbox(kind);
  const isHeld = unsentItemId !== undefined;
  useOutboxHold(unsentItemId);

  return async function submitCreation(input) {
    const payload = { input, isRevision: isHeld || isRestored };
    const entry = { id: input.id, title: input.title, payload };

    if (isHeld) {
      await enqueueEntry(entry);
      return false;
    }
    return (await submitEntry(entry)) === 'sent';
  };
}
