import { QUESTIONNAIRE_TITLE_MAX_LENGTH } from '@nabura/domain/questionnaires';
import type { QuestionnaireInput } from '@nabura/domain/questionnaires';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBuilderForm } from '../../hooks/questionnaires/useBuilderForm';
import type { QuestionValues } from '../../hooks/questionnaires/useBuilderForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Banner } from '../common/Banner';
import { PillButton } from '../common/PillButton';
import { FormTextField } from '../forms/FormTextField';
import { FormContent } from '../layout/FormContent';
import { QuestionListSection } from '../questionnaires/QuestionListSection';
import { QuestionListEditor } from './QuestionListEditor';
import { SettingsSection } from './SettingsSection';

interface BuilderFormProps {
  draftId: string;
  initialValues: QuestionnaireInput;
  isLocked?: boolean;
  onSave: (input: QuestionnaireInput) => Promise<void>;
}

export function BuilderForm({
  draftId,
  initialValues,
  isLocked = false,
  onSave,
}: BuilderFormProps) {
  const { t } = useTranslation(['questionnaires', 'common']);
  const navigation = useNavigation();
  const { form, hasUnsavedInput, removeDraft } = useBuilderForm(draftId, initialValues);
  const [discardDraft] = useAsyncAction(removeDraft);
  const { allowRemoval } = useDiscardGuard(hasUnsavedInput, discardDraft);
  const [expandedId, setExpandedId] = useState<string | null>(null);

  function expandInvalidQuestion(errors: FieldErrors<{ questions: QuestionValues[] }>) {
    const question = form.getValues('questions').find((_, index) => errors.questions?.[index]);
    setExpandedId(question?.id ?? null);
  }

  async function saveAndClose(input: QuestionnaireInput) {
    await onSave(input);
    await removeDraft();
    allowRemoval();
    navigation.goBack();
  }

  function showPreview(questionnaire: QuestionnaireInput) {
    navigation.navigate('QuestionnairePreview', { questionnaire });
  }

  const [handleSave, isSaving] = useAsyncAction(
    form.handleSubmit(saveAndClose, expandInvalidQuestion),
  );
  const [handlePreview] = useAsyncAction(form.handleSubmit(showPreview, expandInvalidQuestion));

  return (
    <FormContent
      footer={[
        <PillButton
          key="preview"
          variant="secondary"
          label={t('form.preview')}
          onPress={handlePreview}
        />,
        <PillButton
          key="save"
          label={t('common:actions.save')}
          isLoading={isSaving}
          onPress={handleSave}
        />,
      ]}
    >
      {isLocked && (
        <Banner
          icon="lock-closed-outline"
          title={t('builder.lockedTitle')}
          message={t('builder.lockedMessage')}
        />
      )}
      <FormTextField
        control={form.control}
        name="title"
        label={t('builder.title')}
        placeholder={t('builder.titlePlaceholder')}
        characterLimit={QUESTIONNAIRE_TITLE_MAX_LENGTH}
      />
      {!isLocked && (
        <QuestionListEditor
          control={form.control}
          expandedId={expandedId}
          onExpand={setExpandedId}
        />
      )}
      <SettingsSection
        control={form.control}
        projectId={initialValues.projectId}
        isLocked={isLocked}
      />
      {isLocked && <QuestionListSection questions={initialValues.questions} />}
    </FormContent>
  );
}
