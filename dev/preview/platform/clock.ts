import type { Clock } from '../../../mobile/src/platform/clock';
import { createStateSubscription, deviceStore } from '../device/deviceState';

const subscribeToClockOffset = createStateSubscription('clockOffsetMs');

export function advanceClock(durationMs: number): void {
  deviceStore.setState(state => ({ clockOffsetMs: state.clockOffsetMs + durationMs }));
}

export const clock: Clock = {
  getTimeMs: () => Date.now() + deviceStore.getState().clockOffsetMs,

  startTimer: (callback, delayMs) => {
    const dueAtMs = clock.getTimeMs() + delayMs;
    let timer = setTimeout(fireTimer, delayMs);
    const unsubscribe = subscribeToClockOffset(() => {
      clearTimeout(timer);
      timer = setTimeout(fireTimer, dueAtMs - clock.getTimeMs());
    });

    function cancelTimer() {
      clearTimeout(timer);
      unsubscribe();
    }
    function fireTimer() {
      cancelTimer();
      callback();
    }
    return cancelTimer;
  },
};
