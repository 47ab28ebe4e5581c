import { PAGE_SIZE } from '@nabura/domain/pagination';
import type { Page } from '@nabura/domain/pagination';
import { idSchema, timestampSchema } from '@nabura/domain/primitives';
import { z } from 'zod';

import { createInputError } from './input';

/** The `LIMIT` of a page query. The extra row shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** The sort key of a list that is ordered by a time and then by id. */
export const timeCursorSchema = z.object({ time: timestampSchema, id: idSchema });
export type TimeCursor = z.infer<typeof timeCursorSchema>;

/** Returns the sort key in `cursor`, or null for the first page. */
export function decodeCursor<Key>(schema: z.ZodType<Key>, cursor: string | undefined): Key | null {
  if (!cursor) {
    return null;
  }

  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createInputError({ cursor: 'must be the nextCursor of a page of this list' });
  }
}

/** Builds a page from up to `PAGE_QUERY_LIMIT` sorted rows. */
export function createPage<Item>(rows: Item[], getSortKey: (item: Item) => object): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || lastItem === undefined) {
    return { items, nextCursor: null };
  }

  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
  return { items, nextCursor };
}

/** The `getSortKey` of a list that is ordered by `createdAt` and then by id. */
export function getCreationCursor(item: { createdAt: string; id: string }): TimeCursor {
  return { time: item.createdAt, id: item.id };
}
