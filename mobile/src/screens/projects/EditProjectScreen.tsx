import { canEditProject } from '@nabura/domain/permissions';
import { projectDetailsSchema } from '@nabura/domain/projects';
import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/common/PillButton';
import { useToast } from '../../components/common/ToastProvider';
import { FormContent } from '../../components/layout/FormContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ProjectFields } from '../../components/projects/ProjectFields';
import { ProjectScreen } from '../../components/projects/ProjectScreen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useUpdateProjectMutation } from '../../store/projectsApi';

function EditProjectForm({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [updateProject] = useUpdateProjectMutation();
  const { id, title, description, isProfessional } = project;

  const { control, formState, handleSubmit } = useForm({
    resolver: useSchemaResolver(projectDetailsSchema),
    defaultValues: { title, description, isProfessional },
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  const [saveProject, isSaving] = useAsyncAction(
    handleSubmit(async details => {
      await updateProject({ id, ...details }).unwrap();
      showToast(t('form.saved'));
      allowRemoval();
      navigation.goBack();
    }),
  );

  return (
    <FormContent
      footer={
        <PillButton label={t('common:actions.save')} isLoading={isSaving} onPress={saveProject} />
      }
    >
      <ProjectFields control={control} />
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
