import { TRIP_NOTE_MAX_LENGTH, TRIP_PURPOSES } from '@nabura/domain/traces';
import type { TripAnswer, TripFeeling } from '@nabura/domain/traces';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../forms/Field';
import { FormTextField } from '../forms/FormTextField';
import { PURPOSE_ICONS } from './appearances';
import { FeelingScale } from './FeelingScale';

interface TripAnswerFieldsProps {
  control: Control<TripAnswer>;
  isDeviceOnly: boolean;
}

export function TripAnswerFields({ control, isDeviceOnly }: TripAnswerFieldsProps) {
  const { t } = useTranslation(['traces', 'common']);
  const purpose = useController({ control, name: 'purpose' });
  const feeling = useController({ control, name: 'feeling' });
  const selectedFeeling: TripFeeling | undefined = feeling.field.value;

  const purposeOptions = TRIP_PURPOSES.map(value => ({
    value,
    label: t(`purposes.${value}`),
    icon: PURPOSE_ICONS[value],
  }));

  return (
    <>
      <Field label={t('questions.purpose')} error={purpose.fieldState.error?.message}>
        <ChipGroup
          layout="wrap"
          label={t('questions.purpose')}
          options={purposeOptions}
          value={purpose.field.value}
          onChange={purpose.field.onChange}
        />
      </Field>
      <Field
        label={t('questions.feeling')}
        annotation={selectedFeeling && t(`feelings.${selectedFeeling}`)}
        error={feeling.fieldState.error?.message}
      >
        <FeelingScale value={selectedFeeling} onChange={feeling.field.onChange} />
      </Field>
      <FormTextField
        control={control}
        name="note"
        multiline
        label={t('questions.note')}
        annotation={t('common:optional')}
        hint={isDeviceOnly ? undefined : t('questions.noteHint')}
        characterLimit={TRIP_NOTE_MAX_LENGTH}
      />
    </>
  );
}
