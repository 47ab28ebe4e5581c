import { useEffect, useEffectEvent } from 'react';

import { useAsyncAction } from '../useAsyncAction';
import { useLocateDevice, useLocationState } from '../useLocation';
import type { UpdateDraft } from './useResponseDraft';

/**
 * Gives a survey response the device's position, and returns whether it is still waiting for one.
 * After a refused permission it does not ask again for every response.
 */
export function useFreshPosition(isNeeded: boolean, updateDraft: UpdateDraft): boolean {
  const { permission } = useLocationState();
  const { locateDevice, isLocating } = useLocateDevice();

  const [takePosition] = useAsyncAction(async () => {
    const sample = await locateDevice();
    if (sample) {
      const { lat, lng, accuracyM } = sample;
      // A pin that was placed in the meantime wins.
      updateDraft(draft => (draft.lat === null ? { ...draft, lat, lng, accuracyM } : draft));
    }
  });

  const handleMount = useEffectEvent(() => {
    if (isNeeded && (permission === 'granted' || permission === 'undetermined')) {
      takePosition();
    }
  });
  useEffect(() => handleMount(), []);

  return isLocating;
}
