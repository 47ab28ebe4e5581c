import type { Project } from '@nabura/domain/projects';

import { useExportMenu } from './useExportMenu';

export function useContributionExport({ id, title }: Pick<Project, 'id' | 'title'>) {
  return useExportMenu('contributions', title, `/projects/${id}/contributions/export`);
}
