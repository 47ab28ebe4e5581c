import type { LocationTracker } from '../../location/locationTracker';
import type { LocationSample } from '../../platform/location';
import type { Platform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscriptions';
import type { Recorder } from './recorder';

export type StopReason = 'user' | 'leftApp' | 'maxLength' | 'storageFailed';

/** Feeds `recorder` and keeps the screen awake until the result or `onStop` is called. */
export function connectRecorder(
  { lifecycle, system }: Platform,
  locationTracker: LocationTracker,
  recorder: Recorder,
  onStop: (reason: StopReason) => void,
): Unsubscribe {
  const subscriptions = [
    locationTracker.subscribeToSamples(handleSample),
    locationTracker.requireHighAccuracy(),
    lifecycle.subscribe(handleLifecycleChange),
  ];
  system.setKeepAwake(true);

  function disconnectRecorder() {
    subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    system.setKeepAwake(false);
  }

  // Disconnects without waiting for a render, which Android can suspend in the background.
  function stopRecording(reason: StopReason) {
    disconnectRecorder();
    onStop(reason);
  }

  function handleSample(sample: LocationSample) {
    recorder.addSample(sample).catch(() => stopRecording('storageFailed'));
    if (recorder.isFull()) {
      stopRecording('maxLength');
    }
  }

  function handleLifecycleChange(isInForeground: boolean) {
    if (!isInForeground) {
      stopRecording('leftApp');
    }
  }

  return disconnectRecorder;
}
