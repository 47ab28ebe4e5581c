import type { Page } from '@nabura/domain/pagination';
import type { Project, ProjectInput, ProjectUpdate } from '@nabura/domain/projects';

import { UPLOAD_TIMEOUT_MS } from '../api/apiClient';
import { baseApi } from './baseApi';
import { cursorPagination, fetchAllPages } from './paging';
import type { Cursor } from './paging';

/** The cached data that holds a project's title or zone, or depends on the user's access to it. */
export const PROJECT_DEPENDENT_TAGS = [
  'Challenge',
  'Contribution',
  'Event',
  'Feed',
  'Map',
  'Me',
  'Project',
  'Questionnaire',
] as const;

/** The server makes it a draft. Without `status`, a late edit cannot undo its publication. */
export type NewProject = Omit<ProjectInput, 'status'>;

export const projectsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listJoinedProjects: build.query<Project[], void>({
      queryFn: (_arg, _api, _options, sendRequest) =>
        fetchAllPages<Project>(sendRequest, { url: '/me/projects' }),
      providesTags: ['Project'],
    }),

    /** Without `q`, lists the nearby projects that the user has not joined. */
    searchProjects: build.infiniteQuery<Page<Project>, { q?: string }, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { q }, pageParam }) => ({
        url: '/projects',
        params: { q, excludeJoined: q === undefined, cursor: pageParam },
        includesPosition: true,
      }),
      providesTags: ['Project', 'Position'],
    }),

    getProject: build.query<Project, string>({
      query: projectId => ({ url: `/projects/${projectId}` }),
      providesTags: ['Project'],
    }),

    createProject: build.mutation<Project, NewProject>({
      query: data => ({ method: 'POST', url: '/projects', data, timeout: UPLOAD_TIMEOUT_MS }),
      invalidatesTags: project => (project ? ['Project', 'Map'] : []),
    }),

    updateProject: build.mutation<Project, ProjectUpdate & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/projects/${id}`,
        data,
        timeout: UPLOAD_TIMEOUT_MS,
      }),
      invalidatesTags: PROJECT_DEPENDENT_TAGS,
      onQueryStarted: cacheReturnedProject,
    }),

    joinProject: build.mutation<Project, string>({
      query: projectId => ({ method: 'PUT', url: `/projects/${projectId}/membership` }),
      invalidatesTags: PROJECT_DEPENDENT_TAGS,
      onQueryStarted: cacheReturnedProject,
    }),

    leaveProject: build.mutation<void, string>({
      query: projectId => ({ method: 'DELETE', url: `/projects/${projectId}/membership` }),
      invalidatesTags: PROJECT_DEPENDENT_TAGS,
    }),
  }),
});

interface ProjectMutationLifecycle {
  dispatch: (action: { type: string }) => unknown;
  queryFulfilled: Promise<{ data: Project }>;
}

/** An `onQueryStarted` that shows the returned project without waiting for a refetch. */
export async function cacheReturnedProject(
  _arg: unknown,
  { dispatch, queryFulfilled }: ProjectMutationLifecycle,
): Promise<void> {
  // The caller of the mutation reports its failure.
  const result = await queryFulfilled.catch(() => null);
  if (result) {
    const { data: project } = result;
    dispatch(
      projectsApi.util.upsertQueryEntries([
        { endpointName: 'getProject', arg: project.id, value: project },
      ]),
    );
  }
}

export const {
  useGetProjectQuery,
  useJoinProjectMutation,
  useLeaveProjectMutation,
  useListJoinedProjectsQuery,
  useSearchProjectsInfiniteQuery,
  useUpdateProjectMutation,
} = projectsApi;
