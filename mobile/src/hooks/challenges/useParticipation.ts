import type { ChallengeSummary } from '@nabura/domain/challenges';

import { participationKind } from '../../store/outbox/activityKinds';
import { useEnqueue, useOutboxItem } from '../useOutbox';

/** `isParticipating` includes a change that is not sent yet. */
export function useParticipation(challenge: ChallengeSummary) {
  const id = `participation:${challenge.id}`;
  const unsentItem = useOutboxItem(participationKind, id);
  const enqueueParticipation = useEnqueue(participationKind);

  return {
    isParticipating: unsentItem?.payload.isParticipating ?? challenge.isParticipating,
    setParticipation: (isParticipating: boolean) =>
      enqueueParticipation({ id, payload: { challenge, isParticipating } }),
  };
}
