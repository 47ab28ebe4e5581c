import { invalidateAllQueries } from '../../mobile/src/store/baseApi';
import { feedApi } from '../../mobile/src/store/feedApi';
import { startMemberSession } from '../support/outboxSteps';

/** Returns a store whose cached feed has `pageCount` pages and no subscriber. */
async function cacheFeed(pageCount) {
  const { store } = (await startMemberSession()).account;
  const value = {
    pages: Array(pageCount).fill({ items: [], nextCursor: 'next' }),
    pageParams: Array(pageCount).fill(null),
  };
  store.dispatch(feedApi.util.upsertQueryEntries([{ endpointName: 'getFeed', arg: null, value }]));
  return store;
}

test('invalidating a stored result that no screen uses changes no state', async () => {
  const store = await cacheFeed(1);
  const { queries } = store.getState().api;

  store.dispatch(invalidateAllQueries());

  expect(store.getState().api.queries).toBe(queries);
});

test('a long list that no screen uses keeps its first two pages', async () => {
  const store = await cacheFeed(5);

  store.dispatch(invalidateAllQueries());

  expect(feedApi.endpoints.getFeed.select(null)(store.getState()).data.pages).toHaveLength(2);
});
