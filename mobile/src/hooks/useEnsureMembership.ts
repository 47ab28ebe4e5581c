import type { Project } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';

import { useSheets } from '../components/sheets/SheetProvider';
import { useJoinProjectMutation } from '../store/projectsApi';

/**
 * Returns a function that offers Join to a non-member and resolves with whether the user is now a
 * member. It rejects when joining fails.
 */
export function useEnsureMembership() {
  const { t } = useTranslation();
  const { askConfirmation } = useSheets();
  const [joinProject] = useJoinProjectMutation();

  return async function ensureMembership(
    project: Pick<Project, 'id' | 'title' | 'role'>,
  ): Promise<boolean> {
    if (project.role !== null) {
      return true;
    }

    const isConfirmed = await askConfirmation({
      title: t('joinPrompt.title', { project: project.title }),
      message: t('joinPrompt.message'),
      confirmLabel: t('actions.join'),
      cancelLabel: t('actions.notNow'),
    });
    if (isConfirmed) {
      await joinProject(project.id).unwrap();
    }
    return isConfirmed === true;
  };
}
