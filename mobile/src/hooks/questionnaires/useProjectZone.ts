import type { Zone } from '@nabura/domain/zones';

import { useJoinedProjects } from '../useJoinedProjects';

/** Returns the zone of a joined project, also offline. */
export function useProjectZone(projectId: string): Zone | undefined {
  return useJoinedProjects()?.find(project => project.id === projectId)?.zone;
}
