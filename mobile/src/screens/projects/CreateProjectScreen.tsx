import { projectDetailsSchema } from '@nabura/domain/projects';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { PillButton } from '../../components/common/PillButton';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ProjectFields } from '../../components/projects/ProjectFields';
import { ZoneField } from '../../components/zones/ZoneField';
import { usePlatform } from '../../context/PlatformContext';
import { useStoredProjectForm } from '../../hooks/projects/useStoredProjectForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import { useSubmitToOutbox } from '../../hooks/useSubmitToOutbox';
import type { ScreenProps } from '../../navigation/routeTypes';
import { projectKind } from '../../store/outbox/projectKinds';

export function CreateProjectScreen({ navigation, route }: ScreenProps<'CreateProject'>) {
  const { t } = useTranslation('projects');
  const { random } = usePlatform();
  const submitProject = useSubmitToOutbox(projectKind);
  const unsentProjectId = route.params?.unsentProjectId;
  const [id] = useState(() => unsentProjectId ?? random.createUuid());
  const { details, zone, hasChanges, storeDetails, clearForm } =
    useStoredProjectForm(unsentProjectId);
  const { allowRemoval } = useDiscardGuard(hasChanges, clearForm);

  const { control, formState, handleSubmit, subscribe } = useForm({
    resolver: useSchemaResolver(projectDetailsSchema),
    defaultValues: details,
  });

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => storeDetails(values) }),
    [subscribe, storeDetails],
  );

  const [createProject, isCreating] = useAsyncAction(
    handleSubmit(async values => {
      if (!zone) {
        return;
      }

      const payload = { ...values, id, zone, status: 'draft' } as const;
      const outcome = await submitProject({ id, title: values.title, payload });

      allowRemoval();
      if (outcome === 'sent') {
        navigation.replace('ProjectDetail', { projectId: id });
      } else {
        navigation.goBack();
      }
      clearForm();
    }),
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t('form.newTitle')} />
      <FormContent
        footer={
          <PillButton label={t('form.create')} isLoading={isCreating} onPress={createProject} />
        }
      >
        <ProjectFields
          control={control}
          zoneField={
            <ZoneField
              zone={zone}
              error={formState.isSubmitted && !zone ? t('form.zoneRequired') : undefined}
              onPress={() => navigation.navigate('CreateProjectZone', { unsentProjectId })}
            />
          }
        />
        <AppText variant="secondary" color="textMuted">
          {t('form.draftNote')}
        </AppText>
      </FormContent>
    </Screen>
  );
}
