import type { Page } from '@nabura/domain/pagination';
import type { InfiniteData, QueryReturnValue } from '@reduxjs/toolkit/query';

import type { Failure } from '../api/failures';
import type { QueryRequest } from './baseApi';

/** Null requests the first page. */
export type Cursor = string | null;

export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

/** The `infiniteQueryOptions` of every keyset-paginated list. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

export function listPagedItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

type QueryResult<Data> = QueryReturnValue<Data, Failure, object | undefined>;

/** For the `queryFn` of a short list that the app needs whole. */
export async function fetchAllPages<Item>(
  sendRequest: (request: QueryRequest) => QueryResult<unknown> | PromiseLike<QueryResult<unknown>>,
  request: QueryRequest,
): Promise<QueryResult<Item[]>> {
  const items: Item[] = [];
  let cursor: Cursor = null;

  do {
    const result = await sendRequest({ ...request, params: { ...request.params, cursor } });
    if (result.error) {
      return { error: result.error };
    }

    const page = result.data as Page<Item>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);

  return { data: items };
}

/** Keeps the first of the items that share an id. */
export function removeDuplicateItems<Item extends { id: string }>(items: Item[]): Item[] {
  const seenIds = new Set<string>();
  return items.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}
