import { openRecordStorage, STORAGE_FORMAT_VERSION } from '../../mobile/src/offline/recordStorage';
import {
  MAX_ENTRY_COUNT_PER_ENDPOINT,
  selectEvictedQueries,
} from '../../mobile/src/store/cachePersistence';
import { createFakeKeyValueStore } from '../fakePlatform/fakeStorage';

const NOTE_COLLECTION = { name: 'notes', isKeptAfterSignOut: false };

async function openNotes(keyValueStore = createFakeKeyValueStore()) {
  const storage = await openRecordStorage(keyValueStore, 'account');
  return { keyValueStore, storage, notes: storage.getCollection(NOTE_COLLECTION) };
}

describe('record storage', () => {
  test('stores each record under its own key with the format version', async () => {
    const { keyValueStore, notes } = await openNotes();

    await notes.putRecord('first', 'text');

    expect(JSON.parse(keyValueStore.entries.get('account/session/notes/first'))).toEqual({
      version: STORAGE_FORMAT_VERSION,
      value: 'text',
    });
  });

  test('restores the previous value when a write fails', async () => {
    const { keyValueStore, notes } = await openNotes();
    await notes.putRecord('first', 'stored');
    keyValueStore.isFull = true;

    await expect(notes.putRecord('first', 'not stored')).rejects.toMatchObject({
      failureCode: 'storage_failed',
    });

    expect(notes.listRecords()).toEqual(['stored']);
  });

  test('ignores a write that arrives after sign-out', async () => {
    const { keyValueStore, storage, notes } = await openNotes();
    await storage.removeSessionRecords();

    await notes.putRecord('first', 'text');

    expect(keyValueStore.entries.size).toBe(0);
  });
});

describe('query cache limits', () => {
  function buildQueries(endpointName, count, length) {
    return Array.from({ length: count }, (_, savedAtMs) => ({ endpointName, length, savedAtMs }));
  }

  test("evicts an endpoint's oldest entry beyond the entry limit", () => {
    const queries = buildQueries('getContribution', MAX_ENTRY_COUNT_PER_ENDPOINT + 1, 100);

    expect(selectEvictedQueries(queries)).toEqual([queries[0]]);
  });

  test('evicts newer map results beyond the size limit before the only feed result', () => {
    const queries = [
      ...buildQueries('getFeed', 1, 50_000),
      ...buildQueries('getMapContent', 10, 500_000),
    ];

    const evictedNames = selectEvictedQueries(queries).map(query => query.endpointName);

    expect(evictedNames).toEqual(Array(5).fill('getMapContent'));
  });

  test.each(['listJoinedProjects', 'listJoinedQuestionnaires'])(
    'keeps %s when it is the oldest entry beyond the size limit',
    endpointName => {
      const essentialQuery = { endpointName, length: 5000, savedAtMs: -1 };
      const largeQueries = ['getTrace', 'getProject', 'getPatterns', 'getMapContent'].flatMap(
        name => buildQueries(name, 1, 800_000),
      );

      expect(selectEvictedQueries([essentialQuery, ...largeQueries])).toEqual([largeQueries[3]]);
    },
  );
});
