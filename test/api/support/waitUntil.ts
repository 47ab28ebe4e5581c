import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 45_000;

/** Polls `readValue` and returns its first truthy result. */
export async function waitUntil(readValue) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);

  let value = await readValue();
  while (!value) {
    await delay(POLL_INTERVAL_MS, undefined, { signal });
    value = await readValue();
  }
  return value;
}
