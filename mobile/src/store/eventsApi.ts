import type {
  Attendee,
  EventInput,
  EventSummary,
  EventTimeframe,
  EventUpdate,
  ProjectEvent,
  RsvpAnswer,
} from '@nabura/domain/events';
import type { Page } from '@nabura/domain/pagination';

import { baseApi } from './baseApi';
import type { QueryRequest } from './baseApi';
import { cursorPagination } from './paging';
import type { Cursor } from './paging';

export type EventListSource =
  | { scope: 'nearby' }
  | { scope: 'own'; timeframe: EventTimeframe }
  | { scope: 'project'; timeframe: EventTimeframe; projectId: string };

function createListRequest(source: EventListSource, cursor: Cursor): QueryRequest {
  if (source.scope === 'nearby') {
    return { url: '/events', params: { cursor }, includesPosition: true };
  }

  const url = source.scope === 'own' ? '/me/events' : `/projects/${source.projectId}/events`;
  return { url, params: { timeframe: source.timeframe, cursor } };
}

export const eventsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listEvents: build.infiniteQuery<Page<EventSummary>, EventListSource, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => createListRequest(queryArg, pageParam),
      providesTags: (_page, _error, { scope }) =>
        scope === 'nearby' ? ['Event', 'Position'] : ['Event'],
    }),

    getEvent: build.query<ProjectEvent, string>({
      query: eventId => ({ url: `/events/${eventId}` }),
      providesTags: ['Event'],
    }),

    listAttendees: build.infiniteQuery<Page<Attendee>, string, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: `/events/${queryArg}/attendees`,
        params: { cursor: pageParam },
      }),
      providesTags: (_page, _error, eventId) => [{ type: 'Attendee', id: eventId }],
    }),

    createEvent: build.mutation<ProjectEvent, EventInput>({
      query: input => ({ method: 'POST', url: '/events', data: input }),
      invalidatesTags: event => (event ? ['Event', 'Feed'] : []),
    }),

    updateEvent: build.mutation<ProjectEvent, EventUpdate & { id: string }>({
      query: ({ id, ...update }) => ({ method: 'PATCH', url: `/events/${id}`, data: update }),
      invalidatesTags: ['Event', 'Feed'],
    }),

    setRsvp: build.mutation<ProjectEvent, { eventId: string; answer: RsvpAnswer }>({
      query: ({ eventId, answer }) => ({
        method: 'PUT',
        url: `/events/${eventId}/rsvp`,
        data: { answer },
      }),
      // After a refusal, the refetched event shows the reason.
      invalidatesTags: ['Event', 'Attendee'],
    }),
  }),
});

export const {
  useGetEventQuery,
  useListAttendeesInfiniteQuery,
  useListEventsInfiniteQuery,
  useUpdateEventMutation,
} = eventsApi;
