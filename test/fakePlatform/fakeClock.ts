import { createTestClock } from '../fakeServer/testDependencies';

/** The clock of the app and the fake server. Timers fire only in `advanceTime`. */
export function createFakeClock() {
  const baseClock = createTestClock();
  const timers = new Set();

  function findNextTimer(endMs) {
    const dueTimers = [...timers].filter(timer => timer.dueAtMs <= endMs);
    return dueTimers.sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  return {
    getTimeMs: baseClock.getTimeMs,

    startTimer(callback, delayMs) {
      const timer = { callback, dueAtMs: baseClock.getTimeMs() + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    advanceTime(durationMs) {
      const endMs = baseClock.getTimeMs() + durationMs;

      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        baseClock.advanceTime(timer.dueAtMs - baseClock.getTimeMs());
        timer.callback();
      }
      baseClock.advanceTime(endMs - baseClock.getTimeMs());
    },
  };
}
