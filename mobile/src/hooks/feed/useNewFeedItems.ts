import type { FeedItem, FeedItemType } from '@nabura/domain/feed';
import { useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useProjectSubscription, useRealtimeEvents } from '../useRealtime';

/** Tracks items that others have posted and that the feed, filtered by `type`, does not show yet. */
export function useNewFeedItems(shownItems: FeedItem[], type: FeedItemType | null) {
  const { userId } = useAccount();
  const [announcedItems, setAnnouncedItems] = useState<Pick<FeedItem, 'id' | 'type'>[]>([]);

  useProjectSubscription(shownItems.map(item => item.projectId));
  useRealtimeEvents(event => {
    if (event.type === 'feed.item' && event.authorId !== userId) {
      setAnnouncedItems(items => [...items, { id: event.itemId, type: event.itemType }]);
    }
  });

  const hasNewItems = announcedItems.some(
    item => (type === null || item.type === type) && !shownItems.some(({ id }) => id === item.id),
  );
  return { hasNewItems, clearNewItems: () => setAnnouncedItems([]) };
}
