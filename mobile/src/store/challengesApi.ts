import type {
  Challenge,
  ChallengeInput,
  ChallengeSummary,
  ChallengeUpdate,
} from '@nabura/domain/challenges';
import type { Page } from '@nabura/domain/pagination';

import { baseApi } from './baseApi';
import { cursorPagination } from './paging';
import type { Cursor } from './paging';

export interface Participation {
  challengeId: string;
  isParticipating: boolean;
}

export const challengesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Without `projectId`, lists the challenges that the user has joined. */
    listChallenges: build.infiniteQuery<Page<ChallengeSummary>, { projectId?: string }, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { projectId }, pageParam }) => ({
        url: projectId ? `/projects/${projectId}/challenges` : '/me/challenges',
        params: { cursor: pageParam },
      }),
      providesTags: ['Challenge'],
    }),

    getChallenge: build.query<Challenge, string>({
      query: challengeId => ({ url: `/challenges/${challengeId}` }),
      providesTags: ['Challenge'],
    }),

    createChallenge: build.mutation<Challenge, ChallengeInput>({
      query: input => ({ method: 'POST', url: '/challenges', data: input }),
      invalidatesTags: challenge => (challenge ? ['Challenge', 'Feed'] : []),
    }),

    updateChallenge: build.mutation<Challenge, ChallengeUpdate & { id: string }>({
      query: ({ id, ...update }) => ({ method: 'PATCH', url: `/challenges/${id}`, data: update }),
      invalidatesTags: ['Challenge', 'Feed'],
    }),

    deleteChallenge: build.mutation<unknown, string>({
      query: challengeId => ({ method: 'DELETE', url: `/challenges/${challengeId}` }),
      invalidatesTags: ['Challenge', 'Feed'],
    }),

    setParticipation: build.mutation<unknown, Participation>({
      query: ({ challengeId, isParticipating }) => ({
        method: isParticipating ? 'PUT' : 'DELETE',
        url: `/challenges/${challengeId}/participation`,
      }),
      invalidatesTags: ['Challenge', 'Feed'],
    }),
  }),
});

export const {
  useDeleteChallengeMutation,
  useGetChallengeQuery,
  useListChallengesInfiniteQuery,
  useUpdateChallengeMutation,
} = challengesApi;
