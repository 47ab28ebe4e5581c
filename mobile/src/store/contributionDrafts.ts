import type { contributionInputSchema } from '@nabura/domain/contributions';
import type { z } from 'zod';

import type { CollectionDefinition } from '../offline/recordStorage';

export type ContributionFormValues = z.input<typeof contributionInputSchema>;

/** The draft of an edit has the id of its contribution instead. */
export const NEW_DRAFT_ID = 'new';

export const CONTRIBUTION_DRAFT_COLLECTION: CollectionDefinition<ContributionFormValues> = {
  name: 'contributionDrafts',
  isKeptAfterSignOut: true,
};

/**
 * Sending a contribution replaces its local photo ids with keys and deletes the files. For a draft
 * from before that, this returns `savedKeys` followed by the photos that only the draft holds.
 */
export function reconcilePhotoKeys(
  draftKeys: string[],
  savedKeys: string[],
  hasPhoto: (id: string) => boolean,
): string[] {
  const addedKeys = draftKeys.filter(key => !savedKeys.includes(key));
  return addedKeys.every(hasPhoto) ? draftKeys : [...savedKeys, ...addedKeys.filter(hasPhoto)];
}
