export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs: () => number;
}

export const systemClock: Clock = { getTimeMs: () => Date.now() };

/** Returns the current time plus `offsetMs` in ISO 8601. Such strings sort chronologically. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.getTimeMs() + offsetMs).toISOString();
}
