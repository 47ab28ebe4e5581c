import { useEffect } from 'react';

import { useAccount } from '../context/AccountContext';
import { usePlatform } from '../context/PlatformContext';
import type { Account } from '../store/account';
import { CONTRIBUTION_DRAFT_COLLECTION } from '../store/contributionDrafts';
import { listDraftPhotoIds, RESPONSE_DRAFT_COLLECTION } from '../store/responseDrafts';

/** Must read every collection of drafts that can hold a photo. */
function collectDraftPhotoIds({ photoLibrary, storage }: Account): Set<string> {
  const contributionDrafts = storage.getCollection(CONTRIBUTION_DRAFT_COLLECTION).listRecords();
  const responseDrafts = storage.getCollection(RESPONSE_DRAFT_COLLECTION).listRecords();

  return new Set([
    ...contributionDrafts.flatMap(draft => draft.photoKeys ?? []),
    ...responseDrafts.flatMap(draft => listDraftPhotoIds(draft, photoLibrary.hasPhoto)),
  ]);
}

/**
 * Deletes the photo files that no draft or outbox item refers to, such as a chosen avatar. It runs
 * when the signed-in screens mount, because no form can then hold a photo in memory only.
 */
export function useUnusedPhotoDeletion(): void {
  const account = useAccount();
  const { crashReporter } = usePlatform();

  useEffect(() => {
    const draftPhotoIds = collectDraftPhotoIds(account);
    const otherPhotoIds = account.photoLibrary.listPhotoIds().filter(id => !draftPhotoIds.has(id));
    account.outbox.releasePhotos(otherPhotoIds).catch(crashReporter.recordError);
  }, [account, crashReporter]);
}
