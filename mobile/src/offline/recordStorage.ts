import { FailureError } from '../api/failures';
import type { KeyValueStore } from '../platform/storage';
import { createEmitter } from '../platform/subscriptions';
import type { Subscribe } from '../platform/subscriptions';

/** Increase this, and migrate in `openRecordStorage`, when the shape of a stored value changes. */
export const STORAGE_FORMAT_VERSION = 1;

export interface CollectionDefinition<Value> {
  /** Part of every storage key, so it must never change. Must not contain a slash. */
  name: string;
  isKeptAfterSignOut: boolean;
  /** Never set. It ties the definition to the type of its records. */
  valueType?: Value;
}

/** Records by id. Reads are synchronous; a write shows at once and resolves when it is stored. */
export interface RecordCollection<Value> {
  getRecord: (id: string) => Value | undefined;
  /** Returns the same array until a record changes. The order is unspecified. */
  listRecords: () => Value[];
  /** Rejects with `storage_failed`, and restores the previous value, when the write fails. */
  putRecord: (id: string, value: Value) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
  subscribe: Subscribe<void>;
}

interface StoredRecord<Value> {
  version: number;
  value: Value;
}

export type RecordStorage = Awaited<ReturnType<typeof openRecordStorage>>;

/**
 * Loads every record under `namespace`. Each record has its own key, because Android cannot read
 * a value above about 2 MB and because one write then never endangers another record.
 */
export async function openRecordStorage(keyValueStore: KeyValueStore, namespace: string) {
  const collections = new Map<string, unknown>();
  const initialEntries = await keyValueStore.getMany(await listKeys(`${namespace}/`));
  let lastWrite: Promise<unknown> = Promise.resolve();
  let removedKeyPrefix: string | null = null;

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter(key => key.startsWith(keyPrefix));
  }

  /** Runs writes in call order, so that the last value of a key is the stored one. */
  function queueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write);
    lastWrite = Promise.allSettled([result]);
    return result;
  }

  function loadRecords<Value>(keyPrefix: string): Map<string, Value> {
    const records = new Map<string, Value>();

    for (const [key, text] of Object.entries(initialEntries)) {
      if (text !== null && key.startsWith(keyPrefix)) {
        const { version, value } = JSON.parse(text) as StoredRecord<Value>;
        if (version === STORAGE_FORMAT_VERSION) {
          records.set(key.slice(keyPrefix.length), value);
        }
      }
    }
    return records;
  }

  function createCollection<Value>(keyPrefix: string): RecordCollection<Value> {
    const records = loadRecords<Value>(keyPrefix);
    const changes = createEmitter();
    let recordList: Value[] | null = null;

    function setInMemory(id: string, value: Value | undefined) {
      if (value === undefined) {
        records.delete(id);
      } else {
        records.set(id, value);
      }
      recordList = null;
      changes.emit();
    }

    async function writeRecord(id: string, value: Value | undefined): Promise<void> {
      const key = keyPrefix + id;
      if (removedKeyPrefix !== null && key.startsWith(removedKeyPrefix)) {
        return;
      }

      const previousValue = records.get(id);
      const write = queueWrite(() =>
        value === undefined
          ? keyValueStore.removeMany([key])
          : keyValueStore.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value })),
      );
      setInMemory(id, value);

      try {
        await write;
      } catch (error) {
        if (records.get(id) === value) {
          setInMemory(id, previousValue);
        }
        throw new FailureError('storage_failed', 'KeyValueStore rejected a write', error);
      }
    }

    return {
      getRecord: id => records.get(id),
      listRecords: () => (recordList ??= [...records.values()]),
      putRecord: writeRecord,
      removeRecord: id => writeRecord(id, undefined),
      subscribe: changes.subscribe,
    };
  }

  function getCollection<Value>(definition: CollectionDefinition<Value>): RecordCollection<Value> {
    const lifetime = definition.isKeptAfterSignOut ? 'durable' : 'session';
    const keyPrefix = `${namespace}/${lifetime}/${definition.name}/`;

    if (!collections.has(keyPrefix)) {
      collections.set(keyPrefix, createCollection(keyPrefix));
    }
    return collections.get(keyPrefix) as RecordCollection<Value>;
  }

  /** Also ignores later writes under `keyPrefix`, such as those of a request still in flight. */
  function removeKeys(keyPrefix: string): Promise<void> {
    removedKeyPrefix = keyPrefix;
    return queueWrite(async () => keyValueStore.removeMany(await listKeys(keyPrefix)));
  }

  return {
    getCollection,
    removeSessionRecords: () => removeKeys(`${namespace}/session/`),
    removeAllRecords: () => removeKeys(`${namespace}/`),
  };
}
