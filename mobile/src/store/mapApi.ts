import type { ReverseGeocodingResult } from '@nabura/domain/addresses';
import type { Position } from '@nabura/domain/geometry';
import type { MapContent, MapQuery } from '@nabura/domain/map';

import { baseApi } from './baseApi';

export const mapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMapContent: build.query<MapContent, MapQuery>({
      query: ({ bbox, type }) => ({ url: '/map', params: { bbox: bbox.join(','), type } }),
      providesTags: ['Map'],
    }),

    getAddress: build.query<ReverseGeocodingResult, Position>({
      query: params => ({ url: '/geo/reverse', params }),
      providesTags: ['Address'],
    }),
  }),
});

export const { useGetAddressQuery, useGetMapContentQuery } = mapApi;
