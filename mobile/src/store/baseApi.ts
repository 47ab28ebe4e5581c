import type { Position } from '@nabura/domain/geometry';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { createApi } from '@reduxjs/toolkit/query/react';

import type { ApiClient, ApiRequest } from '../api/apiClient';
import { toFailure } from '../api/failures';
import type { Failure } from '../api/failures';

export interface ThunkDependencies {
  apiClient: ApiClient;
  getCoarsePosition: () => Position | null;
}

export interface QueryRequest extends ApiRequest {
  /**
   * Adds the rounded position as `lat` and `lng`. It stays out of the cache key, so that cached
   * data remains available after a move; provide the tag `Position` to refetch then.
   */
  includesPosition?: boolean;
}

export const TAG_TYPES = [
  'Address',
  'Attendee',
  'Block',
  'Challenge',
  'Comment',
  'Contribution',
  'ContributionList',
  'Event',
  'Feed',
  'Flag',
  'Invite',
  'Map',
  'Me',
  'Member',
  'Notification',
  'Overview',
  'Pattern',
  'Person',
  'Position',
  'Project',
  'Questionnaire',
  'Response',
  'Trace',
] as const;

const sendQueryRequest: BaseQueryFn<QueryRequest, unknown, Failure> = async (
  { includesPosition, ...request },
  { extra },
) => {
  const { apiClient, getCoarsePosition } = extra as ThunkDependencies;
  const params = includesPosition ? { ...request.params, ...getCoarsePosition() } : request.params;

  try {
    return { data: await apiClient.sendRequest({ ...request, params }) };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

/** Each resource adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: sendQueryRequest,
  tagTypes: TAG_TYPES,
  // A screen shows cached data at once and revalidates it.
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: 10 * 60,
  // The default would hold back every refetch until a slow upload has finished.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export function invalidateAllQueries() {
  return baseApi.util.invalidateTags([...TAG_TYPES]);
}
