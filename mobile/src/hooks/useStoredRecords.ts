import { useSyncExternalStore } from 'react';

import { useAccount } from '../context/AccountContext';
import type { CollectionDefinition, RecordCollection } from '../offline/recordStorage';

/** Returns the signed-in account's collection, without subscribing to it. */
export function useCollection<Value>(
  definition: CollectionDefinition<Value>,
): RecordCollection<Value> {
  return useAccount().storage.getCollection(definition);
}

export function useStoredRecords<Value>(definition: CollectionDefinition<Value>): Value[] {
  const collection = useCollection(definition);
  return useSyncExternalStore(collection.subscribe, collection.listRecords);
}

export function useStoredRecord<Value>(
  definition: CollectionDefinition<Value>,
  id: string,
): Value | undefined {
  const collection = useCollection(definition);
  return useSyncExternalStore(collection.subscribe, () => collection.getRecord(id));
}
