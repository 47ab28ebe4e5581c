import { traceSummarySchema } from '@nabura/domain/traces';
import type { Trace } from '@nabura/domain/traces';

import { listPagedItems } from '../paging';
import type { AppThunk } from '../store';
import { tracesApi } from '../tracesApi';

const { invalidateTags, updateQueryData, upsertQueryEntries } = tracesApi.util;

export function addCachedTrace(trace: Trace): AppThunk {
  return dispatch => {
    dispatch(upsertQueryEntries([{ endpointName: 'getTrace', arg: trace.id, value: trace }]));
    dispatch(
      updateQueryData('listTraces', undefined, list => {
        if (!listPagedItems(list).some(item => item.id === trace.id)) {
          list.pages[0]?.items.unshift(traceSummarySchema.parse(trace));
        }
      }),
    );
  };
}

/**
 * Overwrites the cached copies of the trace `id`, or removes them when `trace` is null.
 * Invalidation alone would leave the old points in the copy that is stored for offline use.
 */
export function replaceCachedTrace(id: string, trace: Trace | null): AppThunk {
  const summaries = trace ? [traceSummarySchema.parse(trace)] : [];

  return dispatch => {
    dispatch(updateQueryData('getTrace', id, () => trace));
    dispatch(
      updateQueryData('listTraces', undefined, ({ pages }) => {
        for (const { items } of pages) {
          const index = items.findIndex(item => item.id === id);
          if (index >= 0) {
            items.splice(index, 1, ...summaries);
          }
        }
      }),
    );
  };
}

export function invalidateTraceQueries() {
  return invalidateTags(['Trace', 'Pattern', 'Challenge']);
}
