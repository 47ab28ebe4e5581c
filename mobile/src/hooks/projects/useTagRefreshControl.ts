import { baseApi } from '../../store/baseApi';
import type { TAG_TYPES } from '../../store/baseApi';
import { useAppDispatch } from '../../store/store';
import { useRefreshControl } from '../useRefreshControl';

/** Returns the `refreshControl` of a screen whose sections run their own queries. */
export function useTagRefreshControl(tags: (typeof TAG_TYPES)[number][]) {
  const dispatch = useAppDispatch();

  return useRefreshControl(() => {
    dispatch(baseApi.util.invalidateTags(tags));
    return Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  });
}
