import type { Page } from '@nabura/domain/pagination';
import type { Trace, TraceInput, TraceSummary } from '@nabura/domain/traces';

import { UPLOAD_TIMEOUT_MS } from '../../api/apiClient';
import type { ApiRequest } from '../../api/apiClient';
import { hasFailureCode } from '../../api/failures';
import type { Cursor } from '../paging';
import type { AppThunk } from '../store';

// These are thunks instead of endpoints, so that the untrimmed traces they receive are not cached.

/** Resolves with null when the server has no such trace. */
function sendTraceRequest(request: ApiRequest): AppThunk<Promise<Trace | null>> {
  return async (_dispatch, _getState, { apiClient }) => {
    try {
      return await apiClient.sendRequest<Trace>({ ...request, timeout: UPLOAD_TIMEOUT_MS });
    } catch (error) {
      if (hasFailureCode(error, 'not_found')) {
        return null;
      }
      throw error;
    }
  };
}

/** Lists the fields, so that no distance or time from before trimming can reach a request. */
function toRequestBody({ id, mode, segments, tripAnswer }: TraceInput): TraceInput {
  return { id, mode, segments, tripAnswer };
}

export function postTrace(trace: TraceInput) {
  return sendTraceRequest({ method: 'POST', url: '/traces', data: toRequestBody(trace) });
}

export function putTrace(trace: TraceInput) {
  return sendTraceRequest({
    method: 'PUT',
    url: `/traces/${trace.id}`,
    data: toRequestBody(trace),
  });
}

export function fetchTrace(id: string) {
  return sendTraceRequest({ url: `/traces/${id}` });
}

export function deleteTrace(id: string) {
  return sendTraceRequest({ method: 'DELETE', url: `/traces/${id}` });
}

export function fetchTracePage(cursor: Cursor): AppThunk<Promise<Page<TraceSummary>>> {
  return (_dispatch, _getState, { apiClient }) =>
    apiClient.sendRequest({ url: '/traces', params: { cursor } });
}
