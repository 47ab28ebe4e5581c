import { baseApi } from '../../store/baseApi';
import type { TAG_TYPES } from '../../store/baseApi';
import { useAppDispatch } from '../../store/store';
import { useRefreshControl } from '../useRefreshControl';

type Tag = (typeof TAG_TYPES)[number];

/** Returns a function that refetches the queries with `tags` and resolves when they have settled. */
export function useTagRefetch(tags: Tag[]): () => Promise<unknown> {
  const dispatch = useAppDispatch();

  return function refetchQueries() {
    dispatch(baseApi.util.invalidateTags(tags));
    return Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  };
}

/** Returns the `refreshControl` of a screen whose sections run their own queries. */
export function useTagRefreshControl(tags: Tag[]) {
  return useRefreshControl(useTagRefetch(tags));
}
