import type { Project, ProjectStatus } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useUpdateProjectMutation } from '../../store/projectsApi';
import { useAsyncAction } from '../useAsyncAction';

/** Returns an action that sets the status of `project` after a confirmation. */
export function useChangeProjectStatus(project: Project) {
  const { t } = useTranslation('projects');
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();
  const [updateProject] = useUpdateProjectMutation();

  return useAsyncAction(async (status: ProjectStatus) => {
    if (status === project.status) {
      return;
    }

    const isConfirmed = await askConfirmation({
      title: t(`statusChanges.${status}.title`),
      message: t(`statusDescriptions.${status}`),
      confirmLabel: t(`statusChanges.${status}.confirm`),
      isDestructive: status !== 'active',
    });
    if (isConfirmed) {
      await updateProject({ id: project.id, status }).unwrap();
      showToast(t(`statusChanges.${status}.done`));
    }
  });
}
