import type { Project } from '@nabura/domain/projects';

import { useShareDownload } from '../useShareDownload';

const PATTERN_FILE = { fileName: 'patterns.geojson', mimeType: 'application/geo+json' };

/** Returns an organiser's action that shares the pattern cells of a project's zone. */
export function useSharePatterns(): (projectId: string) => void {
  const [shareDownload] = useShareDownload();
  return projectId => shareDownload(PATTERN_FILE, `/projects/${projectId}/patterns/export`);
}

export function usePatternExport(project: Pick<Project, 'id'>): () => void {
  const sharePatterns = useSharePatterns();
  return () => sharePatterns(project.id);
}
