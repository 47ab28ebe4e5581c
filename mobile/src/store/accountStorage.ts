import type { Position } from '@nabura/domain/geometry';
import type { User } from '@nabura/domain/users';

import { openRecordStorage } from '../offline/recordStorage';
import type { CollectionDefinition, RecordStorage } from '../offline/recordStorage';
import type { Platform } from '../platform/platform';

/** The id of the record in a collection that holds only one. */
export const SINGLETON_RECORD_ID = 'current';

export const USER_COLLECTION: CollectionDefinition<User> = {
  name: 'user',
  isKeptAfterSignOut: false,
};

/** Lets the first requests after a start include nearby items before a fix arrives. */
export const COARSE_POSITION_COLLECTION: CollectionDefinition<Position | null> = {
  name: 'coarsePosition',
  isKeptAfterSignOut: false,
};

/** The namespace keeps one account's data from every other account on the device. */
export function openAccountStorage(platform: Platform, userId: string): Promise<RecordStorage> {
  return openRecordStorage(platform.keyValueStore, `accounts/${userId}`);
}
