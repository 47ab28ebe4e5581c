import type { Notification, ReadMarker, UnreadCount } from '@nabura/domain/notifications';
import type { Page } from '@nabura/domain/pagination';
import type { Reminder } from '@nabura/domain/reminders';

import { baseApi } from './baseApi';
import { cursorPagination } from './paging';
import type { Cursor } from './paging';

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<Page<Notification>, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: '/me/notifications', params: { cursor: pageParam } }),
      providesTags: ['Notification'],
    }),

    getUnreadCount: build.query<UnreadCount, void>({
      query: () => ({ url: '/me/notifications/unread-count' }),
      providesTags: ['Notification'],
    }),

    setReadMarker: build.mutation<unknown, ReadMarker>({
      query: marker => ({ method: 'PUT', url: '/me/notifications/read-marker', data: marker }),
      invalidatesTags: (_result, error) => (error ? [] : ['Notification']),
    }),

    listReminders: build.query<Page<Reminder>, void>({
      query: () => ({ url: '/me/reminders' }),
      providesTags: ['Event', 'Challenge', 'Questionnaire'],
    }),
  }),
});

export const { useGetUnreadCountQuery, useListNotificationsInfiniteQuery, useListRemindersQuery } =
  notificationsApi;
