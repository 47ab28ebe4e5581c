import type { FeedItem, FeedItemType } from '@nabura/domain/feed';
import type { Page } from '@nabura/domain/pagination';

import { baseApi } from './baseApi';
import { cursorPagination } from './paging';
import type { Cursor } from './paging';

export const feedApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getFeed: build.infiniteQuery<Page<FeedItem>, FeedItemType | null, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/feed',
        params: { type: queryArg, cursor: pageParam },
        includesPosition: true,
      }),
      providesTags: ['Feed', 'Position'],
    }),
  }),
});

export const { useGetFeedInfiniteQuery } = feedApi;
