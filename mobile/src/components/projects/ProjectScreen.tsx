import type { Project } from '@nabura/domain/projects';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetProjectQuery } from '../../store/projectsApi';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyView } from '../states/EmptyView';
import { QueryView } from '../states/QueryView';

interface ProjectScreenProps {
  projectId: string;
  header: ReactNode;
  /** The permission that the screen needs. The user can lose it while the screen is open. */
  isAllowed: (project: Project) => boolean;
  skeleton?: ReactNode;
  children: (project: Project) => ReactNode;
}

/** The frame of a screen about one project. */
export function ProjectScreen({
  projectId,
  header,
  isAllowed,
  skeleton,
  children,
}: ProjectScreenProps) {
  const { t } = useTranslation('projects');
  const query = useGetProjectQuery(projectId);

  const refusal = (
    <ScrollContent>
      <EmptyView
        icon="lock-closed-outline"
        tone="neutral"
        title={t('notAllowed.title')}
        message={t('notAllowed.message')}
      />
    </ScrollContent>
  );

  return (
    <Screen>
      {header}
      <QueryView key={projectId} query={query} skeleton={skeleton}>
        {project => (isAllowed(project) ? children(project) : refusal)}
      </QueryView>
    </Screen>
  );
}
