import type { Page } from '@nabura/domain/pagination';
import type { Trace, TraceSummary } from '@nabura/domain/traces';

import { UPLOAD_TIMEOUT_MS } from '../api/apiClient';
import { baseApi } from './baseApi';
import { cursorPagination } from './paging';
import type { Cursor } from './paging';

/** The writes are in `traces/traceRequests.ts`. */
export const tracesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTraces: build.infiniteQuery<Page<TraceSummary>, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: '/traces', params: { cursor: pageParam } }),
      providesTags: ['Trace'],
    }),

    /** The cache holds null for a trace that this phone has deleted. */
    getTrace: build.query<Trace | null, string>({
      query: traceId => ({ url: `/traces/${traceId}`, timeout: UPLOAD_TIMEOUT_MS }),
      providesTags: ['Trace'],
    }),
  }),
});

export const { useGetTraceQuery, useListTracesInfiniteQuery } = tracesApi;
