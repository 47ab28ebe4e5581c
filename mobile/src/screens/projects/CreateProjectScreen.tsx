import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { PillButton } from '../../components/common/PillButton';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ProjectFields } from '../../components/projects/ProjectFields';
import { ZoneField } from '../../components/zones/ZoneField';
import { useCreateProjectForm } from '../../hooks/projects/useCreateProjectForm';
import type { ScreenProps } from '../../navigation/routeTypes';
import { RestoredDraftBanner } from '../../components/forms/RestoredDraftBanner';

export function CreateProjectScreen({ navigation, route }: ScreenProps<'CreateProject'>) {
  const { t } = useTranslation('projects');
  const unsentProjectId = route.params?.unsentProjectId;
  const { control, zone, isZoneMissing, isRestored, createProject, isCreating } =
    useCreateProjectForm(unsentProjectId);

  const zoneField = (
    <ZoneField
      zone={zone}
      error={isZoneMissing ? t('form.zoneRequired') : undefined}
      onPress={() => navigation.navigate('CreateProjectZone', route.params)}
    />
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t('form.newTitle')} />
      <FormContent
        footer={
          <PillButton label={t('form.create')} isLoading={isCreating} onPress={createProject} />
        }
      >
        {isRestored && <RestoredDraftBanner />}
        <ProjectFields control={control} zoneField={zoneField} />
        <AppText variant="secondary" color="textMuted">
          {t('form.draftNote')}
        </AppText>
      </FormContent>
    </Screen>
  );
}
