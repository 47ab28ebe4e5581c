import type { Project } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { useSheets } from '../../components/sheets/SheetProvider';
import { useLeaveProjectMutation } from '../../store/projectsApi';
import { useAsyncAction } from '../useAsyncAction';

/** Returns an action that leaves `project` after a confirmation. */
export function useLeaveProject(project: Project) {
  const { t } = useTranslation('projects');
  const { askConfirmation } = useSheets();
  const { showToast } = useToast();
  const [leaveProject] = useLeaveProjectMutation();

  return useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('leave.title', { project: project.title }),
      message: t(project.status === 'active' ? 'leave.message' : 'leave.finalMessage'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await leaveProject(project.id).unwrap();
      showToast(t('leave.done', { project: project.title }));
    }
  });
}
