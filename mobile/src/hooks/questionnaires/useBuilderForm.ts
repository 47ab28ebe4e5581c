import { questionnaireInputSchema } from '@nabura/domain/questionnaires';
import type { QuestionnaireInput } from '@nabura/domain/questionnaires';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { CollectionDefinition } from '../../offline/recordStorage';
import { useFormDraft } from '../useFormDraft';
import { useSchemaResolver } from '../useSchemaResolver';
import { useCollection } from '../useStoredRecords';

type BuilderValues = z.input<typeof questionnaireInputSchema>;
export type QuestionValues = BuilderValues['questions'][number];
export type BuilderControl = Control<BuilderValues, unknown, QuestionnaireInput>;

const DRAFT_COLLECTION: CollectionDefinition<BuilderValues> = {
  name: 'questionnaireDrafts',
  isKeptAfterSignOut: true,
};

export function useBuilderForm(draftId: string, initialValues: QuestionnaireInput) {
  const { t } = useTranslation('questionnaires');
  const drafts = useCollection(DRAFT_COLLECTION);
  const [restoredDraft] = useState(drafts.getRecord(draftId));

  const form = useForm<BuilderValues, unknown, QuestionnaireInput>({
    resolver: useSchemaResolver(questionnaireInputSchema, {
      questions: t('builder.errors.questionRequired'),
      duplicateOption: t('builder.errors.duplicateOption'),
      closingOrder: t('builder.errors.closingOrder'),
    }),
    defaultValues: restoredDraft ?? initialValues,
  });

  const hasUnsavedInput = form.formState.isDirty || restoredDraft !== undefined;
  const { removeDraft } = useFormDraft(form, drafts, draftId, hasUnsavedInput);
  return { form, hasUnsavedInput, removeDraft };
}
