import type { FeedItem } from '@nabura/domain/feed';
import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import type { RefObject } from 'react';

/** Scrolls the list to its top on the first focus after the user has posted a contribution. */
export function useScrollToOwnPost(
  listRef: RefObject<FlashListRef<FeedItem> | null>,
  newestUnsentId: string | undefined,
): void {
  const isScrollPending = useRef(false);

  useEffect(() => {
    if (newestUnsentId) {
      isScrollPending.current = true;
    }
  }, [newestUnsentId]);

  useFocusEffect(
    useCallback(() => {
      if (isScrollPending.current) {
        isScrollPending.current = false;
        listRef.current?.scrollToTop();
      }
    }, [listRef]),
  );
}
