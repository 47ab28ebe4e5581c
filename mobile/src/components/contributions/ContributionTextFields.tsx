import {
  CONTRIBUTION_DESCRIPTION_MAX_LENGTH,
  CONTRIBUTION_TITLE_MAX_LENGTH,
  IDEA_THEMES,
  isReviewableType,
} from '@nabura/domain/contributions';
import type { Position } from '@nabura/domain/geometry';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ContributionFormHandle } from '../../hooks/contributions/useContributionForm';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../forms/Field';
import { FormTextField } from '../forms/FormTextField';
import { THEME_ICONS } from './appearances';
import { SimilarContributions } from './SimilarContributions';

interface ContributionTextFieldsProps {
  form: ContributionFormHandle;
  /** Where to look for similar contributions, or null to suggest none. */
  searchPosition: Position | null;
}

export function ContributionTextFields({ form, searchPosition }: ContributionTextFieldsProps) {
  const { t } = useTranslation(['contributions', 'common']);
  const { control, setValue } = form;
  const [type, title, selectedTheme] = useWatch({ control, name: ['type', 'title', 'theme'] });

  const themeOptions = IDEA_THEMES.map(value => ({
    value,
    label: t(`themes.${value}`),
    icon: THEME_ICONS[value],
  }));

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t(`form.titlePlaceholders.${type}`)}
        characterLimit={CONTRIBUTION_TITLE_MAX_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      {searchPosition && isReviewableType(type) && (
        <SimilarContributions type={type} typedTitle={title} position={searchPosition} />
      )}
      <FormTextField
        control={control}
        name="description"
        multiline
        label={t('form.description')}
        annotation={t('common:optional')}
        placeholder={t(`form.descriptionPlaceholders.${type}`)}
        characterLimit={CONTRIBUTION_DESCRIPTION_MAX_LENGTH}
      />
      {type === 'idea' && (
        <Field label={t('form.theme')}>
          <ChipGroup
            layout="wrap"
            label={t('form.theme')}
            options={themeOptions}
            value={selectedTheme}
            onChange={theme => setValue('theme', theme, { shouldDirty: true })}
          />
        </Field>
      )}
    </>
  );
}
