import { canEditProject } from '@nabura/domain/permissions';
import type { Zone } from '@nabura/domain/zones';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ProjectScreen } from '../../components/projects/ProjectScreen';
import { ZoneEditor } from '../../components/zones/ZoneEditor';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useUpdateProjectMutation } from '../../store/projectsApi';

export function EditProjectZoneScreen({ route }: ScreenProps<'EditProjectZone'>) {
  const { t } = useTranslation(['projects', 'common']);
  const { showToast } = useToast();
  const [updateProject] = useUpdateProjectMutation();
  const { projectId } = route.params;

  async function saveZone(zone: Zone) {
    await updateProject({ id: projectId, zone }).unwrap();
    showToast(t('form.saved'));
  }

  return (
    <ProjectScreen
      projectId={projectId}
      isAllowed={canEditProject}
      header={<ScreenHeader isModal title={t('zone.title')} />}
    >
      {project => (
        <ZoneEditor
          draftId={projectId}
          initialZone={project.zone}
          saveLabel={t('common:actions.save')}
          onSave={saveZone}
        />
      )}
    </ProjectScreen>
  );
}
