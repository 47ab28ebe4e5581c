import type { Project } from '@nabura/domain/projects';

import { projectsApi } from '../store/projectsApi';

/**
 * Returns the user's projects, or undefined before they have ever loaded. It starts no request,
 * because `useAccountEffects` keeps the query subscribed.
 */
export function useJoinedProjects(): Project[] | undefined {
  const { projects } = projectsApi.endpoints.listJoinedProjects.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ projects: data }),
  });
  return projects;
}

/** Returns the project `projectId` if the user has joined it. */
export function useJoinedProject(projectId: string | undefined): Project | undefined {
  return useJoinedProjects()?.find(project => project.id === projectId);
}
