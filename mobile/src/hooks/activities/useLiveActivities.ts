import { useAccount } from '../../context/AccountContext';
import { baseApi } from '../../store/baseApi';
import { updateCachedAttendance } from '../../store/eventCache';
import { getRsvpItemId } from '../../store/outbox/activityKinds';
import { useAppDispatch } from '../../store/store';
import { useRealtimeEvents } from '../useRealtime';

/** Applies socket events to the cached events and challenges. */
export function useLiveActivities(): void {
  const dispatch = useAppDispatch();
  const { outbox } = useAccount();
  const { invalidateTags } = baseApi.util;

  useRealtimeEvents(message => {
    if (message.type === 'rsvp.changed') {
      const { eventId, goingCount, maybeCount } = message;
      // The counts may already include the user's unsent RSVP, which the screen would add again.
      if (!outbox.getItem(getRsvpItemId(eventId))) {
        dispatch(updateCachedAttendance(eventId, { goingCount, maybeCount }));
      }
      dispatch(invalidateTags([{ type: 'Attendee', id: eventId }]));
    } else if (message.type === 'activity.changed') {
      dispatch(invalidateTags(['Event', 'Challenge', 'Feed']));
    } else if (message.type === 'feed.item' && ['event', 'challenge'].includes(message.itemType)) {
      dispatch(invalidateTags(['Event', 'Challenge']));
    }
  });
}
