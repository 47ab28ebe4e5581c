import type { BannedPerson, Member, MemberListQuery, MemberUpdate } from '@nabura/domain/members';
import type { Page } from '@nabura/domain/pagination';

import { baseApi } from './baseApi';
import { cursorPagination } from './paging';
import type { Cursor } from './paging';

interface MemberKey {
  projectId: string;
  userId: string;
}

export const membersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listMembers: build.infiniteQuery<Page<Member>, MemberListQuery & { projectId: string }, Cursor>(
      {
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg: { projectId, ...filter }, pageParam }) => ({
          url: `/projects/${projectId}/members`,
          params: { ...filter, cursor: pageParam },
        }),
        providesTags: ['Member'],
      },
    ),

    updateMember: build.mutation<Member, MemberKey & MemberUpdate>({
      query: ({ projectId, userId, ...data }) => ({
        method: 'PATCH',
        url: `/projects/${projectId}/members/${userId}`,
        data,
      }),
      invalidatesTags: ['Member', 'Project', 'Me'],
    }),

    removeMember: build.mutation<void, MemberKey>({
      query: ({ projectId, userId }) => ({
        method: 'DELETE',
        url: `/projects/${projectId}/members/${userId}`,
      }),
      invalidatesTags: ['Member', 'Project'],
    }),

    listBannedPeople: build.infiniteQuery<Page<BannedPerson>, string, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: projectId, pageParam }) => ({
        url: `/projects/${projectId}/bans`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Member'],
    }),

    setBan: build.mutation<void, MemberKey & { isBanned: boolean }>({
      query: ({ projectId, userId, isBanned }) => ({
        method: isBanned ? 'PUT' : 'DELETE',
        url: `/projects/${projectId}/bans/${userId}`,
      }),
      invalidatesTags: ['Member', 'Project', 'Invite'],
    }),
  }),
});

export const {
  useListBannedPeopleInfiniteQuery,
  useListMembersInfiniteQuery,
  useRemoveMemberMutation,
  useSetBanMutation,
  useUpdateMemberMutation,
} = membersApi;
