import type { UserUpdate } from '@nabura/domain/users';

import { meApi } from '../meApi';
import type { OutboxKind } from './outboxKind';

export type PreferenceUpdate = Pick<
  UserUpdate,
  'language' | 'theme' | 'isDiscoverable' | 'mutedNotificationCategories'
>;

/** Unsent changes are merged into the one item with this id. */
export const PREFERENCE_ITEM_ID = 'preferences';

export const preferenceKind: OutboxKind<PreferenceUpdate> = {
  name: 'preferences',
  category: 'choice',
  sendPayload: (update, { dispatch }) =>
    dispatch(meApi.endpoints.updateMe.initiate(update, { track: false })).unwrap(),
};
