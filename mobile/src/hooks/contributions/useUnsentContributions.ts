import type { Contribution } from '@nabura/domain/contributions';
import type { Person } from '@nabura/domain/users';
import { useMemo } from 'react';

import type { OutboxItem } from '../../offline/outboxItem';
import { contributionKind } from '../../store/outbox/contributionKinds';
import type { ContributionPayload } from '../../store/outbox/contributionKinds';
import { useCurrentUser } from '../useCurrentUser';
import { useOutboxItems } from '../useOutbox';

/** Returns the contribution as the server is expected to store it. */
function previewContribution(item: OutboxItem<ContributionPayload>, author: Person): Contribution {
  return {
    ...item.payload.input,
    projectTitle: item.payload.projectTitle,
    projectAccess: { status: 'active', role: 'member', isBanned: false },
    author,
    authorId: author.id,
    likeCount: 0,
    isLiked: false,
    commentCount: 0,
    status: 'published',
    moderationReason: null,
    reviewStatus: 'open',
    reviews: [],
    createdAt: item.createdAt,
    updatedAt: item.createdAt,
  };
}

/** Returns the user's contributions in `pending_upload`, newest first. */
export function useUnsentContributions(): Contribution[] {
  const items = useOutboxItems(contributionKind);
  const user = useCurrentUser();

  return useMemo(
    () =>
      items
        .filter(item => item.payload.operation !== 'update')
        .map(item => previewContribution(item, user))
        .reverse(),
    [items, user],
  );
}
