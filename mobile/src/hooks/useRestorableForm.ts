import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Resolver } from 'react-hook-form';

import type { RouteTarget } from '../navigation/routeTypes';
import { useAsyncAction } from './useAsyncAction';
import { useCloseScreen } from './useCloseScreen';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormDraft } from './useFormDraft';
import { useCollection } from './useStoredRecords';

interface RestorableFormOptions<Values extends FieldValues, Output> {
  /** See `CollectionDefinition.name`. */
  collectionName: string;
  draftId: string;
  initialValues: Partial<NoInfer<Values>>;
  resolver: Resolver<Values, unknown, Output>;
  /** Input that is stored outside the form's values, and is removed together with them. */
  externalDraft?: { hasChanges: boolean; removeDraft: () => Promise<unknown> };
}

/**
 * A form that survives a killed app and asks before it drops its input. Call `closeForm` after a
 * save.
 */
export function useRestorableForm<Values extends FieldValues, Output>({
  collectionName,
  draftId,
  initialValues,
  resolver,
  externalDraft,
}: RestorableFormOptions<Values, Output>) {
  const closeScreen = useCloseScreen();
  const drafts = useCollection<Values>({ name: collectionName, isKeptAfterSignOut: true });
  const [restoredValues] = useState(drafts.getRecord(draftId));
  const isRestored = restoredValues !== undefined;
  const defaultValues = (restoredValues ?? initialValues) as DefaultValues<Values>;
  const form = useForm({ resolver, defaultValues });

  const hasChanges = form.formState.isDirty || isRestored;
  const { removeDraft } = useFormDraft(form, drafts, draftId, hasChanges);

  function removeDrafts() {
    return Promise.all([removeDraft(), externalDraft?.removeDraft()]);
  }

  const [discardDrafts] = useAsyncAction(removeDrafts);
  const hasUnsavedInput = hasChanges || !!externalDraft?.hasChanges;
  const { allowRemoval } = useDiscardGuard(hasUnsavedInput, discardDrafts);

  async function closeForm(nextScreen?: RouteTarget): Promise<void> {
    allowRemoval();
    closeScreen(nextScreen);
    await removeDrafts();
  }

  return { form, isRestored, closeForm };
}
