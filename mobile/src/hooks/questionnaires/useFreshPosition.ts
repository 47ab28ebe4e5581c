import { extractPosition, measureDistanceM } from '@nabura/domain/geometry';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import type { LocationSample } from '../../platform/location';
import { isFollowingDevice } from '../../store/responseDrafts';
import type { ResponseDraft } from '../../store/responseDrafts';
import { useAsyncAction } from '../useAsyncAction';
import { useLocateDevice } from '../useLocation';
import type { UpdateDraft } from './useResponseDraft';

/** A sample that differs by less than its own accuracy is noise, unless it is more accurate. */
function shouldApplySample(draft: ResponseDraft, sample: LocationSample): boolean {
  const position = extractPosition(draft);
  if (!position) {
    return true;
  }

  const hasMoved = measureDistanceM(position, sample) > sample.accuracyM;
  return isFollowingDevice(draft) && (hasMoved || sample.accuracyM < (draft.accuracyM ?? 0));
}

function applySample(draft: ResponseDraft, sample: LocationSample): ResponseDraft {
  const { lat, lng, accuracyM } = sample;
  return shouldApplySample(draft, sample) ? { ...draft, lat, lng, accuracyM } : draft;
}

/** Gives a survey response the device's position. Returns whether it is still waiting for one. */
export function useFreshPosition(
  isSurvey: boolean,
  draft: ResponseDraft,
  updateDraft: UpdateDraft,
): boolean {
  const { clock } = usePlatform();
  const { locationTracker } = useAccount();
  const { locateDevice, isLocating } = useLocateDevice();

  // Without a network the first fix can take a minute, by when the surveyor has begun answering.
  const isFollowing = isSurvey && (draft.lat === null || isFollowingDevice(draft));

  const [takePosition] = useAsyncAction(async () => {
    const sample = await locateDevice();
    if (sample) {
      updateDraft(current => applySample(current, sample));
    }
  });

  // A user who refused the permission is not asked again for every response.
  const takeFirstPosition = useEffectEvent(() => {
    const { permission } = locationTracker.getState();
    if (isSurvey && draft.lat === null && ['granted', 'undetermined'].includes(permission)) {
      takePosition();
    }
  });
  useEffect(() => takeFirstPosition(), []);

  useEffect(() => {
    if (!isFollowing) {
      return undefined;
    }

    // A new watch may first deliver the cached position of the previous site.
    const startTimeMs = clock.getTimeMs();
    const unsubscribe = locationTracker.subscribeToSamples(sample => {
      if (sample.timestampMs >= startTimeMs) {
        updateDraft(current => applySample(current, sample));
      }
    });
    const releaseHighAccuracy = locationTracker.requireHighAccuracy();

    return () => {
      unsubscribe();
      releaseHighAccuracy();
    };
  }, [isFollowing, clock, locationTracker, updateDraft]);

  return isLocating;
}
