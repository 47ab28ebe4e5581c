import type { Comment } from '@nabura/domain/comments';
import { useMemo } from 'react';

import { useListCommentsInfiniteQuery } from '../../store/commentsApi';
import { commentKind } from '../../store/outbox/contributionKinds';
import { listPagedItems, removeDuplicateItems } from '../../store/paging';
import { useCurrentUser } from '../useCurrentUser';
import { useOutboxItems } from '../useOutbox';

/** Returns the loaded comments of a contribution, followed by the user's unsent ones. */
export function useCommentThread(contributionId: string, isPublished: boolean) {
  const query = useListCommentsInfiniteQuery(contributionId, { skip: !isPublished });
  const unsentItems = useOutboxItems(commentKind);
  const user = useCurrentUser();

  const comments = useMemo(() => {
    const unsentComments = unsentItems
      .filter(item => item.payload.contributionId === contributionId)
      .map(({ payload, createdAt }): Comment => ({
        ...payload,
        author: user,
        authorId: user.id,
        status: 'published',
        moderationReason: null,
        createdAt,
      }));
    return removeDuplicateItems([...listPagedItems(query.currentData), ...unsentComments]);
  }, [query.currentData, unsentItems, contributionId, user]);

  return { comments, query };
}
