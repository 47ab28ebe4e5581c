import { PROJECT_DESCRIPTION_MAX_LENGTH, PROJECT_TITLE_MAX_LENGTH } from '@nabura/domain/projects';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SurfaceCard } from '../common/SurfaceCard';
import { FormTextField } from '../forms/FormTextField';
import { SwitchRow } from '../forms/SwitchRow';
import type { ProjectFormValues } from './projectFormValues';

interface ProjectFieldsProps {
  control: Control<ProjectFormValues>;
  zoneField?: ReactNode;
}

export function ProjectFields({ control, zoneField }: ProjectFieldsProps) {
  const { t } = useTranslation(['projects', 'common']);
  const { field: professionalField } = useController({ control, name: 'isProfessional' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        characterLimit={PROJECT_TITLE_MAX_LENGTH}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        annotation={t('common:optional')}
        placeholder={t('form.descriptionPlaceholder')}
        characterLimit={PROJECT_DESCRIPTION_MAX_LENGTH}
        multiline
      />
      {zoneField}
      <SurfaceCard>
        <SwitchRow
          label={t('form.professional')}
          description={t('form.professionalHint')}
          value={professionalField.value}
          onChange={professionalField.onChange}
        />
      </SurfaceCard>
    </>
  );
}
