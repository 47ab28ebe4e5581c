import type { FeedItem, FeedQuery } from '@nabura/domain/feed';
import { extractPosition } from '@nabura/domain/geometry';
import type { Page } from '@nabura/domain/pagination';

import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, getCreationCursor, timeCursorSchema } from '../pagination';

export async function listFeedItems(
  { repositories }: Dependencies,
  userId: string,
  query: FeedQuery,
): Promise<Page<FeedItem>> {
  const rows = await repositories.feed.list(userId, {
    position: extractPosition(query),
    type: query.type,
    cursor: decodeCursor(timeCursorSchema, query.cursor),
  });
  return createPage(rows, getCreationCursor);
}
