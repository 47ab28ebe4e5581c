import { canEditProject, canModerateProject } from '@nabura/domain/permissions';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import {
  CreationTools,
  ExportTools,
  PeopleTools,
  SettingTools,
} from '../../components/projects/organiserTools';
import { ProjectScreen } from '../../components/projects/ProjectScreen';
import { ListSkeleton } from '../../components/states/Skeletons';
import type { ScreenProps } from '../../navigation/routeTypes';

export function ProjectToolsScreen({ navigation, route }: ScreenProps<'ProjectTools'>) {
  const { t } = useTranslation('projects');
  const { projectId } = route.params;

  return (
    <ProjectScreen
      projectId={projectId}
      isAllowed={canModerateProject}
      header={<ScreenHeader title={t('tools.title')} />}
      skeleton={<ListSkeleton />}
    >
      {project => (
        <ScrollContent>
          <ListCard
            leading={<IconTile icon="stats-chart-outline" />}
            title={t('tools.overview')}
            subtitle={t('tools.overviewSummary', { project: project.title })}
            onPress={() => navigation.navigate('ProjectOverview', { projectId })}
          />
          {canEditProject(project) && <CreationTools projectId={projectId} />}
          <PeopleTools project={project} />
          <SettingTools project={project} />
          <ExportTools project={project} />
        </ScrollContent>
      )}
    </ProjectScreen>
  );
}
