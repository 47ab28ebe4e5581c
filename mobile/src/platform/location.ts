import type { Position } from '@nabura/domain/geometry';

import type { PermissionResult } from './permissions';
import type { Unsubscribe } from './subscriptions';

export interface LocationSample extends Position {
  accuracyM: number;
  timestampMs: number;
}

/** `disabled` means that location is switched off for the whole device. */
export type LocationErrorCode = 'denied' | 'disabled' | 'unavailable' | 'timeout';

export class LocationError extends Error {
  readonly code: LocationErrorCode;

  constructor(code: LocationErrorCode) {
    super(`Location request failed with code ${code}`);
    this.code = code;
  }
}

export interface LocationWatch {
  /** `high` delivers about one sample a second; `balanced` saves power. */
  accuracy: 'high' | 'balanced';
  onSample: (sample: LocationSample) => void;
  onError: (error: LocationError) => void;
}

/** Foreground location. The device has one watch, so only `LocationTracker` calls this. */
export interface LocationProvider {
  /** Asks for "while using the app". An approximate grant also resolves `granted`. */
  requestPermission: () => Promise<PermissionResult>;
  /** iOS prompts here while undecided, so call this only after an earlier grant. */
  hasPermission: () => Promise<boolean>;
  /** Resolves with a fresh, accurate sample or rejects with a `LocationError`. */
  getCurrentSample: () => Promise<LocationSample>;
  /** Never shows a system dialog. */
  startWatch: (watch: LocationWatch) => Unsubscribe;
}
