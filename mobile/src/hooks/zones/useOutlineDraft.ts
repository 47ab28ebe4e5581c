import { useEffect, useState } from 'react';

import { useToast } from '../../components/common/ToastProvider';
import type { Outline } from '../../location/zoneOutline';
import type { CollectionDefinition } from '../../offline/recordStorage';
import { useCollection } from '../useStoredRecords';
import { useOutlineEditor } from './useOutlineEditor';
import type { Zone } from '@nabura/domain/zones';

export const OUTLINE_DRAFT_COLLECTION: CollectionDefinition<Outline> = {
  name: 'outlineDrafts',
  isKeptAfterSignOut: true,
};

/** An outline editor whose changes survive a killed app. Call `removeDraft` before leaving it. */
export function useOutlineDraft(draftId: string, initialZone: Zone | undefined) {
  const { showError } = useToast();
  const drafts = useCollection(OUTLINE_DRAFT_COLLECTION);
  const [restoredOutline] = useState(drafts.getRecord(draftId));
  const editor = useOutlineEditor(initialZone, restoredOutline);
  const { outline, hasChanges, violation } = editor;

  // An import with too many vertices can exceed the size of a record that Android can read.
  const shouldStore = hasChanges && violation?.rule !== 'tooManyVertices';

  useEffect(() => {
    const write = shouldStore ? drafts.putRecord(draftId, outline) : drafts.removeRecord(draftId);
    write.catch(showError);
  }, [shouldStore, outline, drafts, draftId, showError]);

  return { editor, removeDraft: () => drafts.removeRecord(draftId) };
}
