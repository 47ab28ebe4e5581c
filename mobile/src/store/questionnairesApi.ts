import type {
  Questionnaire,
  QuestionnaireInput,
  QuestionnaireUpdate,
} from '@nabura/domain/questionnaires';
import type { Results } from '@nabura/domain/results';

import { baseApi } from './baseApi';
import { fetchAllPages } from './paging';

export const questionnairesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Stays subscribed while the user is signed in, which makes its items available offline. */
    listJoinedQuestionnaires: build.query<Questionnaire[], void>({
      queryFn: (_arg, _api, _options, sendRequest) =>
        fetchAllPages<Questionnaire>(sendRequest, { url: '/me/questionnaires' }),
      providesTags: ['Questionnaire', 'Project'],
    }),

    listProjectQuestionnaires: build.query<Questionnaire[], string>({
      queryFn: (projectId, _api, _options, sendRequest) =>
        fetchAllPages<Questionnaire>(sendRequest, { url: `/projects/${projectId}/questionnaires` }),
      providesTags: ['Questionnaire', 'Project'],
    }),

    getQuestionnaire: build.query<Questionnaire, string>({
      query: id => ({ url: `/questionnaires/${id}` }),
      providesTags: ['Questionnaire'],
    }),

    getResults: build.query<Results, string>({
      query: id => ({ url: `/questionnaires/${id}/results` }),
      providesTags: ['Response'],
    }),

    createQuestionnaire: build.mutation<Questionnaire, QuestionnaireInput>({
      query: input => ({ method: 'POST', url: '/questionnaires', data: input }),
      invalidatesTags: ['Questionnaire'],
    }),

    updateQuestionnaire: build.mutation<Questionnaire, QuestionnaireUpdate & { id: string }>({
      query: ({ id, ...update }) => ({
        method: 'PATCH',
        url: `/questionnaires/${id}`,
        data: update,
      }),
      invalidatesTags: ['Questionnaire'],
    }),

    deleteQuestionnaire: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/questionnaires/${id}` }),
      invalidatesTags: ['Questionnaire'],
    }),
  }),
});

export const {
  useDeleteQuestionnaireMutation,
  useGetQuestionnaireQuery,
  useGetResultsQuery,
  useListJoinedQuestionnairesQuery,
  useListProjectQuestionnairesQuery,
  useUpdateQuestionnaireMutation,
} = questionnairesApi;
