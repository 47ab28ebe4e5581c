import { canEditProject, canModerateProject } from '@nabura/domain/permissions';
import { useTranslation } from 'react-i18next';

import { IconRow } from '../../components/common/IconRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ProjectScreen } from '../../components/projects/ProjectScreen';
import { CreationTools } from '../../components/projectTools/CreationTools';
import { ExportTools } from '../../components/projectTools/ExportTools';
import { PeopleTools } from '../../components/projectTools/PeopleTools';
import { SettingTools } from '../../components/projectTools/SettingTools';
import { ListSkeleton } from '../../components/states/Skeletons';
import type { ScreenProps } from '../../navigation/routeTypes';

export function ProjectToolsScreen({ navigation, route }: ScreenProps<'ProjectTools'>) {
  const { t } = useTranslation(['projects', 'moderation']);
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
          <RowGroup>
            <IconRow
              icon="stats-chart-outline"
              title={t('moderation:overview.title')}
              subtitle={project.title}
              onPress={() => navigation.navigate('ProjectOverview', { projectId })}
            />
            <IconRow
              icon="flag-outline"
              tone="report"
              title={t('moderation:queue.title')}
              onPress={() => navigation.navigate('ModerationQueue', { projectId })}
            />
          </RowGroup>
          {canEditProject(project) && <CreationTools projectId={projectId} />}
          <PeopleTools project={project} />
          <SettingTools project={project} />
          <ExportTools project={project} />
        </ScrollContent>
      )}
    </ProjectScreen>
  );
}
