import type { Page } from '@nabura/domain/pagination';
import type { PersonProfile } from '@nabura/domain/people';
import type { Person } from '@nabura/domain/users';

import { baseApi } from './baseApi';
import { cursorPagination } from './paging';
import type { Cursor } from './paging';

export const peopleApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listNearbyPeople: build.infiniteQuery<Page<Person>, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: '/users/nearby',
        params: { cursor: pageParam },
        includesPosition: true,
      }),
      providesTags: ['Person', 'Position', 'Block'],
    }),

    getPersonProfile: build.query<PersonProfile, string>({
      query: userId => ({ url: `/users/${userId}` }),
      providesTags: ['Person', 'Block'],
    }),
  }),
});

export const { useGetPersonProfileQuery, useListNearbyPeopleInfiniteQuery } = peopleApi;
