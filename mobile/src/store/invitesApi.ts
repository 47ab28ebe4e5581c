import type { Invite, InviteListQuery } from '@nabura/domain/invites';
import type { Page } from '@nabura/domain/pagination';
import type { Project } from '@nabura/domain/projects';

import { baseApi } from './baseApi';
import { cursorPagination } from './paging';
import type { Cursor } from './paging';
import { cacheReturnedProject, PROJECT_DEPENDENT_TAGS } from './projectsApi';

/** Lists identify their items by `id`. */
type ListedInvite = Invite & { id: string };

export const invitesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listInvites: build.infiniteQuery<
      Page<ListedInvite>,
      InviteListQuery & { projectId: string },
      Cursor
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { projectId, ownOnly }, pageParam }) => ({
        url: `/projects/${projectId}/invites`,
        params: { ownOnly, cursor: pageParam },
      }),
      transformResponse: (page: Page<Invite>) => ({
        ...page,
        items: page.items.map(invite => ({ ...invite, id: invite.code })),
      }),
      providesTags: ['Invite'],
    }),

    createInvite: build.mutation<Invite, string>({
      query: projectId => ({ method: 'POST', url: `/projects/${projectId}/invites` }),
      invalidatesTags: invite => (invite ? ['Invite'] : []),
    }),

    revokeInvite: build.mutation<void, string>({
      query: code => ({ method: 'DELETE', url: `/invites/${code}` }),
      invalidatesTags: ['Invite'],
    }),

    acceptInvite: build.mutation<Project, string>({
      query: code => ({ method: 'POST', url: `/invites/${encodeURIComponent(code)}/accept` }),
      invalidatesTags: project => (project ? PROJECT_DEPENDENT_TAGS : []),
      onQueryStarted: cacheReturnedProject,
    }),
  }),
});

export const {
  useAcceptInviteMutation,
  useCreateInviteMutation,
  useListInvitesInfiniteQuery,
  useRevokeInviteMutation,
} = invitesApi;
