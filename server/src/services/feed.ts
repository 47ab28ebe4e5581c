import type { FeedItem, FeedQuery } from '@nabura/domain/feed';
import { extractPosition } from '@nabura/domain/geometry';
import type { Page } from '@nabura/domain/pagination';

import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, getCreationCursor, timeCursorSchema } from '../pagination';
import type { Repositories } from '../repositories/createRepositories';
import type { FeedRow } from '../repositories/feed';

/** Replaces each row that only identifies an event or a challenge with its summary. */
async function loadItems(
  { events, challenges }: Repositories,
  userId: string,
  rows: FeedRow[],
): Promise<FeedItem[]> {
  const eventIds = rows.filter(row => row.type === 'event').map(row => row.id);
  const challengeIds = rows.filter(row => row.type === 'challenge').map(row => row.id);
  const summaries = [
    ...(eventIds.length > 0 ? await events.listSummaries(eventIds, userId) : []),
    ...(challengeIds.length > 0 ? await challenges.listSummaries(challengeIds, userId) : []),
  ];

  return rows.flatMap<FeedItem>(row =>
    'title' in row ? row : summaries.filter(({ id, type }) => id === row.id && type === row.type),
  );
}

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

  const page = createPage(rows, getCreationCursor);
  return { ...page, items: await loadItems(repositories, userId, page.items) };
}
