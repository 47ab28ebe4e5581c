import type { Contribution } from '@nabura/domain/contributions';
import type { Flag, FlaggedItem, FlagInput, FlagResolution } from '@nabura/domain/flags';
import type { HiddenItem, ModerationTarget } from '@nabura/domain/moderation';
import type { ProjectOverview } from '@nabura/domain/overview';
import type { Page } from '@nabura/domain/pagination';
import type { ReviewInput } from '@nabura/domain/reviews';

import { baseApi } from './baseApi';
import { CONTRIBUTION_CHANGE_TAGS } from './contributionsApi';
import { cursorPagination } from './paging';
import type { Cursor } from './paging';

/** The API identifies these items by their target. Lists need an `id`. */
type ListItem<Item> = Item & { id: string };

function addItemIds<Item extends ModerationTarget>(page: Page<Item>): Page<ListItem<Item>> {
  const items = page.items.map(item => ({ ...item, id: `${item.targetType}:${item.targetId}` }));
  return { ...page, items };
}

export const moderationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProjectOverview: build.query<ProjectOverview, string>({
      query: projectId => ({ url: `/projects/${projectId}/overview` }),
      providesTags: ['Overview'],
    }),

    reviewContribution: build.mutation<Contribution, ReviewInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/contributions/${id}/review`, data }),
      invalidatesTags: [...CONTRIBUTION_CHANGE_TAGS, 'Contribution'],
    }),

    createFlag: build.mutation<Flag, FlagInput>({
      query: data => ({ method: 'POST', url: '/flags', data }),
      invalidatesTags: flag => (flag ? ['Flag', 'Overview'] : []),
    }),

    listFlaggedItems: build.infiniteQuery<Page<ListItem<FlaggedItem>>, string, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: projectId, pageParam: cursor }) => ({
        url: `/projects/${projectId}/flags`,
        params: { cursor },
      }),
      transformResponse: addItemIds<FlaggedItem>,
      providesTags: ['Flag'],
    }),

    listHiddenItems: build.infiniteQuery<Page<ListItem<HiddenItem>>, string, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: projectId, pageParam: cursor }) => ({
        url: `/projects/${projectId}/hidden-content`,
        params: { cursor },
      }),
      transformResponse: addItemIds<HiddenItem>,
      providesTags: ['Flag'],
    }),

    resolveFlags: build.mutation<void, FlagResolution & { projectId: string }>({
      query: ({ projectId, ...data }) => ({
        method: 'POST',
        url: `/projects/${projectId}/flag-resolutions`,
        data,
      }),
      invalidatesTags: (_data, _error, { action }) =>
        action === 'dismiss'
          ? ['Flag', 'Overview']
          : [...CONTRIBUTION_CHANGE_TAGS, 'Comment', 'Contribution', 'Member'],
    }),
  }),
});

export const {
  useGetProjectOverviewQuery,
  useListFlaggedItemsInfiniteQuery,
  useListHiddenItemsInfiniteQuery,
  useResolveFlagsMutation,
  useReviewContributionMutation,
} = moderationApi;
