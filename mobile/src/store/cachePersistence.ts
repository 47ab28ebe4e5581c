import type { Middleware } from '@reduxjs/toolkit';

import { hasFailureCode } from '../api/failures';
import type { CollectionDefinition, RecordStorage } from '../offline/recordStorage';
import type { Platform } from '../platform/platform';
import { baseApi } from './baseApi';
import type { PagedData } from './paging';

export const MAX_ENTRY_COUNT_PER_ENDPOINT = 40;
const MAX_PAGE_COUNT = 2;
const MAX_ENTRY_LENGTH = 900_000;
const MAX_TOTAL_LENGTH = 3_000_000;

/** Offline work depends on these. They rarely change, so by age they would be evicted first. */
const ESSENTIAL_ENDPOINT_NAMES = ['listJoinedProjects', 'listJoinedQuestionnaires'];

interface CachedQuery {
  cacheKey: string;
  endpointName: string;
  arg: unknown;
  value: unknown;
  /** The length of `value` as JSON. */
  length: number;
  savedAtMs: number;
}

const QUERY_COLLECTION: CollectionDefinition<CachedQuery> = {
  name: 'queries',
  isKeptAfterSignOut: false,
};

type ApiState = ReturnType<typeof baseApi.reducer>;
type QueryEntry = ApiState['queries'][string];

function isPagedData(value: unknown): value is PagedData<unknown> {
  return typeof value === 'object' && value !== null && 'pageParams' in value;
}

function truncatePages(value: unknown): unknown {
  if (!isPagedData(value) || value.pages.length <= MAX_PAGE_COUNT) {
    return value;
  }
  return {
    pages: value.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: value.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/**
 * Returns the entries beyond the limits. Every endpoint's newest entry ranks before any
 * endpoint's second newest, so that panning the map cannot evict the feed.
 */
export function selectEvictedQueries(queries: CachedQuery[]): CachedQuery[] {
  const entryCounts = new Map<string, number>();
  const rankedQueries = [...queries]
    .sort((first, second) => second.savedAtMs - first.savedAtMs)
    .map(query => {
      const rank = (entryCounts.get(query.endpointName) ?? 0) + 1;
      entryCounts.set(query.endpointName, rank);
      return { query, rank: ESSENTIAL_ENDPOINT_NAMES.includes(query.endpointName) ? 0 : rank };
    })
    .sort((first, second) => first.rank - second.rank);

  let totalLength = 0;
  return rankedQueries.flatMap(({ query, rank }) => {
    totalLength += query.length;
    return rank > MAX_ENTRY_COUNT_PER_ENDPOINT || totalLength > MAX_TOTAL_LENGTH ? [query] : [];
  });
}

function createRestoreAction(queries: CachedQuery[]) {
  // The endpoints are injected elsewhere, so the type of `baseApi` does not know their names.
  return baseApi.util.upsertQueryEntries(queries as never[]);
}

/** Mirrors RTK Query's results to the device, so that screens have content without a network. */
export function createCachePersistence({ clock, crashReporter }: Platform, storage: RecordStorage) {
  const collection = storage.getCollection(QUERY_COLLECTION);

  async function saveQuery(cacheKey: string, endpointName: string, arg: unknown, data: unknown) {
    const value = truncatePages(data);
    const { length } = JSON.stringify(value);
    if (length > MAX_ENTRY_LENGTH) {
      return collection.removeRecord(cacheKey);
    }

    const savedAtMs = clock.getTimeMs();
    await collection.putRecord(cacheKey, { cacheKey, endpointName, arg, value, length, savedAtMs });

    const evictedQueries = selectEvictedQueries(collection.listRecords());
    await Promise.all(evictedQueries.map(query => collection.removeRecord(query.cacheKey)));
  }

  async function storeChange(cacheKey: string, entry: QueryEntry, previousEntry: QueryEntry) {
    if (hasFailureCode(entry?.error, 'not_found')) {
      await collection.removeRecord(cacheKey);
    } else if (
      entry?.endpointName &&
      entry.data !== undefined &&
      entry.data !== previousEntry?.data
    ) {
      await saveQuery(cacheKey, entry.endpointName, entry.originalArgs, entry.data);
    }
  }

  function storeChanges(queries: ApiState['queries'], previousQueries: ApiState['queries']) {
    for (const [cacheKey, entry] of Object.entries(queries)) {
      const previousEntry = previousQueries[cacheKey];
      const isRestored = !previousEntry && collection.getRecord(cacheKey)?.value === entry?.data;
      if (entry !== previousEntry && !isRestored) {
        storeChange(cacheKey, entry, previousEntry).catch(crashReporter.recordError);
      }
    }
  }

  const middleware: Middleware<object, { api: ApiState }> = store => next => action => {
    const previousQueries = store.getState().api.queries;

    // RTK Query removes a result that no screen uses. A stored one stays, or returns with fewer
    // pages, so that its screen still opens offline; mounting that screen revalidates it.
    const storedQuery =
      baseApi.internalActions.removeQueryResult.match(action) &&
      collection.getRecord(action.payload.queryCacheKey);
    if (storedQuery && storedQuery.value === previousQueries[storedQuery.cacheKey]?.data) {
      return action;
    }

    const result = next(action);
    const { queries } = store.getState().api;

    if (storedQuery) {
      store.dispatch(createRestoreAction([storedQuery]));
    } else if (queries !== previousQueries) {
      storeChanges(queries, previousQueries);
    }
    return result;
  };

  return { middleware, restoreQueries: () => createRestoreAction(collection.listRecords()) };
}
