import { useMemo } from 'react';

import { responseKind } from '../../store/outbox/questionnaireKinds';
import { RESPONSE_DRAFT_COLLECTION } from '../../store/responseDrafts';
import { useOutboxItems } from '../useOutbox';
import { useStoredRecords } from '../useStoredRecords';

/** Returns a questionnaire's drafts, and its unsent responses with the newest first. */
export function useLocalResponses(questionnaireId: string) {
  const allDrafts = useStoredRecords(RESPONSE_DRAFT_COLLECTION);
  const allItems = useOutboxItems(responseKind);

  const unsentItems = useMemo(
    () => allItems.filter(item => item.payload.questionnaireId === questionnaireId).reverse(),
    [allItems, questionnaireId],
  );
  const drafts = allDrafts
    .filter(draft => draft.questionnaireId === questionnaireId)
    .filter(draft => !unsentItems.some(item => item.id === draft.id));

  return { drafts, unsentItems };
}
