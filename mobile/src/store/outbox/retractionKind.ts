import { hasFailureCode } from '../../api/failures';
import { baseApi, TAG_TYPES } from '../baseApi';
import type { OutboxKind } from './outboxKind';

const { deleteResource } = baseApi.injectEndpoints({
  endpoints: build => ({
    deleteResource: build.mutation<void, string>({
      query: path => ({ method: 'DELETE', url: path }),
      invalidatesTags: (_data, error) => (error ? [] : TAG_TYPES),
    }),
  }),
}).endpoints;

/**
 * Follows a discarded item. An attempt whose response was lost may have published it, and the user
 * no longer wants it published.
 */
export const retractionKind: OutboxKind<{ path: string }> = {
  name: 'retraction',
  category: 'choice',

  async sendPayload({ path }, { dispatch }) {
    const { error } = await dispatch(deleteResource.initiate(path, { track: false }));
    if (error && !hasFailureCode(error, 'not_found')) {
      throw error;
    }
  },
};
