import type { Person } from '@nabura/domain/users';

import { baseApi } from './baseApi';
import { fetchAllPages } from './paging';

/** Everything from which the server omits a blocked person. */
const BLOCK_CHANGE_TAGS = [
  'Attendee',
  'Block',
  'Comment',
  'ContributionList',
  'Feed',
  'Map',
  'Notification',
  'Person',
] as const;

const blocksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listBlockedPeople: build.query<Person[], void>({
      queryFn: (_arg, _api, _options, sendRequest) =>
        fetchAllPages<Person>(sendRequest, { url: '/me/blocks' }),
      providesTags: ['Block'],
    }),

    setBlock: build.mutation<void, { userId: string; isBlocked: boolean }>({
      query: ({ userId, isBlocked }) => ({
        method: isBlocked ? 'PUT' : 'DELETE',
        url: `/users/${userId}/block`,
      }),
      invalidatesTags: BLOCK_CHANGE_TAGS,
    }),
  }),
});

export const { useListBlockedPeopleQuery, useSetBlockMutation } = blocksApi;
