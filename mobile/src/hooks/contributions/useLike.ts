import type { LikeState } from '@nabura/domain/contributions';

import { useToast } from '../../components/common/ToastProvider';
import { getLikeItemId, likeKind } from '../../store/outbox/contributionKinds';
import { useEnqueue, useOutboxItem } from '../useOutbox';

/** Overlays the unsent choice on the server's state, so a refused choice rolls back by itself. */
export function useLike(contribution: LikeState & { id: string }) {
  const { showError } = useToast();
  const enqueueLike = useEnqueue(likeKind);
  const itemId = getLikeItemId(contribution.id);

  const isLiked = useOutboxItem(likeKind, itemId)?.payload.isLiked ?? contribution.isLiked;
  const likeCount = contribution.likeCount + Number(isLiked) - Number(contribution.isLiked);

  function toggleLike() {
    const payload = { contributionId: contribution.id, isLiked: !isLiked };
    enqueueLike({ id: itemId, payload }).catch(showError);
  }

  return { isLiked, likeCount, toggleLike };
}
