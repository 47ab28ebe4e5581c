import type { ContributionInput, ContributionType } from '@nabura/domain/contributions';
import { extractPosition } from '@nabura/domain/geometry';
import type { Project } from '@nabura/domain/projects';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAddressSuggestion } from '../../hooks/contributions/useAddressSuggestion';
import { useContributionForm } from '../../hooks/contributions/useContributionForm';
import { useIsInsidePrivacyZone } from '../../hooks/traces/useIsInsidePrivacyZone';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { NEW_DRAFT_ID } from '../../store/contributionDrafts';
import type { ContributionFormValues } from '../../store/contributionDrafts';
import { PillButton } from '../common/PillButton';
import { RestoredDraftBanner } from '../forms/RestoredDraftBanner';
import { SelectField } from '../forms/SelectField';
import { FormContent } from '../layout/FormContent';
import { PhotoField } from '../photos/PhotoField';
import { ContributionLocationFields } from './ContributionLocationFields';
import { ContributionTextFields } from './ContributionTextFields';
import { TypePicker } from './TypePicker';

interface ContributionFormProps {
  initialValues: Partial<ContributionFormValues> & { id: string };
  /** An edit cannot change the type or the project. */
  isEdit: boolean;
  projects: Project[];
  /** Resolves with false when the user decides not to continue. */
  saveContribution: (input: ContributionInput) => Promise<boolean>;
  onSaved: (contributionId: string) => void;
}

export function ContributionForm(props: ContributionFormProps) {
  const { initialValues, isEdit, projects, saveContribution, onSaved } = props;
  const { t } = useTranslation(['contributions', 'common']);
  const draftId = isEdit ? initialValues.id : NEW_DRAFT_ID;
  const { form, hasUnsavedInput, isRestored, removeDraft } = useContributionForm(
    draftId,
    initialValues,
  );
  const [discardDraft] = useAsyncAction(removeDraft);
  const { allowRemoval } = useDiscardGuard(hasUnsavedInput, discardDraft);

  const { control, setValue } = form;
  const photos = useController({ control, name: 'photoKeys' });
  const [type, projectId, lat, lng] = useWatch({
    control,
    name: ['type', 'projectId', 'lat', 'lng'],
  });
  const position = extractPosition({ lat, lng });

  // A pin inside a privacy zone reaches the server only when the user saves it.
  const isInsidePrivacyZone = useIsInsidePrivacyZone(position);
  const queryPosition = isInsidePrivacyZone ? null : position;
  useAddressSuggestion(form, queryPosition);

  function changeType(nextType: ContributionType) {
    if (nextType !== type) {
      setValue('theme', null);
      setValue('type', nextType);
      form.clearErrors('photoKeys');
    }
  }

  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(async input => {
      if (await saveContribution(input)) {
        await removeDraft();
        allowRemoval();
        onSaved(input.id);
      }
    }),
  );

  return (
    <FormContent
      footer={
        <PillButton label={t('common:actions.save')} isLoading={isSaving} onPress={submitForm} />
      }
    >
      {isRestored && <RestoredDraftBanner />}
      {!isEdit && <TypePicker value={type} onChange={changeType} />}
      {!isEdit && (
        <SelectField
          label={t('form.project')}
          options={projects.map(({ id, title }) => ({ value: id, label: title }))}
          value={projectId}
          onChange={id => setValue('projectId', id)}
        />
      )}
      <PhotoField
        photoKeys={photos.field.value ?? []}
        onChange={photos.field.onChange}
        error={photos.fieldState.error?.message}
      />
      <ContributionTextFields form={form} searchPosition={isEdit ? null : queryPosition} />
      <ContributionLocationFields
        form={form}
        project={projects.find(({ id }) => id === projectId)}
        isInsidePrivacyZone={isInsidePrivacyZone}
      />
    </FormContent>
  );
}
