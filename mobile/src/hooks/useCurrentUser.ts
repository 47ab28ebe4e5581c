import type { User } from '@nabura/domain/users';
import { useCallback, useMemo } from 'react';

import { useAccount } from '../context/AccountContext';
import { useSession } from '../context/SessionContext';
import { enqueueEntry, isItemOfKind } from '../store/outbox/outboxKind';
import { PREFERENCE_ITEM_ID, preferenceKind } from '../store/outbox/preferenceKind';
import type { PreferenceUpdate } from '../store/outbox/preferenceKind';
import { useAppSelector } from '../store/store';
import { useOutboxItem } from './useOutbox';

/** Returns the signed-in user, including preference changes that are not sent yet. */
export function useCurrentUser(): User {
  const user = useAppSelector(state => state.session.user);
  const unsentUpdate = useOutboxItem(preferenceKind, PREFERENCE_ITEM_ID)?.payload;
  return useMemo(() => ({ ...user, ...unsentUpdate }), [user, unsentUpdate]);
}

/** Returns a function that applies preferences at once and sends them through the outbox. */
export function useUpdatePreferences(): (update: PreferenceUpdate) => Promise<void> {
  const { deviceSettings } = useSession();
  const { outbox } = useAccount();

  return useCallback(
    async update => {
      const { language, theme } = { ...deviceSettings.getSettings(), ...update };
      const unsentItem = outbox.getItem(PREFERENCE_ITEM_ID);
      const unsentUpdate = isItemOfKind(unsentItem, preferenceKind) ? unsentItem.payload : {};
      const entry = { id: PREFERENCE_ITEM_ID, payload: { ...unsentUpdate, ...update } };

      await Promise.all([
        deviceSettings.updateSettings({ language, theme }),
        enqueueEntry(outbox, preferenceKind, entry),
      ]);
    },
    [deviceSettings, outbox],
  );
}
