import { useEffect, useState, useSyncExternalStore } from 'react';

import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { createRecorder } from '../../store/traces/recorder';
import { connectRecorder } from '../../store/traces/recorderConnection';
import type { StopReason } from '../../store/traces/recorderConnection';

/** Records from the first render until `stopReason` is set. */
export function useRecorder(recordingId: string) {
  const platform = usePlatform();
  const { locationTracker, storage } = useAccount();
  const [recorder] = useState(() =>
    createRecorder(storage, recordingId, platform.clock.getTimeMs()),
  );
  const [stopReason, setStopReason] = useState<StopReason | null>(null);
  const state = useSyncExternalStore(recorder.subscribe, recorder.getState);

  useEffect(() => {
    if (stopReason) {
      return undefined;
    }
    return connectRecorder(platform, locationTracker, recorder, setStopReason);
  }, [platform, locationTracker, recorder, stopReason]);

  return { state, stopReason, stopRecording: () => setStopReason('user') };
}
