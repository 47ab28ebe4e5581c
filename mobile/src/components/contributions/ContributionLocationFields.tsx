import { extractPosition } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';
import type { Project } from '@nabura/domain/projects';
import { isInsideZone } from '@nabura/domain/zones';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ContributionFormHandle } from '../../hooks/contributions/useContributionForm';
import { useProjectsWithExactZones } from '../../hooks/projects/useProjectsWithExactZones';
import { Banner } from '../common/Banner';
import { FormTextField } from '../forms/FormTextField';
import { LocationField } from '../map/LocationField';
import { CONTRIBUTION_APPEARANCES } from './appearances';

interface ContributionLocationFieldsProps {
  form: ContributionFormHandle;
  project: Project | undefined;
  isInsidePrivacyZone: boolean;
}

export function ContributionLocationFields({
  form: { control, setValue },
  project,
  isInsidePrivacyZone,
}: ContributionLocationFieldsProps) {
  const { t } = useTranslation(['contributions', 'common']);
  const [type, lat, lng] = useWatch({ control, name: ['type', 'lat', 'lng'] });
  const { errors } = useFormState({ control, name: 'lat' });
  const position = extractPosition({ lat, lng });
  const zone = (useProjectsWithExactZones().find(({ id }) => id === project?.id) ?? project)?.zone;

  function changePosition(nextPosition: Position) {
    setValue('lng', nextPosition.lng);
    setValue('lat', nextPosition.lat, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <LocationField
        value={position}
        onChange={changePosition}
        pin={CONTRIBUTION_APPEARANCES[type]}
        zone={zone}
        error={errors.lat?.message}
      />
      {isInsidePrivacyZone && (
        <Banner
          tone="warning"
          icon="shield-outline"
          title={t('form.privacyZoneTitle')}
          message={t('form.privacyZoneMessage')}
        />
      )}
      {position && zone && !isInsideZone(position, zone) && (
        <Banner tone="neutral" title={t('form.outsideZone')} />
      )}
      <FormTextField
        control={control}
        name="address"
        label={t('form.address')}
        annotation={t('common:optional')}
        placeholder={t('form.addressPlaceholder')}
        autoCorrect={false}
      />
    </>
  );
}
