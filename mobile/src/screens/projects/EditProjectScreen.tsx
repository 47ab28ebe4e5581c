import { canEditProject } from '@nabura/domain/permissions';
import type { Project } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/common/PillButton';
import { useToast } from '../../components/common/ToastProvider';
import { FormContent } from '../../components/layout/FormContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ProjectFields } from '../../components/projects/ProjectFields';
import { ProjectScreen } from '../../components/projects/ProjectScreen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useUpdateProjectMutation } from '../../store/projectsApi';
import { RestoredDraftBanner } from '../../components/forms/RestoredDraftBanner';
import {
  projectFormSchema,
  toProjectFormValues,
} from '../../components/projects/projectFormValues';
import { useRestorableForm } from '../../hooks/useRestorableForm';

function EditProjectForm({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'common']);
  const { showToast } = useToast();
  const [updateProject] = useUpdateProjectMutation();
  const { form, isRestored, closeForm } = useRestorableForm({
    collectionName: 'projectDrafts',
    draftId: project.id,
    initialValues: toProjectFormValues(project),
    resolver: useSchemaResolver(projectFormSchema),
  });

  const [saveProject, isSaving] = useAsyncAction(
    form.handleSubmit(async values => {
      await updateProject(values).unwrap();
      showToast(t('form.saved'));
      await closeForm();
    }),
  );

  return (
    <FormContent
      footer={
        <PillButton label={t('common:actions.save')} isLoading={isSaving} onPress={saveProject} />
      }
    >
      {isRestored && <RestoredDraftBanner />}
      <ProjectFields control={form.control} />
    </FormContent>
  );
}

export function EditProjectScreen({ route }: ScreenProps<'EditProject'>) {
  const { t } = useTranslation('projects');

  return (
    <ProjectScreen
      projectId={route.params.projectId}
      isAllowed={canEditProject}
      header={<ScreenHeader isModal title={t('form.editTitle')} />}
    >
      {project => <EditProjectForm project={project} />}
    </ProjectScreen>
  );
}
