import { useEffect, useState } from 'react';

import { useToast } from '../../components/common/ToastProvider';
import { useAccount } from '../../context/AccountContext';
import {
  createEmptyDraft,
  hasUserInput,
  listDraftPhotoIds,
  RESPONSE_DRAFT_COLLECTION,
} from '../../store/responseDrafts';
import type { ResponseDraft } from '../../store/responseDrafts';
import { useCollection, useStoredRecord } from '../useStoredRecords';

export type UpdateDraft = (update: (draft: ResponseDraft) => ResponseDraft) => void;

/** Holds a response's form state, and stores it on the device whenever it has input. */
export function useResponseDraft(responseId: string, questionnaireId: string) {
  const { showError } = useToast();
  const collection = useCollection(RESPONSE_DRAFT_COLLECTION);
  const storedDraft = useStoredRecord(RESPONSE_DRAFT_COLLECTION, responseId);
  const [draft, updateDraft] = useState(
    storedDraft ?? createEmptyDraft(responseId, questionnaireId),
  );

  useEffect(() => {
    const write = hasUserInput(draft)
      ? collection.putRecord(draft.id, draft)
      : collection.removeRecord(draft.id);
    write.catch(showError);
  }, [collection, draft, showError]);

  return { draft, updateDraft, isSaved: storedDraft !== undefined };
}

/** Returns a function that removes a draft and those of its photos that no outbox item holds. */
export function useRemoveDraft(): (draft: ResponseDraft) => Promise<void> {
  const { outbox, photoLibrary } = useAccount();
  const collection = useCollection(RESPONSE_DRAFT_COLLECTION);

  return async function removeDraft(draft) {
    await collection.removeRecord(draft.id);
    await outbox.releasePhotos(listDraftPhotoIds(draft, photoLibrary.hasPhoto));
  };
}
