import { contributionInputSchema } from '@nabura/domain/contributions';
import type { ContributionInput } from '@nabura/domain/contributions';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useAccount } from '../../context/AccountContext';
import type { CollectionDefinition } from '../../offline/recordStorage';
import { useFormDraft } from '../useFormDraft';
import { useSchemaResolver } from '../useSchemaResolver';
import { useCollection } from '../useStoredRecords';

export type ContributionFormValues = z.input<typeof contributionInputSchema>;
export type ContributionFormHandle = UseFormReturn<
  ContributionFormValues,
  unknown,
  ContributionInput
>;

const DRAFT_COLLECTION: CollectionDefinition<ContributionFormValues> = {
  name: 'contributionDrafts',
  isKeptAfterSignOut: true,
};

/** Changes to these fields are the user's work. The app can change the others by itself. */
const AUTHORED_FIELD_NAMES = ['title', 'description', 'photoKeys'] as const;

/** The form's state. It is stored under `draftId` as it changes, so it survives a killed app. */
export function useContributionForm(
  draftId: string,
  initialValues: Partial<ContributionFormValues>,
) {
  const { t } = useTranslation(['contributions', 'common']);
  const { outbox } = useAccount();
  const drafts = useCollection(DRAFT_COLLECTION);
  const [restoredDraft] = useState(() => drafts.getRecord(draftId));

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
