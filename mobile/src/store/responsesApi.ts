import type { Page } from '@nabura/domain/pagination';
import type { ResponseContent, ResponsePin, SubmittedResponse } from '@nabura/domain/responses';

import { baseApi } from './baseApi';
import { cursorPagination, fetchAllPages } from './paging';
import type { Cursor } from './paging';

export interface ResponseFilter {
  questionnaireId: string;
  questionId?: string;
}

export const responsesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listResponses: build.infiniteQuery<Page<SubmittedResponse>, ResponseFilter, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { questionnaireId, questionId }, pageParam }) => ({
        url: `/questionnaires/${questionnaireId}/responses`,
        params: { questionId, cursor: pageParam },
      }),
      providesTags: ['Response'],
    }),

    listOwnResponses: build.infiniteQuery<Page<SubmittedResponse>, string, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: questionnaireId, pageParam }) => ({
        url: `/me/questionnaires/${questionnaireId}/responses`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Response'],
    }),

    listOwnResponsePins: build.query<ResponsePin[], string>({
      queryFn: (questionnaireId, _api, _options, sendRequest) =>
        fetchAllPages<ResponsePin>(sendRequest, {
          url: `/me/questionnaires/${questionnaireId}/pins`,
        }),
      providesTags: ['Response'],
    }),

    getResponse: build.query<SubmittedResponse, string>({
      query: id => ({ url: `/responses/${id}` }),
      providesTags: ['Response'],
    }),

    submitResponse: build.mutation<SubmittedResponse, ResponseContent>({
      query: ({ questionnaireId, ...input }) => ({
        method: 'POST',
        url: `/questionnaires/${questionnaireId}/responses`,
        data: input,
      }),
      // This also applies after a refusal, which often means that the questions have changed.
      invalidatesTags: ['Questionnaire', 'Response'],
    }),
  }),
});

export const {
  useGetResponseQuery,
  useListOwnResponsePinsQuery,
  useListOwnResponsesInfiniteQuery,
  useListResponsesInfiniteQuery,
} = responsesApi;
