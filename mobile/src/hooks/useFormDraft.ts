import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useToast } from '../components/common/ToastProvider';
import type { RecordCollection } from '../offline/recordStorage';

/**
 * Stores the form's values under `draftId` while `hasUnsavedInput` is true, so that they survive a
 * killed app. Call the returned `removeDraft` after a save or a discard.
 */
export function useFormDraft<Values extends FieldValues>(
  { getValues, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'subscribe'>,
  drafts: RecordCollection<Values>,
  draftId: string,
  hasUnsavedInput: boolean,
) {
  const { showError } = useToast();
  const isDraftRemoved = useRef(false);

  useEffect(() => {
    if (!hasUnsavedInput) {
      drafts.removeRecord(draftId).catch(showError);
      return undefined;
    }

    function saveDraft() {
      if (!isDraftRemoved.current) {
        drafts.putRecord(draftId, getValues()).catch(showError);
      }
    }

    saveDraft();
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [hasUnsavedInput, drafts, draftId, getValues, subscribe, showError]);

  function removeDraft(): Promise<void> {
    isDraftRemoved.current = true;
    return drafts.removeRecord(draftId);
  }

  return { removeDraft };
}
