import { DAY_MS } from '@nabura/domain/time';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';

const DELETED_CONTENT_RETENTION_MS = 30 * DAY_MS;

/** Removes the contributions and comments that were deleted longer ago than the retention time. */
export function purgeDeletedContent({ clock, runTransaction }: Dependencies): Promise<void> {
  const deletedBefore = getTimestamp(clock, -DELETED_CONTENT_RETENTION_MS);

  return runTransaction(async transaction => {
    await transaction.comments.purge(deletedBefore);
    const contributionIds = await transaction.contributions.purge(deletedBefore);
    await transaction.photos.detach('contribution', contributionIds);
  });
}
