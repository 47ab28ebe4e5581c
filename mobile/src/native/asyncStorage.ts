import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../platform/storage';

/** The library excludes its databases from iCloud backups. */
export function createKeyValueStore(databaseName: string): KeyValueStore {
  return createAsyncStorage(databaseName);
}
