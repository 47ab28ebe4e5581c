import type { Attendee, EventSummary } from '@nabura/domain/events';

import { useListAttendeesInfiniteQuery } from '../../store/eventsApi';
import { listPagedItems } from '../../store/paging';
import type { PagedData } from '../../store/paging';
import { useCurrentUser } from '../useCurrentUser';
import { useOptimisticEvent } from './useRsvp';

/** The attendee query, with the user listed first or left out according to their latest RSVP. */
export function useAttendees(event: EventSummary) {
  const { id, displayName, avatarUrl } = useCurrentUser();
  const { rsvpAnswer: answer } = useOptimisticEvent(event);
  const query = useListAttendeesInfiniteQuery(event.id);

  const isAttending = answer === 'going' || answer === 'maybe';
  const others = listPagedItems(query.currentData).filter(attendee => attendee.id !== id);
  const attendees = isAttending ? [{ id, displayName, avatarUrl, answer }, ...others] : others;

  const currentData: PagedData<Omit<Attendee, 'updatedAt'>> | undefined = query.currentData && {
    pages: [{ items: attendees, nextCursor: null }],
    pageParams: [null],
  };
  return { attendees, query: { ...query, currentData } };
}
