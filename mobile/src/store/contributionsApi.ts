import type {
  Contribution,
  ContributionInput,
  ContributionSummary,
  LikeState,
} from '@nabura/domain/contributions';
import type { ModerationInput } from '@nabura/domain/moderation';
import type { Page } from '@nabura/domain/pagination';

import { baseApi } from './baseApi';
import { cursorPagination } from './paging';
import type { Cursor } from './paging';

/** Identifies any route that lists contributions. */
export interface ContributionListRequest {
  path: string;
  params?: Record<string, string | number | null | undefined>;
}

export interface LikeChoice {
  contributionId: string;
  isLiked: boolean;
}

/** Everything that shows or counts contributions. */
export const CONTRIBUTION_CHANGE_TAGS = [
  'Feed',
  'Map',
  'ContributionList',
  'Project',
  'Challenge',
  'Overview',
  'Flag',
] as const;

export const contributionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listContributions: build.infiniteQuery<
      Page<ContributionSummary>,
      ContributionListRequest,
      Cursor
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: queryArg.path,
        params: { ...queryArg.params, cursor: pageParam },
      }),
      providesTags: (_data, _error, { path }) => [{ type: 'ContributionList', id: path }],
    }),

    getContribution: build.query<Contribution, string>({
      query: id => ({ url: `/contributions/${id}` }),
      providesTags: (_data, _error, id) => [{ type: 'Contribution', id }],
    }),

    createContribution: build.mutation<Contribution, ContributionInput>({
      query: data => ({ method: 'POST', url: '/contributions', data }),
      invalidatesTags: contribution => (contribution ? CONTRIBUTION_CHANGE_TAGS : []),
    }),

    updateContribution: build.mutation<Contribution, ContributionInput>({
      query: data => ({ method: 'PATCH', url: `/contributions/${data.id}`, data }),
      invalidatesTags: contribution => (contribution ? CONTRIBUTION_CHANGE_TAGS : []),
    }),

    deleteContribution: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/contributions/${id}` }),
      invalidatesTags: (_data, _error, id) => [
        ...CONTRIBUTION_CHANGE_TAGS,
        { type: 'Contribution', id },
      ],
    }),

    moderateContribution: build.mutation<Contribution, ModerationInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/contributions/${id}/moderation`, data }),
      invalidatesTags: (_data, _error, { id }) => [
        ...CONTRIBUTION_CHANGE_TAGS,
        { type: 'Contribution', id },
      ],
    }),

    setLike: build.mutation<LikeState, LikeChoice>({
      query: ({ contributionId, isLiked }) => ({
        method: isLiked ? 'PUT' : 'DELETE',
        url: `/contributions/${contributionId}/like`,
      }),
    }),
  }),
});

export const {
  useDeleteContributionMutation,
  useGetContributionQuery,
  useListContributionsInfiniteQuery,
  useModerateContributionMutation,
} = contributionsApi;
