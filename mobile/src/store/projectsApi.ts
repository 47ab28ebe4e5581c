import type { Project } from '@nabura/domain/projects';

import { baseApi } from './baseApi';
import { fetchAllPages } from './paging';

export const projectsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listJoinedProjects: build.query<Project[], void>({
      queryFn: (_arg, _api, _options, sendRequest) =>
        fetchAllPages<Project>(sendRequest, { url: '/me/projects' }),
      providesTags: ['Project'],
    }),

    getProject: build.query<Project, string>({
      query: projectId => ({ url: `/projects/${projectId}` }),
      providesTags: ['Project'],
    }),

    joinProject: build.mutation<Project, string>({
      query: projectId => ({ method: 'PUT', url: `/projects/${projectId}/membership` }),
      invalidatesTags: ['Project', 'Feed', 'Contribution', 'Event', 'Challenge', 'Questionnaire'],
    }),
  }),
});

export const { useGetProjectQuery, useJoinProjectMutation, useListJoinedProjectsQuery } =
  projectsApi;
