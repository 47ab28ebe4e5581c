import { applyRsvp } from '@nabura/domain/events';
import type { EventSummary, RsvpAnswer } from '@nabura/domain/events';

import { getRsvpItemId, rsvpKind } from '../../store/outbox/activityKinds';
import { useOfferNotifications } from '../notifications/useNotificationPermission';
import { useAsyncAction } from '../useAsyncAction';
import { useEnqueue, useOutboxItem } from '../useOutbox';

/** Returns `event` with the user's unsent RSVP applied. A refusal restores the server's state. */
export function useOptimisticEvent<Value extends EventSummary>(event: Value): Value {
  const unsentRsvp = useOutboxItem(rsvpKind, getRsvpItemId(event.id));
  return unsentRsvp ? applyRsvp(event, unsentRsvp.payload.answer) : event;
}

export function useSendRsvp(event: EventSummary): (answer: RsvpAnswer) => void {
  const enqueueRsvp = useEnqueue(rsvpKind);
  const offerNotifications = useOfferNotifications();

  const [sendRsvp] = useAsyncAction(async (answer: RsvpAnswer) => {
    await enqueueRsvp({ id: getRsvpItemId(event.id), payload: { event, answer } });
    if (answer === 'going') {
      offerNotifications('reminders');
    }
  });
  return sendRsvp;
}
