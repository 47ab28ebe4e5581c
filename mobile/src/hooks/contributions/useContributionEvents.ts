import { useAccount } from '../../context/AccountContext';
import { baseApi } from '../../store/baseApi';
import { updateCachedCounts } from '../../store/contributionCache';
import { getLikeItemId } from '../../store/outbox/contributionKinds';
import { useAppDispatch } from '../../store/store';
import { useRealtimeEvents } from '../useRealtime';

/** Applies other users' likes and comments to the cache as they arrive on the socket. */
export function useContributionEvents(): void {
  const dispatch = useAppDispatch();
  const { outbox } = useAccount();

  useRealtimeEvents(event => {
    // While the user's own like is in flight, the count may or may not include it.
    if (event.type === 'like.count' && !outbox.getItem(getLikeItemId(event.contributionId))) {
      dispatch(updateCachedCounts(event.contributionId, { likeCount: event.likeCount }));
    }

    if (event.type === 'comment.added') {
      dispatch(updateCachedCounts(event.contributionId, { commentCount: event.commentCount }));
      dispatch(baseApi.util.invalidateTags([{ type: 'Comment', id: event.contributionId }]));
    }
  });
}
