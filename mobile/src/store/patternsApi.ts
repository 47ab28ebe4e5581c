import type { Page } from '@nabura/domain/pagination';
import type { PatternCollection, PatternQuery, PurposeCount } from '@nabura/domain/patterns';

import { baseApi } from './baseApi';

function toParams({ bbox, mode }: PatternQuery) {
  return { bbox: bbox.join(), mode };
}

export const patternsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPatterns: build.query<PatternCollection, PatternQuery>({
      query: query => ({ url: '/patterns', params: toParams(query) }),
      providesTags: ['Pattern'],
    }),

    listPurposeCounts: build.query<Page<PurposeCount>, PatternQuery>({
      query: query => ({ url: '/patterns/purposes', params: toParams(query) }),
      providesTags: ['Pattern'],
    }),
  }),
});

export const { useGetPatternsQuery, useListPurposeCountsQuery } = patternsApi;
