import { SECOND_MS } from '@nabura/domain/time';

const BASE_RETRY_DELAY_MS = 2 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

/** Returns the delay after `failureCount` consecutive failures. `failureCount` starts at 1. */
export function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
