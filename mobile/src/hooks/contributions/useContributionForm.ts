import { contributionInputSchema } from '@nabura/domain/contributions';
import type { ContributionInput } from '@nabura/domain/contributions';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { CONTRIBUTION_DRAFT_COLLECTION, reconcilePhotoKeys } from '../../store/contributionDrafts';
import type { ContributionFormValues } from '../../store/contributionDrafts';
import { useFormDraft } from '../useFormDraft';
import { useSchemaResolver } from '../useSchemaResolver';
import { useCollection } from '../useStoredRecords';

export type ContributionFormHandle = UseFormReturn<
  ContributionFormValues,
  unknown,
  ContributionInput
>;

/** Choosing only a type or a project is not input that needs a draft or a confirmation. */
const AUTHORED_FIELD_NAMES = [
  'title',
  'description',
  'photoKeys',
  'theme',
  'lat',
  'address',
] as const;

/** The form's state. It is stored under `draftId` as it changes, so it survives a killed app. */
export function useContributionForm(
  draftId: string,
  initialValues: Partial<ContributionFormValues>,
) {
  const { t } = useTranslation(['contributions', 'common']);
  const { outbox, photoLibrary } = useAccount();
  const drafts = useCollection(CONTRIBUTION_DRAFT_COLLECTION);

  const [restoredDraft] = useState(() => {
    const storedDraft = drafts.getRecord(draftId);
    const photoKeys = reconcilePhotoKeys(
      storedDraft?.photoKeys ?? [],
      initialValues.photoKeys ?? [],
      photoLibrary.hasPhoto,
    );
    return storedDraft && { ...storedDraft, photoKeys };
  });

  const form = useForm<ContributionFormValues, unknown, ContributionInput>({
    resolver: useSchemaResolver(contributionInputSchema, {
      photoRequired: t('form.photoRequired'),
      lat: t('form.locationRequired'),
    }),
    defaultValues: restoredDraft ?? initialValues,
  });

  const { getValues, formState } = form;
  const hasUnsavedInput =
    !!restoredDraft || AUTHORED_FIELD_NAMES.some(name => formState.dirtyFields[name]);

  const draft = useFormDraft(form, drafts, draftId, hasUnsavedInput);

  /** Also deletes the draft's photo files, unless the outbox now holds them. */
  async function removeDraft(): Promise<void> {
    await draft.removeDraft();
    await outbox.releasePhotos(getValues('photoKeys') ?? []);
  }

  return { form, hasUnsavedInput, isRestored: !!restoredDraft, removeDraft };
}
