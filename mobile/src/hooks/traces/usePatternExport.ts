import type { Project } from '@nabura/domain/projects';

import { useShareDownload } from '../useShareDownload';

const PATTERN_FILE = { fileName: 'patterns.geojson', mimeType: 'application/geo+json' };

/** Returns an organiser's action that shares the pattern cells of the project's zone. */
export function usePatternExport(project: Pick<Project, 'id'>): () => void {
  const [shareDownload] = useShareDownload();
  return () => shareDownload(PATTERN_FILE, `/projects/${project.id}/patterns/export`);
}
